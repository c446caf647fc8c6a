import {
  createOrganization,
  inviteMember,
  runServerCommand,
  type ServerSettings,
} from "./stack/serverProgram";

const ORGANIZATION_NAME = "Northlight Productions";
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

export const TEST_LOGINS = [
  { email: "ana@northlight.example", name: "Ana Ruiz" },
  { email: "ben@northlight.example", name: "Ben Okafor" },
];

async function findOrganizationId(settings: ServerSettings) {
  const listing = await runServerCommand(settings, ["org", "list"]);
  return listing
    .split("\n")
    .find((line) => line.includes(ORGANIZATION_NAME))
    ?.match(UUID_PATTERN)?.[0];
}

export async function inviteTestLogins(settings: ServerSettings) {
  const organizationId =
    (await findOrganizationId(settings)) ??
    (await createOrganization(settings, ORGANIZATION_NAME));
  for (const login of TEST_LOGINS) {
    await inviteMember(settings, organizationId, login);
  }
}
