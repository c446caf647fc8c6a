import { act, screen, within } from "@testing-library/react-native";

import { buildHelpRequest, getInstant } from "../../support/builders";
import { pressButton } from "../../support/controlSteps";
import { advanceTime, renderApp } from "../../support/renderApp";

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

describe("resolving the first of two requests", () => {
  const getCard = (reason: string) => screen.getByLabelText(reason);

  async function resolveFirstRequest() {
    const helpRequests = [
      buildHelpRequest({ reason: "Water", createdAt: getInstant("19:58") }),
      buildHelpRequest({ reason: "Medic", createdAt: getInstant("19:59") }),
    ];
    const { user } = await renderApp({
      arrange: ({ server }) => server.setRecords({ helpRequests }),
    });
    await pressButton(user, "Help inbox, 2 open");
    await user.press(
      within(getCard("Water")).getByRole("button", { name: "Resolve" }),
    );
    await advanceTime();
    return user;
  }

  test("keeps its card, so that the second one's Resolve stays where it was", async () => {
    await resolveFirstRequest();
    expect(getCard("Water")).toHaveTextContent(/Resolved by Ana/);
  });

  test("and then the second empties the inbox", async () => {
    await pressButton(await resolveFirstRequest(), "Resolve");
    expect(screen.getByText("No one needs help")).toBeOnTheScreen();
  });
});

test("an empty inbox does not claim that no one needs help while offline", async () => {
  const { user, uplink } = await renderApp();
  await pressButton(user, "Help inbox");
  await act(() => uplink.cut());
  expect(screen.getByText("No requests have arrived")).toBeOnTheScreen();
});

test("answering a request withdraws its toast", async () => {
  const { user } = await renderWithRequest();
  await pressButton(user, "Help inbox, 1 open");
  await pressButton(user, "Acknowledge");
  expect(screen.queryByText(/Help needed/)).toBeNull();
});
