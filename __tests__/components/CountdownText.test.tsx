import { screen } from "@testing-library/react-native";

import { CountdownText } from "../../src/components/CountdownText";
import { createRunningCountdown } from "../../src/models/countdown";
import { getTimeMs } from "../support/builders";
import { advanceTime, renderWithProviders } from "../support/renderApp";

function renderCountdown(remainingMs: number) {
  const countdown = createRunningCountdown(
    600_000,
    getTimeMs("20:00") + remainingMs,
  );
  return renderWithProviders(
    <CountdownText countdown={countdown} fontSize={80} />,
  );
}

test("the digits change on the countdown's own second boundary", async () => {
  await renderCountdown(90_400);

  await advanceTime(399);
  expect(screen.getByRole("timer")).toHaveTextContent("1:31");
  await advanceTime(1);
  expect(screen.getByRole("timer")).toHaveTextContent("1:30");
});

test("the accessible name stays the same within a minute", async () => {
  await renderCountdown(170_000);

  await advanceTime(30_000);

  expect(screen.getByRole("timer")).toHaveAccessibleName("2 minutes left");
});

test("overrun counts up with a minus sign", async () => {
  await renderCountdown(-72_000);

  expect(
    screen.getByRole("timer", { name: "1 minute over" }),
  ).toHaveTextContent("−1:12");
});
