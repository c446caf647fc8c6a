import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { type AddressInfo, createServer, type Server } from "node:net";
import path from "node:path";

/** Its message is one sentence that says what to do, so it has no stack trace. */
export class PrerequisiteError extends Error {
  constructor(message: string) {
    super(message);
    this.stack = message;
  }
}

export function requireNode() {
  const [major = 0, minor = 0] = process.versions.node.split(".").map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    throw new PrerequisiteError(
      `Install Node 20.19 or later (22 is recommended); this is ${process.version}.`,
    );
  }
}

export function requireGo() {
  if (spawnSync("go", ["version"]).error) {
    throw new PrerequisiteError(
      "Install Go (https://go.dev/dl/) and put `go` on your PATH.",
    );
  }
}

export function findChromium(): string {
  const commands = ["chromium", "chromium-browser", "google-chrome"];
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : [
        ...(process.env.PATH ?? "")
          .split(path.delimiter)
          .flatMap((directory) =>
            commands.map((command) => path.join(directory, command)),
          ),
        "/Applications/Chromium.app/Contents/MacOS/Chromium",
        "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
      ];
  const chromiumPath = candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new PrerequisiteError(
      "Install Chromium, or set CHROMIUM_PATH to its executable.",
    );
  }
  return chromiumPath;
}

/** Listens on loopback and returns the port. Port 0 picks a free one. */
export async function listenOnPort(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, "127.0.0.1"), "listening");
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(port = 0): Promise<number> {
  const server = createServer();
  const freePort = await listenOnPort(server, port);
  await once(server.close(), "close");
  return freePort;
}

export async function requireFreePort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const port = process.env[variableName] ?? defaultPort;
  return findFreePort(Number(port)).catch(() => {
    throw new PrerequisiteError(
      `Port ${port} is not available: stop the program that uses it, or set ${variableName} to a free port.`,
    );
  });
}
