import { z } from "zod";

import type { ApiErrorBody } from "../../models/protocol";
import { memberSchema, screenIdentitySchema } from "../../models/schemas";
import {
  combineSubscriptions,
  type Unsubscribe,
} from "../adapters/subscription";
import type { Api } from "../api/createApi";
import type { CoreContext } from "../CoreContext";
import { runInBackground } from "../logError";
import {
  type ActiveSession,
  getScreenDetails,
  sessionAtom,
  type SessionEnding,
} from "../state/session";
import { createStoredValue } from "../storage/createStoredValue";

const storedSessionSchema = z.object({
  token: z.string(),
  session: z.discriminatedUnion("kind", [
    z.object({ kind: z.literal("member"), member: memberSchema }),
    z.object({ kind: z.literal("screen"), screen: screenIdentitySchema }),
  ]),
});

interface SessionHooks {
  /** Starts whatever runs for the length of a session. */
  connect(token: string): Unsubscribe;
  eraseOrganizationData(): Promise<void>;
}

export interface SessionService {
  signIn(email: string, code: string): Promise<void>;
  /** Works offline too: the token leaves the device even if the server cannot be told. */
  signOut(): Promise<void>;
  pairScreen(code: string): Promise<void>;
  unpairScreen(): Promise<void>;
  restore(): Promise<void>;
  disconnect(): void;
  getToken(): string | null;
  /** Ends the session, unless `token` belongs to an earlier one. */
  onUnauthorized(token: string, refusal: ApiErrorBody): void;
}

function isSameMember(first: ActiveSession, second: ActiveSession): boolean {
  return (
    first.kind === "member" &&
    second.kind === "member" &&
    first.member.id === second.member.id
  );
}

export function createSessionService(
  { adapters, store }: CoreContext,
  getApi: () => Api,
  hooks: SessionHooks,
): SessionService {
  const storedSession = createStoredValue(
    adapters.secureStorage,
    "session",
    storedSessionSchema,
  );
  let current: {
    token: string;
    kind: ActiveSession["kind"];
    disconnect: Unsubscribe;
  } | null = null;

  function activateSession(token: string, session: ActiveSession): void {
    store.set(sessionAtom, session);
    const stopConnection = hooks.connect(token);
    const stopStoring = store.sub(sessionAtom, () => {
      const updatedSession = store.get(sessionAtom);
      if (updatedSession.kind !== "member" && updatedSession.kind !== "screen")
        return;
      runInBackground(
        "Storing the session",
        storedSession.write({ token, session: updatedSession }),
      );
    });
    current = {
      token,
      kind: session.kind,
      disconnect: combineSubscriptions(stopStoring, stopConnection),
    };
  }

  function disconnect(): void {
    current?.disconnect();
    current = null;
  }

  async function beginSession(
    token: string,
    session: ActiveSession,
  ): Promise<void> {
    disconnect();
    // A session is still stored if the keychain was unreadable at launch. Its member keeps the queue.
    // Otherwise, nothing that an interrupted sign-out left behind is ever sent as this session.
    const stored = await storedSession.read();
    if (!stored || !isSameMember(stored.session, session))
      await hooks.eraseOrganizationData();
    await storedSession.write({ token, session });
    activateSession(token, session);
  }

  async function endSession(ending: SessionEnding | null): Promise<void> {
    disconnect();
    store.set(sessionAtom, { kind: "signedOut", ending });
    await Promise.all([storedSession.remove(), hooks.eraseOrganizationData()]);
  }

  return {
    async signIn(email, code) {
      const { token, member } = await getApi().verifySignInCode({
        email,
        code,
      });
      await beginSession(token, { kind: "member", member });
    },
    signOut() {
      runInBackground("Ending the session on the server", getApi().signOut());
      return endSession(null);
    },
    async pairScreen(code) {
      const { token, screen } = await getApi().pairScreen({ code });
      await beginSession(token, {
        kind: "screen",
        screen: getScreenDetails(screen),
      });
    },
    unpairScreen() {
      runInBackground("Unpairing on the server", getApi().unpairOwnScreen());
      return endSession(null);
    },
    async restore() {
      const stored = await storedSession.read();
      if (stored) activateSession(stored.token, stored.session);
      else store.set(sessionAtom, { kind: "signedOut", ending: null });
    },
    disconnect,
    getToken: () => current?.token ?? null,
    onUnauthorized(token, { reason = "invalid" }) {
      if (current?.token === token)
        runInBackground(
          "Ending a refused session",
          endSession({ kind: current.kind, reason }),
        );
    },
  };
}
