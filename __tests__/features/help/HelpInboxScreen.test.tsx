import { screen } from "@testing-library/react-native";

import { buildHelpRequest } from "../../support/builders";
import { pressButton } from "../../support/controlSteps";
import { renderApp } from "../../support/renderApp";

const renderWithRequest = () =>
  renderApp({
    arrange: ({ server }) =>
      server.setRecords({ helpRequests: [buildHelpRequest()] }),
  });

test("the toast opens the inbox", async () => {
  const { user } = await renderWithRequest();
  await pressButton(user, "Open");
  expect(screen.getByRole("heading", { name: "Help inbox" })).toBeOnTheScreen();
});

test.each([
  ["Acknowledge", /Ana is on it/],
  ["Resolve", /Resolved by Ana/],
])("%s takes one tap and shows who did it", async (label, expectedText) => {
  const { user } = await renderWithRequest();
  await pressButton(user, "Help inbox, 1 open");
  await pressButton(user, label);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
