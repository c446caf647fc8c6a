import { screen } from "@testing-library/react-native";

import { EnterPairCodeScreen } from "../../../src/features/display/screens/EnterPairCodeScreen";
import { advanceTime, renderWithProviders } from "../../support/renderApp";

async function renderScreen() {
  const app = await renderWithProviders(<EnterPairCodeScreen />, {
    session: "signedOut",
  });
  async function enterCode() {
    await app.user.paste(screen.getByLabelText("Pair code"), "407218");
    await advanceTime();
  }
  return { ...app, enterCode };
}

it.each([
  ["code_expired", /has expired/],
  ["code_used", /already been used/],
  ["code_invalid", /isn’t right/],
  ["rate_limited", /Too many tries/],
])("explains %s", async (code, message) => {
  const { enterCode, server } = await renderScreen();
  server.routes["POST /screens/pair"] = () => ({
    error: { code, message: code },
  });
  await enterCode();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it("keeps the code for a retry when the server is unreachable", async () => {
  const { enterCode, server, uplink, user } = await renderScreen();
  uplink.cut();
  await enterCode();
  expect(screen.getByText(/reach/)).toBeOnTheScreen();
  await user.press(screen.getByRole("button", { name: "Pair screen" }));
  expect(server.requestLog).toHaveLength(2);
});
