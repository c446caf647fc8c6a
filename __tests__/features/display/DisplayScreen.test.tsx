import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { SHOW_ID } from "../../support/builders";
import { advanceTime } from "../../support/renderApp";
import { renderDisplay } from "./renderDisplay";

// The package declares its non-Jest stub's signature, which has no parameter or result.
const readAnimatedStyle = getAnimatedStyle as unknown as (element: unknown) => {
  opacity: number;
};

const queryFlash = () => screen.queryByRole("alert", { name: "Flash" });
const getLeaveButton = () =>
  screen.getByRole("button", { name: "Leave Display Mode" });

it("keeps the display lit", async () => {
  const { adapters } = await renderDisplay();
  expect(adapters.keepAwake.isEnabled).toBe(true);
});

it("reports the cue that it has drawn", async () => {
  const { pairedScreen, sendCue, server } = await renderDisplay();
  await sendCue("wrap_up");
  await advanceTime(1000);
  expect(server.getScreen(pairedScreen.id)?.report?.content.cue?.kind).toBe(
    "wrap_up",
  );
});

it("announces a cue to screen readers", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  const { sendCue } = await renderDisplay();
  await sendCue("final_song");
  expect(announce).toHaveBeenLastCalledWith("Final song");
});

it("announces an emergency to screen readers", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  const { raiseEmergency } = await renderDisplay();
  await raiseEmergency("Gate two is closed.");
  expect(announce).toHaveBeenLastCalledWith("Emergency: Gate two is closed.");
});

describe("in the background", () => {
  async function raiseInBackground() {
    const display = await renderDisplay();
    await act(() => display.adapters.appActivity.setForeground(false));
    await display.raiseEmergency("Stop playing.");
    await advanceTime(1000);
    return {
      ...display,
      getReport: () =>
        display.server.getScreen(display.pairedScreen.id)?.report,
    };
  }

  it("does not confirm an emergency", async () => {
    const { getReport } = await raiseInBackground();
    expect(getReport()?.content.emergencies).toEqual([]);
  });

  it("confirms the emergency on returning to the foreground", async () => {
    const { adapters, getReport } = await raiseInBackground();
    await act(() => adapters.appActivity.setForeground(true));
    await advanceTime(1000);
    expect(getReport()?.content.emergencies).toHaveLength(1);
  });
});

it("says when it has no stage", async () => {
  await renderDisplay({ stageId: null, stageName: null, showId: null });
  expect(screen.getByText("Not assigned")).toBeOnTheScreen();
});

it("says that it is connecting until its stage first arrives", async () => {
  await renderDisplay({}, ({ uplink }) => uplink.cut());
  expect(screen.getByText("Connecting")).toBeOnTheScreen();
});

it("marks a lost link and keeps counting", async () => {
  const { uplink } = await renderDisplay();
  await act(() => uplink.cut());
  await advanceTime(30_000);
  expect(screen.getByText("No link")).toBeOnTheScreen();
  expect(screen.getByRole("timer")).toHaveTextContent("19:30");
});

it("says when an operator unpairs it", async () => {
  const { pairedScreen, server } = await renderDisplay();
  server.revoke(pairedScreen.id, "unpaired");
  await advanceTime(5000);
  expect(screen.getByText("This screen was unpaired")).toBeOnTheScreen();
});

describe("the reason for the local link's permissions", () => {
  const renderPrompt = () =>
    renderDisplay({}, ({ adapters }) => {
      adapters.localLinkPermissions.status = {
        wifi: "undetermined",
        bluetooth: "undetermined",
      };
    });

  it("comes before the request", async () => {
    const { adapters, user } = await renderPrompt();
    await user.press(screen.getByRole("button", { name: "Allow access" }));
    expect(adapters.localLinkPermissions.status.wifi).toBe("granted");
  });

  it("is hidden in a blackout", async () => {
    const { sendCue } = await renderPrompt();
    await sendCue("blackout");
    expect(screen.queryByRole("button", { name: "Allow access" })).toBeNull();
  });
});

describe("a flash", () => {
  it("plays for two seconds", async () => {
    const { sendCue } = await renderDisplay();
    await sendCue("flash");
    await advanceTime(1900);
    expect(queryFlash()).not.toBeNull();
    await advanceTime(100);
    expect(queryFlash()).toBeNull();
  });

  it("pulses three times", async () => {
    const { sendCue } = await renderDisplay();
    await sendCue("flash");
    let pulseCount = 0;
    let wasBright = false;
    for (let elapsedMs = 0; elapsedMs < 1950; elapsedMs += 50) {
      await advanceTime(50);
      const isBright = readAnimatedStyle(queryFlash()).opacity > 0.5;
      if (isBright && !wasBright) pulseCount += 1;
      wasBright = isBright;
    }
    expect(pulseCount).toBe(3);
  });

  it("does not replay when the state next changes", async () => {
    const { sendCue } = await renderDisplay();
    await sendCue("flash");
    await advanceTime(2000);
    await sendCue("wrap_up");
    expect(queryFlash()).toBeNull();
  });

  it("is discarded under an emergency", async () => {
    const { raiseEmergency, sendCue, server } = await renderDisplay();
    const emergencyId = await raiseEmergency("Stop playing.");
    await sendCue("flash");
    expect(queryFlash()).toBeNull();
    server.sendAction({
      name: "emergency.clear",
      payload: { showId: SHOW_ID, emergencyId },
    });
    await advanceTime();
    expect(queryFlash()).toBeNull();
  });
});

describe("leaving", () => {
  it("is not offered after a short press", async () => {
    const { user } = await renderDisplay();
    await user.press(getLeaveButton());
    expect(screen.queryByText("Leave Display Mode?")).toBeNull();
  });

  it("returns to Welcome after a long press and a confirmation", async () => {
    const { user } = await renderDisplay();
    await user.longPress(getLeaveButton(), { duration: 1600 });
    await user.press(screen.getByRole("button", { name: "Leave and unpair" }));
    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  it("dismisses an unanswered confirmation", async () => {
    const { user } = await renderDisplay();
    await user.longPress(getLeaveButton(), { duration: 1600 });
    expect(screen.getByText("Leave Display Mode?")).toBeOnTheScreen();
    await advanceTime(15_000);
    expect(screen.queryByText("Leave Display Mode?")).toBeNull();
  });

  it("dismisses its confirmation for a new emergency", async () => {
    const { raiseEmergency, user } = await renderDisplay();
    await user.longPress(getLeaveButton(), { duration: 1600 });
    expect(screen.getByText("Leave Display Mode?")).toBeOnTheScreen();
    await raiseEmergency("Stop playing.");
    expect(screen.queryByText("Leave Display Mode?")).toBeNull();
  });
});
