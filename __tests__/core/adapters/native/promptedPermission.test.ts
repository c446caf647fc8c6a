import { createMemoryStorage } from "../../../../dev/fakes/createFakeAdapters";
import { createPromptedPermission } from "../../../../src/core/adapters/native/promptedPermission";

function createDevice() {
  const storage = createMemoryStorage();
  const system = { isGranted: false };
  const readGrant = async () => system.isGranted;
  const source = { isGranted: readGrant, prompt: readGrant };
  return {
    system,
    launch: () => createPromptedPermission("wifi", source, storage),
  };
}

test("a permission that was never requested is undetermined", async () => {
  expect(await createDevice().launch().getStatus()).toBe("undetermined");
});

test("a refusal is still a refusal after a relaunch", async () => {
  const { launch } = createDevice();
  await launch().request();
  expect(await launch().getStatus()).toBe("denied");
});

test("a grant in the system settings overrides an earlier refusal", async () => {
  const { launch, system } = createDevice();
  await launch().request();
  system.isGranted = true;
  expect(await launch().getStatus()).toBe("granted");
});
