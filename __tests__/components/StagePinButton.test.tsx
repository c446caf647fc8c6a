import { screen } from "@testing-library/react-native";

import { StagePinButton } from "../../src/components/StagePinButton";
import { pinnedStageIdAtom } from "../../src/core/state/preferences";
import { startLockScreenController } from "../../src/features/lockScreen/startLockScreenController";
import { buildSnapshot, buildStage } from "../support/builders";
import { advanceTime, renderWithProviders } from "../support/renderApp";

const mainStage = buildStage();
const tent = buildStage({ name: "Tent", position: 1 });

const DIALOG_TITLE = "Lock Screen countdown is off";

async function renderPin({ stages = [mainStage, tent], isEnabled = true }) {
  const device = await renderWithProviders(
    <StagePinButton stage={mainStage} />,
    {
      snapshot: buildSnapshot({ stages }),
      arrange: ({ adapters }) => adapters.liveCountdown.setEnabled(isEnabled),
    },
  );
  startLockScreenController(device.services);
  await advanceTime();
  return {
    ...device,
    async pressButton(name: RegExp) {
      await device.user.press(screen.getByRole("button", { name }));
      await advanceTime();
    },
  };
}

test("a press pins the stage", async () => {
  const { pressButton, services } = await renderPin({});
  await pressButton(/^Pin Main Stage/);
  expect(services.store.get(pinnedStageIdAtom)).toBe(mainStage.id);
});

test("a show's only stage starts pinned, and a press unpins it", async () => {
  const { pressButton, services } = await renderPin({ stages: [mainStage] });
  await pressButton(/^Unpin Main Stage/);
  expect(services.store.get(pinnedStageIdAtom)).toBeNull();
});

test("accepting the permission prompt needs no dialog", async () => {
  const { adapters, pressButton } = await renderPin({ isEnabled: false });
  adapters.liveCountdown.isPromptAccepted = true;
  await pressButton(/^Pin Main Stage/);
  expect(screen.queryByText(DIALOG_TITLE)).toBeNull();
  expect(screen.getByRole("button", { name: /^Unpin/ })).toBeOnTheScreen();
});

test("with the countdown off, the dialog links to the system settings", async () => {
  const { adapters, pressButton } = await renderPin({ isEnabled: false });
  await pressButton(/^Pin Main Stage/);
  await pressButton(/Open settings/);
  expect(adapters.notifications.systemSettingsOpenCount).toBe(1);
});

test("a pinned stage says when the countdown is off", async () => {
  const { pressButton } = await renderPin({
    stages: [mainStage],
    isEnabled: false,
  });
  await pressButton(/countdown is off/);
  expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();
});
