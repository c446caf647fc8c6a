import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { RECOVERY_DELAY_MS } from "../../src/components/ErrorBoundary";
import { advanceTime, renderWithProviders } from "../support/renderApp";

test("a route that failed to render recovers without a tap", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  let isFailing = true;
  function FailingView() {
    if (isFailing) {
      throw new Error("render failure");
    }
    return <Text>Recovered</Text>;
  }
  await renderWithProviders(<FailingView />);
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  isFailing = false;
  await advanceTime(RECOVERY_DELAY_MS);

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
  consoleError.mockRestore();
});
