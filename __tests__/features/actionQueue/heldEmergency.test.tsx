import {
  buildAction,
  buildSnapshot,
  buildState,
  SHOW_ID,
} from "../../support/builders";
import { pressTwice } from "../../support/controlSteps";
import { RAISE_DRAFT } from "../../support/emergencyDrafts";
import { renderApp } from "../../support/renderApp";

const raise = buildAction(buildState(), RAISE_DRAFT, "19:40");

test.each([
  ["Send", { emergencies: [{ id: "lightning" }] }],
  ["Clear", { emergencies: [], clearedEmergencyIds: ["lightning"] }],
])(
  "a launch with a 20-minute-old queued emergency asks first, and %s resolves it",
  async (label, expectedState) => {
    const { user, server } = await renderApp({
      snapshot: buildSnapshot(),
      arrange: ({ adapters }) =>
        adapters.storage.write(
          "queue",
          JSON.stringify({
            version: 1,
            value: { pendingActions: [raise], droppedNotices: [] },
          }),
        ),
    });
    expect(server.results.size).toBe(0);
    await pressTwice(user, label);
    expect(server.getState(SHOW_ID)).toMatchObject(expectedState);
  },
);
