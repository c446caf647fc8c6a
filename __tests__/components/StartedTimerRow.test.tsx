import { screen } from "@testing-library/react-native";

import { advanceTime, renderApp } from "../support/renderApp";

async function launchApp(session: "signedOut" | "member", ...names: string[]) {
  const { user } = await renderApp({ session });
  for (const name of names) {
    await user.press(screen.getByRole("button", { name }));
  }
  return user;
}

const START_FIVE_MINUTES = ["Free timer", "5", "00", "Start"];

const getTimerButton = () => screen.getByRole("button", { name: "Free timer" });

test("Welcome shows a running free timer's time left", async () => {
  await launchApp("signedOut", ...START_FIVE_MINUTES, "Back");
  await advanceTime(30_000);
  expect(getTimerButton()).toHaveTextContent(/Running0:04:30$/);
});

test("Welcome shows that the free timer is paused", async () => {
  await launchApp("signedOut", ...START_FIVE_MINUTES, "Pause", "Back");
  await advanceTime(30_000);
  expect(getTimerButton()).toHaveTextContent(/Paused0:05:00$/);
});

test("Welcome shows that the free timer has passed zero", async () => {
  await launchApp("signedOut", "Free timer", "5", "Start", "Back");
  await advanceTime(8000);
  expect(getTimerButton()).toHaveTextContent(/Overrun−0:00:03$/);
});

test("Welcome shows no time for a free timer that was reset", async () => {
  await launchApp("signedOut", ...START_FIVE_MINUTES, "Reset", "Back");
  expect(getTimerButton()).toHaveTextContent(/Free timer$/);
});

test("pressing the row returns to the countdown", async () => {
  const user = await launchApp("signedOut", ...START_FIVE_MINUTES, "Back");
  await user.press(getTimerButton());
  expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
});

test("Settings shows a member's running free timer", async () => {
  await launchApp("member", "Settings", ...START_FIVE_MINUTES, "Back");
  expect(getTimerButton()).toHaveTextContent(/Running/);
});
