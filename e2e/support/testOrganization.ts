import { randomBytes } from "node:crypto";

import {
  createOrganization,
  inviteMember,
} from "../../dev/stack/serverProgram";
import type { Member } from "../../src/models/protocol";
import { createServerClient } from "./serverClient";
import type { TestServer } from "./testServer";

export interface MemberCredentials {
  token: string;
  member: Member;
}

export type TestOrganization = Awaited<
  ReturnType<typeof createTestOrganization>
>;

export async function createTestOrganization(server: TestServer) {
  const id = await createOrganization(
    server.settings,
    "Northlight Productions",
  );

  /** Returns the new member's address. */
  async function invite(name = "Ana Ruiz"): Promise<string> {
    const firstName = /[a-z]+/.exec(name.toLowerCase())?.[0] ?? "member";
    const email = `${firstName}.${randomBytes(3).toString("hex")}@northlight.example`;
    await inviteMember(server.settings, id, { email, name });
    return email;
  }

  /** Signs in over HTTP with the code that arrives by SMTP. */
  async function signIn(email: string) {
    const client = createServerClient(server);
    await client.request("POST", "/auth/code", { email });
    return client.request<MemberCredentials>("POST", "/auth/verify", {
      email,
      code: server.getSignInCode(email),
    });
  }

  return { id, invite, signIn };
}
