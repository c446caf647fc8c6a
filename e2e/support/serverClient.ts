import { randomUUID } from "node:crypto";

import { io } from "socket.io-client";

import type {
  ActionAcknowledgement,
  ErrorAcknowledgement,
} from "../../src/models/protocol";
import type { TestServer } from "./testServer";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;

export type ServerClient = ReturnType<typeof createServerClient>;

/** Calls the real HTTP routes and socket events. Every refusal throws. */
export function createServerClient(server: TestServer, token?: string) {
  const clientAddress = server.createClientAddress();

  async function sendRequest<Result = void>(
    method: "GET" | "POST" | "PUT" | "DELETE",
    path: string,
    body?: object,
  ): Promise<Result> {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        "content-type": "application/json",
        "x-forwarded-for": clientAddress,
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : (undefined as Result);
  }

  /** Connects for one event only, so that this client never counts as online. */
  async function emit<Result extends object>(name: string, payload: object) {
    const socket = io(server.url, {
      auth: { token },
      forceNew: true,
      reconnection: false,
      transports: ["websocket"],
    });
    try {
      await new Promise((resolve, reject) =>
        socket.on("connection.ready", resolve).on("connect_error", reject),
      );
      const result: Result | ErrorAcknowledgement = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(name, payload);
      if ("error" in result) {
        throw new Error(`${name} was refused: ${JSON.stringify(result)}`);
      }
      return result;
    } finally {
      socket.close();
    }
  }

  /** Supplies `actionId` and `issuedAt` unless `payload` has them. */
  function sendAction(name: string, payload: object) {
    return emit<ActionAcknowledgement>(name, {
      actionId: randomUUID(),
      issuedAt: new Date().toISOString(),
      ...payload,
    });
  }

  return { request: sendRequest, emit, sendAction };
}
