import { act, screen } from "@testing-library/react-native";

import { version } from "../../../package.json";
import { isLocalFallbackEnabledAtom } from "../../../src/core/state/preferences";
import { sessionAtom } from "../../../src/core/state/session";
import { SettingsScreen } from "../../../src/features/settings/screens/SettingsScreen";
import { createSetDraft } from "../../../src/models/setDrafts";
import {
  buildSet,
  buildSnapshot,
  buildStage,
  MEMBER,
} from "../../support/builders";
import {
  advanceTime,
  renderApp,
  renderWithProviders,
} from "../../support/renderApp";

const SIGN_OUT_OTHERS_ROUTE = "POST /auth/sign-out-others";

async function renderSettings(
  options?: Parameters<typeof renderWithProviders>[1],
) {
  const device = await renderWithProviders(<SettingsScreen />, options);

  async function pressControl(name: string, role = "button") {
    await device.user.press(screen.getByRole(role, { name }));
    await advanceTime();
  }

  const getSessionKind = () => device.services.store.get(sessionAtom).kind;
  return { ...device, getSessionKind, pressControl };
}

async function signOutWithQueue() {
  const stage = buildStage({ sets: [buildSet()] });
  const settings = await renderSettings({
    snapshot: buildSnapshot({ stages: [stage] }),
  });
  await act(async () => {
    settings.uplink.cut();
    await settings.services.sync.sendAction(
      createSetDraft(stage.sets[0]!, "start"),
    );
  });
  await settings.pressControl("Sign out");
  return settings;
}

describe("account", () => {
  test("shows who is signed in", async () => {
    await renderSettings();

    expect(screen.getByText(MEMBER.email)).toBeOnTheScreen();
    expect(screen.getByText(MEMBER.organizationName)).toBeOnTheScreen();
  });

  test("signs out at once with an empty queue", async () => {
    const { getSessionKind, pressControl } = await renderSettings();

    await pressControl("Sign out");

    expect(getSessionKind()).toBe("signedOut");
  });

  test("asks before signing out with a queue", async () => {
    const { getSessionKind } = await signOutWithQueue();

    expect(screen.getByText("1 change hasn’t been sent")).toBeOnTheScreen();
    expect(getSessionKind()).toBe("member");
  });

  test("signs out once the queue is discarded", async () => {
    const { getSessionKind, pressControl, uplink } = await signOutWithQueue();
    uplink.restore();

    await pressControl("Discard and sign out");

    expect(getSessionKind()).toBe("signedOut");
  });

  test("withdraws the question when the queue is sent", async () => {
    const { uplink } = await signOutWithQueue();

    uplink.restore();
    await advanceTime(10_000);

    expect(screen.queryByText(/been sent/)).not.toBeOnTheScreen();
  });

  test("signs out other devices after a confirmation", async () => {
    const { pressControl, server } = await renderSettings();
    server.routes[SIGN_OUT_OTHERS_ROUTE] = () => undefined;
    await pressControl("Sign out other devices");
    expect(server.requestLog).not.toContain(SIGN_OUT_OTHERS_ROUTE);

    await pressControl("Sign them out");

    expect(screen.getByText(/other devices are signed out/)).toBeOnTheScreen();
  });

  test("says when other devices could not be signed out", async () => {
    const { pressControl, uplink } = await renderSettings();
    await act(async () => uplink.cut());
    await pressControl("Sign out other devices");

    await pressControl("Sign them out");

    expect(screen.getByText(/are still signed in/)).toBeOnTheScreen();
  });
});

describe("alerts", () => {
  const renderWithPermission = (permission: "denied" | "undetermined") =>
    renderSettings({
      arrange: ({ adapters }) =>
        (adapters.notifications.permission = permission),
    });

  test("warns that denied notifications leave the badge and toasts", async () => {
    await renderWithPermission("denied");

    expect(screen.getByRole("alert")).toHaveTextContent(/badge and in-app/);
  });

  test("leads to system settings when notifications are denied", async () => {
    const { adapters, pressControl } = await renderWithPermission("denied");

    await pressControl("Open system settings");

    expect(adapters.notifications.systemSettingsOpenCount).toBe(1);
  });

  test("reads the permission again on return to the foreground", async () => {
    const { adapters } = await renderWithPermission("denied");

    adapters.notifications.permission = "granted";
    await act(async () => adapters.appActivity.setForeground(true));

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  test("prompts for an undetermined permission", async () => {
    const { adapters, pressControl } =
      await renderWithPermission("undetermined");

    await pressControl("Allow notifications");

    expect(adapters.notifications.permission).toBe("granted");
    expect(screen.queryByText("Not asked yet")).not.toBeOnTheScreen();
  });

  test("warns when the Lock Screen countdown is turned off", async () => {
    const { user } = await renderApp({
      arrange: ({ adapters }) => adapters.liveCountdown.setEnabled(false),
    });

    await user.press(screen.getByRole("button", { name: "Settings" }));

    expect(screen.getByRole("alert")).toHaveTextContent(/Live Activities/);
  });
});

describe("local fallback", () => {
  test("the switch turns it off", async () => {
    const { pressControl, services } = await renderSettings();

    await pressControl("Local fallback", "switch");

    expect(services.store.get(isLocalFallbackEnabledAtom)).toBe(false);
  });

  test("turning it on prompts, and warns about a refusal", async () => {
    const { adapters, pressControl } = await renderSettings();
    await pressControl("Local fallback", "switch");
    adapters.localLinkPermissions.promptAnswer = {
      wifi: "granted",
      bluetooth: "denied",
    };

    await pressControl("Local fallback", "switch");

    expect(screen.getByRole("alert")).toHaveTextContent(/nearby screens/);
  });
});

test("About shows the version and a library's license", async () => {
  const { user } = await renderApp();

  for (const name of ["Settings", "About Setcall", "react-native"]) {
    await user.press(screen.getByRole("button", { name }));
    await advanceTime();
  }

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText(/Meta Platforms/)).toBeOnTheScreen();
});
