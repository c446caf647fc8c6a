import type { ChildProcess } from "node:child_process";
import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import {
  dropDatabase,
  ensureDatabase,
  runQuery,
} from "../../dev/stack/database";
import { findFreePort } from "../../dev/stack/prerequisites";
import {
  runServerCommand,
  spawnServer,
  stopProcess,
  waitUntilReady,
} from "../../dev/stack/serverProgram";
import { type ReceivedMail, startSmtpInbox } from "../../dev/stack/smtpInbox";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real binary, with a database, an SMTP inbox and a port of its own. */
export async function startTestServer() {
  const mails: ReceivedMail[] = [];
  const refusedRecipients = new Set<string>();
  const databaseName = `setcall_e2e_${randomBytes(6).toString("hex")}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const inbox = await startSmtpInbox((mail) => {
    if (refusedRecipients.has(mail.recipient)) {
      throw new Error(`mail to ${mail.recipient} is refused`);
    }
    mails.push(mail);
  });
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    DATABASE_URL: databaseUrl,
    LISTEN_ADDRESS: `127.0.0.1:${port}`,
    MAIL_FROM: "Setcall <no-reply@setcall.example>",
    SMTP_URL: inbox.url,
    TOKEN_SECRET: randomBytes(32).toString("hex"),
    TRUSTED_PROXIES: "127.0.0.1/32",
    UPLOAD_DIRECTORY: await mkdtemp(path.join(tmpdir(), "setcall-uploads-")),
  };
  let child: ChildProcess | null = null;
  let log = "";
  let clientCount = 0;

  /** Does nothing while the server is running. */
  async function start() {
    if (!child) {
      child = spawnServer(settings, (text) => (log += text));
      await waitUntilReady(child, url).catch((error: Error) => {
        throw new Error(`${error.message}\n${log}`);
      });
    }
  }

  /** `kill -9`. */
  async function kill() {
    if (child) {
      await stopProcess(child, "SIGKILL");
      child = null;
    }
  }

  await runServerCommand(settings, ["migrate"]);

  return {
    url,
    port,
    settings,
    mails,
    /** The inbox answers mail to these addresses with an SMTP error. */
    refusedRecipients,
    start,
    kill,
    runCommand: (...commandArguments: string[]) =>
      runServerCommand(settings, commandArguments),
    runQuery: <Row extends object>(sql: string, parameters?: unknown[]) =>
      runQuery<Row>(databaseUrl, sql, parameters),

    /** The server answers `POST /auth/code` only after the mail is delivered. */
    getSignInCode(email: string): string {
      const code = mails.findLast(
        (mail) => mail.recipient === email,
      )?.signInCode;
      if (!code) {
        throw new Error(`the latest mail to ${email} holds no sign-in code`);
      }
      return code;
    },

    /** A new `X-Forwarded-For` value, so that no two clients share a rate limit. */
    createClientAddress(): string {
      clientCount += 1;
      return `198.18.${Math.floor(clientCount / 256)}.${clientCount % 256}`;
    },

    /** Returns the output since the previous call. */
    takeLog(): string {
      const text = log;
      log = "";
      return text;
    },

    async close() {
      await kill();
      await inbox.close();
      await dropDatabase(databaseName);
      await rm(settings.UPLOAD_DIRECTORY, { recursive: true });
    },
  };
}
