import { type ChildProcess, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { ensureDatabase } from "./stack/database";
import {
  OUTPUT_DIRECTORY,
  PROJECT_DIRECTORY,
  SERVER_PATH_PATTERN,
  VITE_CONFIG_PATH,
} from "./stack/paths";
import { requireFreePort, requireGo, requireNode } from "./stack/prerequisites";
import {
  buildServer,
  runServerCommand,
  spawnServer,
  stopProcess,
  waitUntilReady,
} from "./stack/serverProgram";
import { type ReceivedMail, startSmtpInbox } from "./stack/smtpInbox";
import { inviteTestLogins, TEST_LOGINS } from "./testLogins";

const STATE_DIRECTORY = path.join(OUTPUT_DIRECTORY, "dev");

const children: ChildProcess[] = [];
let isStopping = false;

async function stopEverything(exitCode: number) {
  if (isStopping) {
    return;
  }
  isStopping = true;
  await Promise.all(children.map((child) => stopProcess(child, "SIGTERM")));
  process.exit(exitCode);
}

function superviseProcess(name: string, child: ChildProcess) {
  children.push(child);
  child.on("exit", (exitCode, signal) => {
    // Ctrl-C signals the whole process group, and a child may exit first.
    const hasFailed = !isStopping && exitCode !== 0 && signal !== "SIGINT";
    if (hasFailed) {
      console.error(`${name} exited with ${signal ?? exitCode}.`);
    }
    stopEverything(hasFailed ? 1 : 0);
  });
}

/** Kept on disk so that sessions survive a restart. */
function loadTokenSecret(): string {
  const secretPath = path.join(STATE_DIRECTORY, "token-secret");
  if (!existsSync(secretPath)) {
    mkdirSync(STATE_DIRECTORY, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return readFileSync(secretPath, "utf8");
}

function printMail({ recipient, signInCode }: ReceivedMail) {
  if (signInCode) {
    console.log(`Sign-in code for ${recipient}: ${signInCode}`);
  }
}

function spawnMetro(port: number): ChildProcess {
  const cliPath = path.join(
    PROJECT_DIRECTORY,
    "node_modules/.bin/react-native",
  );
  return spawn(cliPath, ["start", "--no-interactive", "--port", `${port}`], {
    cwd: PROJECT_DIRECTORY,
    stdio: ["ignore", "inherit", "inherit"],
  });
}

async function startPreview(port: number, serverUrl: string) {
  const { createServer } = await import("vite");
  const viteServer = await createServer({
    configFile: VITE_CONFIG_PATH,
    clearScreen: false,
    logLevel: "warn",
    server: {
      port,
      strictPort: true,
      // `Host` is kept: the server refuses a socket whose `Origin` differs from it.
      proxy: { [SERVER_PATH_PATTERN.source]: { target: serverUrl, ws: true } },
    },
  });
  await viteServer.listen();
}

async function startDevelopment() {
  requireNode();
  requireGo();
  const serverPort = await requireFreePort("SERVER_PORT", 8080);
  const metroPort = await requireFreePort("RCT_METRO_PORT", 8081);
  const previewPort = await requireFreePort("PREVIEW_PORT", 5173);
  const serverUrl = `http://127.0.0.1:${serverPort}`;
  const previewUrl = `http://127.0.0.1:${previewPort}`;

  const settings = {
    DATABASE_URL: await ensureDatabase(
      process.env.DEV_DATABASE_NAME ?? "setcall_dev",
    ),
    // Every interface, like Metro, so that a phone on the same Wi-Fi can connect.
    LISTEN_ADDRESS: `:${serverPort}`,
    LOG_LEVEL: process.env.LOG_LEVEL ?? "warn",
    MAIL_FROM: "Setcall <no-reply@setcall.example>",
    SMTP_URL: (await startSmtpInbox(printMail)).url,
    TOKEN_SECRET: loadTokenSecret(),
    UPLOAD_DIRECTORY: path.join(STATE_DIRECTORY, "uploads"),
  };

  console.log("Compiling the server. The first build takes a minute or two.");
  await buildServer();
  await runServerCommand(settings, ["migrate"]);
  await inviteTestLogins(settings);

  const server = spawnServer(settings, (text) => process.stdout.write(text));
  superviseProcess("The server", server);
  superviseProcess("Metro", spawnMetro(metroPort));
  await waitUntilReady(server, serverUrl);
  await startPreview(previewPort, serverUrl);

  console.log(`
Setcall is running. Ctrl-C stops everything.

  Operator preview  ${previewUrl}/
  Second device     ${previewUrl}/?device=monitor
  Server            ${serverUrl}
  Phone app         npm run ios, or npm run android
  Test logins       ${TEST_LOGINS.map(({ email }) => email).join(", ")}

Sign-in codes appear here.`);
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(signal, () => stopEverything(0));
}

startDevelopment().catch((error: Error) => {
  console.error(error.stack);
  return stopEverything(1);
});
