import { act, screen } from "@testing-library/react-native";

import { SHOW_ID } from "../../support/builders";
import { pressTwice } from "../../support/controlSteps";
import { advanceTime } from "../../support/renderApp";
import { renderDisplay } from "./renderDisplay";

async function renderHelp() {
  const display = await renderDisplay();
  const { server, user } = display;
  const openForm = () => pressTwice(user, /^Request help/);
  return {
    ...display,
    openForm,
    async requestHelp(reason: string) {
      await openForm();
      await user.press(screen.getByRole("button", { name: reason }));
    },
    getRequests: () => server.getState(SHOW_ID).helpRequests,
  };
}

it("stays closed after one press", async () => {
  const { user } = await renderHelp();
  await user.press(screen.getByRole("button", { name: "Request help" }));
  expect(screen.queryByText("What do you need?")).toBeNull();
});

it("sends a typed reason", async () => {
  const { getRequests, openForm, user } = await renderHelp();
  await openForm();
  await user.paste(screen.getByLabelText("Reason"), " mic ");
  await user.press(screen.getByRole("button", { name: "Send" }));
  expect(getRequests()).toMatchObject([{ reason: "mic" }]);
});

it("refuses an empty reason", async () => {
  const { getRequests, requestHelp } = await renderHelp();
  await requestHelp("Send");
  expect(screen.getByText("Pick a reason or type one.")).toBeOnTheScreen();
  expect(getRequests()).toEqual([]);
});

it("reads Not sent yet while the request is queued", async () => {
  const { requestHelp, uplink } = await renderHelp();
  await act(() => uplink.cut());
  await requestHelp("Water");
  await advanceTime(30_000);
  expect(screen.getByText("Not sent yet")).toBeOnTheScreen();
});

it("goes from Sent to No crew connected when no member receives it", async () => {
  const { requestHelp } = await renderHelp();
  await requestHelp("Water");
  expect(screen.getByText("Sent")).toBeOnTheScreen();
  await advanceTime(4000);
  expect(screen.getByText("No crew connected")).toBeOnTheScreen();
});

it("stays Sent once a member has received it", async () => {
  const { getRequests, requestHelp, server } = await renderHelp();
  await requestHelp("Water");
  server.broadcast({
    name: "help.updated",
    payload: { helpRequest: { ...getRequests()[0]!, isDelivered: true } },
  });
  await advanceTime(10_000);
  expect(screen.getByText("Sent")).toBeOnTheScreen();
});

it.each([
  ["acknowledged", "Theo is on it"],
  ["resolved", "Request help"],
] as const)("once %s reads %s", async (state, text) => {
  const { getRequests, requestHelp, server } = await renderHelp();
  await requestHelp("Water");
  server.sendAction({
    name: "help.update",
    payload: { helpRequestId: getRequests()[0]!.id, state },
  });
  await advanceTime();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it("sends a repeated reason once", async () => {
  const { getRequests, requestHelp } = await renderHelp();
  await requestHelp("Water");
  await requestHelp("Water");
  expect(getRequests()).toHaveLength(1);
});

it("says why it does not repeat a reason that is still open", async () => {
  const { requestHelp } = await renderHelp();
  await requestHelp("Water");
  await advanceTime(60_000);
  await requestHelp("Water");
  expect(screen.getByText(/already asked for this/)).toBeOnTheScreen();
});

it("names the limit for a sixth unanswered request", async () => {
  const { requestHelp } = await renderHelp();
  for (const reason of [
    "Water",
    "Medic",
    "Security",
    "Need a tech",
    "Mic problem",
  ]) {
    await requestHelp(reason);
    await advanceTime(60_000);
  }
  await requestHelp("Can’t hear myself");
  expect(screen.getByText(/your last 5 requests/)).toBeOnTheScreen();
});

it("sends an acknowledged reason again after a minute", async () => {
  const { getRequests, requestHelp, server } = await renderHelp();
  await requestHelp("Water");
  server.sendAction({
    name: "help.update",
    payload: { helpRequestId: getRequests()[0]!.id, state: "acknowledged" },
  });
  await advanceTime(60_000);
  await requestHelp("Water");
  expect(getRequests()).toHaveLength(2);
});

it("sends at most three requests a minute", async () => {
  const { getRequests, requestHelp } = await renderHelp();
  for (const reason of ["Water", "Medic", "Security", "Need a tech"]) {
    await requestHelp(reason);
  }
  expect(getRequests()).toHaveLength(3);
});

it("closes for a new emergency and keeps the draft", async () => {
  const { openForm, raiseEmergency, user } = await renderHelp();
  await openForm();
  await user.paste(screen.getByLabelText("Reason"), "mic");
  await raiseEmergency("Stop playing.");
  expect(screen.queryByLabelText("Reason")).toBeNull();
  await openForm();
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("mic");
});

it("closes after a minute with no typing", async () => {
  const { openForm } = await renderHelp();
  await openForm();
  await advanceTime(60_000);
  expect(screen.queryByText("What do you need?")).toBeNull();
});

it("stays open while the artist types", async () => {
  const { openForm, user } = await renderHelp();
  await openForm();
  await advanceTime(50_000);
  await user.paste(screen.getByLabelText("Reason"), "snare");
  await advanceTime(50_000);
  expect(screen.getByText("What do you need?")).toBeOnTheScreen();
});
