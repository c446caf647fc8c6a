import { screen } from "@testing-library/react-native";

import { displayTheme } from "../../../src/app/theme";
import { getTimeMs } from "../../support/builders";
import { advanceTime, renderApp } from "../../support/renderApp";

async function openTimer(session: "signedOut" | "member" = "signedOut") {
  const app = await renderApp({
    session,
    arrange: ({ adapters }) => {
      adapters.deepLinks.initialUrl = "setcall://timer";
    },
  });
  async function pressButtons(...names: string[]) {
    for (const name of names) {
      await app.user.press(screen.getByRole("button", { name }));
    }
  }
  return { ...app, pressButtons };
}

it("counts down from the typed duration", async () => {
  const { pressButtons } = await openTimer();
  await pressButtons("1", "3", "0", "Start");
  await advanceTime(10_000);
  expect(screen.getByRole("timer")).toHaveTextContent("0:01:20");
});

it("turns amber in the last fifth", async () => {
  const { pressButtons } = await openTimer();
  await pressButtons("1", "0", "Start");
  await advanceTime(8000);
  expect(screen.getByText("0:00:02")).toHaveStyle({
    color: displayTheme.colors.warning,
  });
});

it("replaces a preset with the next typed digit", async () => {
  const { pressButtons, user } = await openTimer();
  await user.press(screen.getByRole("radio", { name: "15 min" }));
  await pressButtons("7", "Start");
  expect(screen.getByRole("timer")).toHaveTextContent("0:00:07");
});

it.each([
  [[], "Enter a time of at least 1 second."],
  [["2", "4", "00", "00"], "The longest timer is 23:59:59."],
])("refuses the keys %j in words", async (keys, message) => {
  const { pressButtons } = await openTimer();
  await pressButtons(...keys, "Start");
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole("timer")).toBeNull();
});

it("leaves a pause out of the count", async () => {
  const { pressButtons } = await openTimer();
  await pressButtons("3", "0", "Start", "Pause");
  await advanceTime(60_000);
  await pressButtons("Start");
  await advanceTime(5000);
  expect(screen.getByRole("timer")).toHaveTextContent("0:00:25");
});

it("returns to the full duration on Reset", async () => {
  const { pressButtons } = await openTimer();
  await pressButtons("3", "0", "Start");
  await advanceTime(40_000);
  await pressButtons("Reset");
  await advanceTime(5000);
  expect(screen.getByRole("timer")).toHaveTextContent("0:00:30");
});

it("reopens the keypad on the previous duration", async () => {
  const { pressButtons } = await openTimer();
  await pressButtons("3", "0", "Start", "Reset", "Edit time");
  expect(
    screen.getByLabelText("Duration: 0 hours, 0 minutes, 30 seconds"),
  ).toBeOnTheScreen();
});

it("keeps the display lit", async () => {
  const { adapters, pressButtons } = await openTimer();
  await pressButtons("5", "Start");
  expect(adapters.keepAwake.isEnabled).toBe(true);
});

it("opens for a signed-in member", async () => {
  const { pressButtons } = await openTimer("member");
  await pressButtons("5", "Start");
  expect(screen.getByRole("timer")).toHaveTextContent("0:00:05");
});

describe("the alarm", () => {
  it("schedules a notification for zero", async () => {
    const { adapters, pressButtons } = await openTimer();
    await pressButtons("5", "00", "Start");
    const [notification] = adapters.notifications.scheduled;
    expect(notification).toMatchObject({
      body: "Your 0:05:00 timer has finished.",
      url: "setcall://timer",
    });
    expect(notification?.deviceTimeMs).toBeCloseTo(getTimeMs("20:05"), -4);
  });

  it("asks for the notification permission on Start", async () => {
    const { adapters, pressButtons } = await openTimer();
    adapters.notifications.permission = "undetermined";
    await pressButtons("5", "Start");
    expect(adapters.notifications.permission).toBe("granted");
  });

  it("gives one haptic at zero", async () => {
    const { adapters, pressButtons } = await openTimer();
    await pressButtons("5", "Start");
    await advanceTime(20_000);
    expect(adapters.haptics.triggered).toEqual(["selection", "alert"]);
  });

  it("is canceled by Pause", async () => {
    const { adapters, pressButtons } = await openTimer();
    await pressButtons("5", "Start", "Pause");
    await advanceTime(20_000);
    expect(adapters.notifications.scheduled).toEqual([]);
    expect(adapters.haptics.triggered).not.toContain("alert");
  });
});
