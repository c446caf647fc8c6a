import {
  droppedNoticesAtom,
  pendingActionsAtom,
} from "../../src/core/state/queue";
import { ownReportAtom, pairedScreensAtom } from "../../src/core/state/screens";
import { ownScreenAtom } from "../../src/core/state/session";
import {
  emergenciesAtom,
  helpRequestsAtom,
  stagesAtom,
} from "../../src/core/state/show";
import { getDisplayContent } from "../../src/models/displayContent";
import type { HelpRequest } from "../../src/models/protocol";
import { SHOW_ID } from "../support/builders";
import { advanceTime, getScreenContent } from "../support/createTestShow";
import type { Simulation } from "./createSimulation";

/** A wall-clock change of less than 500 ms waits for the next sample, and a run can have several. */
const MAX_CLOCK_ERROR_MS = 1000;
const SLOWEST_ROUND_TRIP_MS = 3000;
const LOCAL_DELIVERY_MS = 1000;

const getHelpStates = (requests: HelpRequest[]) =>
  Object.fromEntries(requests.map(({ id, state }) => [id, state]));

export function expectDevicesEqualServer({
  server,
  operators,
  screens,
}: Simulation): void {
  const serverState = server.getState(SHOW_ID);
  for (const operator of operators) {
    expect(operator.read(stagesAtom)).toEqual(serverState.stages);
    expect(new Set(operator.read(emergenciesAtom))).toEqual(
      new Set(serverState.emergencies),
    );
    expect(getHelpStates(operator.read(helpRequestsAtom))).toEqual(
      getHelpStates(serverState.helpRequests),
    );
  }
  for (const screen of screens) {
    const expectedContent = getDisplayContent(
      serverState,
      screen.read(ownScreenAtom)!,
    );
    const content = getScreenContent(screen);
    expect({ ...content, emergencies: new Set(content.emergencies) }).toEqual({
      ...expectedContent,
      emergencies: new Set(expectedContent.emergencies),
    });
    expect(getHelpStates(screen.read(helpRequestsAtom))).toEqual(
      getHelpStates(
        serverState.helpRequests.filter(
          ({ screenId }) => screenId === screen.host,
        ),
      ),
    );
  }
}

export function expectEachActionAppliedOrReported({
  server,
  devices,
  queuedActionIds,
}: Simulation): void {
  const droppedIds = devices
    .flatMap((device) => device.read(droppedNoticesAtom))
    .flatMap(({ actions }) => actions.map(({ payload }) => payload.actionId));
  const isApplied = (actionId: string) =>
    "events" in (server.results.get(actionId) ?? {});
  expect(devices.flatMap((device) => device.read(pendingActionsAtom))).toEqual(
    [],
  );
  expect(
    [...queuedActionIds].filter(
      (actionId) => isApplied(actionId) === droppedIds.includes(actionId),
    ),
  ).toEqual([]);
}

export function expectClocksEqualServer({ devices }: Simulation): void {
  const errorsMs = devices.map(({ services }) =>
    Math.abs(services.clock.getNowMs() - Date.now()),
  );
  expect(Math.max(...errorsMs)).toBeLessThan(MAX_CLOCK_ERROR_MS);
}

export function expectReportsEqualScreens({
  operators,
  screens,
}: Simulation): void {
  for (const operator of operators)
    expect(
      operator.read(pairedScreensAtom).map(({ report }) => report?.content),
    ).toEqual(screens.map((screen) => screen.read(ownReportAtom)?.content));
}

/** Cuts every uplink, then raises an emergency from each operator. */
export async function expectLocalLinksRecovered({
  devices,
  operators,
  screens,
}: Simulation): Promise<void> {
  devices.forEach(({ uplink }) => uplink.cut());
  // The screens' new statuses would otherwise be what triggers the delivery.
  await advanceTime(SLOWEST_ROUND_TRIP_MS);
  for (const { services, host } of operators)
    await services.sync.sendAction({
      name: "emergency.raise",
      payload: {
        showId: SHOW_ID,
        emergencyId: host,
        stageId: null,
        text: "Stop",
      },
    });
  await advanceTime(LOCAL_DELIVERY_MS);
  for (const screen of screens)
    expect(getScreenContent(screen).emergencies.map(({ id }) => id)).toEqual(
      expect.arrayContaining(operators.map(({ host }) => host)),
    );
}
