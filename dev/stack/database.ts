import { existsSync } from "node:fs";
import { userInfo } from "node:os";

import { Client, DatabaseError, escapeIdentifier } from "pg";

import { PrerequisiteError } from "./prerequisites";

const CONNECT_TIMEOUT_MS = 10_000;
const INSUFFICIENT_PRIVILEGE = "42501";
const INVALID_AUTHORIZATION = "28000";

/** The Unix socket comes first, since TCP needs a password on most installations. */
function getAdminUrl(): string {
  const host =
    ["/var/run/postgresql", "/tmp"].find((directory) =>
      existsSync(`${directory}/.s.PGSQL.5432`),
    ) ?? "127.0.0.1";
  const url = new URL(
    process.env.DATABASE_URL || `postgres:///postgres?host=${host}`,
  );
  if (!url.username && !url.searchParams.has("user")) {
    url.searchParams.set("user", userInfo().username);
  }
  return url.href;
}

function describeConnectionError(error: Error, roleName?: string): string {
  return error instanceof DatabaseError && error.code === INVALID_AUTHORIZATION
    ? `PostgreSQL refused the role "${roleName}": create it with \`sudo -u postgres createuser --createdb ${roleName}\`, or set DATABASE_URL to another role.`
    : `Start PostgreSQL, or set DATABASE_URL to its address and credentials (${error.message}).`;
}

export async function runQuery<Row extends object>(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: Error) => {
      throw new PrerequisiteError(describeConnectionError(error, client.user));
    });
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const adminUrl = getAdminUrl();
  const matches = await runQuery(
    adminUrl,
    "SELECT 1 FROM pg_database WHERE datname = $1",
    [name],
  );
  if (matches.length === 0) {
    await runQuery(adminUrl, `CREATE DATABASE ${escapeIdentifier(name)}`).catch(
      (error: DatabaseError) => {
        throw error.code === INSUFFICIENT_PRIVILEGE
          ? new PrerequisiteError(
              "Let your PostgreSQL role create databases: `ALTER ROLE name CREATEDB`.",
            )
          : error;
      },
    );
  }
  const url = new URL(adminUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function dropDatabase(name: string) {
  await runQuery(
    getAdminUrl(),
    `DROP DATABASE ${escapeIdentifier(name)} WITH (FORCE)`,
  );
}
