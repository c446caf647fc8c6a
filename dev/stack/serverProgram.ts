import { type ChildProcess, execFile, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { promisify } from "node:util";

import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY } from "./paths";
import { requireGo } from "./prerequisites";

const BINARY_PATH = path.join(OUTPUT_DIRECTORY, "bin/setcall");
const READINESS_POLL_INTERVAL_MS = 50;
const READINESS_TIMEOUT_MS = 60_000;

const runFile = promisify(execFile);

/** The server's environment variables. */
export type ServerSettings = Record<string, string>;

export async function buildServer() {
  requireGo();
  // Without the commit stamp, an unchanged server is not linked again.
  await runFile(
    "go",
    ["build", "-buildvcs=false", "-o", BINARY_PATH, "./cmd/setcall"],
    { cwd: path.join(PROJECT_DIRECTORY, "server") },
  );
}

/** Runs a `setcall` command to its end and returns its standard output. */
export async function runServerCommand(
  settings: ServerSettings,
  commandArguments: string[],
): Promise<string> {
  const { stdout } = await runFile(BINARY_PATH, commandArguments, {
    env: { ...process.env, ...settings },
  });
  return stdout.trim();
}

export function createOrganization(settings: ServerSettings, name: string) {
  return runServerCommand(settings, ["org", "create", "--name", name]);
}

export async function inviteMember(
  settings: ServerSettings,
  organizationId: string,
  { email, name }: { email: string; name: string },
) {
  const flags = ["--org", organizationId, "--email", email, "--name", name];
  await runServerCommand(settings, ["member", "invite", ...flags]);
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals) {
  if (isRunning(child)) {
    child.kill(signal);
    await once(child, "exit");
  }
}

function isReady(serverUrl: string): Promise<boolean> {
  return fetch(`${serverUrl}/readyz`).then(
    (response) => response.ok,
    () => false,
  );
}

export function spawnServer(
  settings: ServerSettings,
  onOutput: (text: string) => void,
): ChildProcess {
  const child = spawn(BINARY_PATH, ["serve"], {
    env: { ...process.env, ...settings },
  });
  child.stdout.setEncoding("utf8").on("data", onOutput);
  child.stderr.setEncoding("utf8").on("data", onOutput);
  return child;
}

export async function waitUntilReady(child: ChildProcess, serverUrl: string) {
  const deadlineMs = Date.now() + READINESS_TIMEOUT_MS;
  while (!(await isReady(serverUrl))) {
    if (!isRunning(child) || Date.now() > deadlineMs) {
      throw new Error(
        `setcall serve did not become ready at ${serverUrl} (exit code ${child.exitCode}).`,
      );
    }
    await delay(READINESS_POLL_INTERVAL_MS);
  }
}
