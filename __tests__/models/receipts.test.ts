import type { PairedScreen } from "../../src/models/protocol";
import {
  getCueReceipt,
  getEmergencyReceipt,
  type ReceiptContext,
} from "../../src/models/receipts";
import { buildCue, buildEmergency, buildStage } from "../support/builders";
import {
  buildLiveStage,
  buildReportingScreen,
} from "../support/displayBuilders";

const stage = buildLiveStage();
const cue = buildCue({ stageId: stage.id });
const emergency = buildEmergency();
const showingScreen = buildReportingScreen(stage, { cue });
const idleScreen = buildReportingScreen(stage, {}, { name: "Wedge" });

function buildContext(
  screens: PairedScreen[],
  overrides: Partial<ReceiptContext> = {},
): ReceiptContext {
  return {
    screens,
    isOnline: true,
    isPending: false,
    isReportOverdue: true,
    ...overrides,
  };
}

describe("getCueReceipt", () => {
  it.each<[string, PairedScreen[], Partial<ReceiptContext>, string]>([
    ["every monitor has reported it", [showingScreen], {}, "complete"],
    [
      "the stage has only a board",
      [{ ...idleScreen, role: "board" }],
      {},
      "noScreens",
    ],
    [
      "only another stage has a monitor",
      [buildReportingScreen(buildStage())],
      {},
      "noScreens",
    ],
    [
      "a report is still expected",
      [showingScreen, idleScreen],
      { isReportOverdue: false },
      "sending",
    ],
    [
      "the server has not acknowledged it",
      [idleScreen],
      { isPending: true },
      "sending",
    ],
    [
      "it waits in the offline queue",
      [idleScreen],
      { isPending: true, isOnline: false },
      "queued",
    ],
    [
      "an offline monitor reported it earlier",
      [{ ...showingScreen, link: "offline" }],
      {},
      "partial",
    ],
    [
      "this device cannot hear the monitor",
      [showingScreen],
      { isOnline: false },
      "partial",
    ],
    [
      "the local link delivered a queued cue",
      [{ ...showingScreen, link: "local" }],
      { isPending: true, isOnline: false },
      "complete",
    ],
    [
      "an emergency covers it",
      [buildReportingScreen(stage, { cue, emergencies: [emergency] })],
      {},
      "hiddenByEmergency",
    ],
  ])("when %s", (_, screens, overrides, expectedStatus) => {
    expect(getCueReceipt(cue, buildContext(screens, overrides)).status).toBe(
      expectedStatus,
    );
  });

  it("names the monitor that has not shown it", () => {
    expect(
      getCueReceipt(cue, buildContext([showingScreen, idleScreen])),
    ).toEqual({
      status: "partial",
      targetCount: 2,
      shownCount: 1,
      missingScreens: [{ name: "Wedge", isReachable: true }],
    });
  });

  it("does not count an idle monitor toward a pending Clear", () => {
    const context = buildContext([idleScreen], { isPending: true });
    expect(getCueReceipt({ ...cue, kind: "clear" }, context).shownCount).toBe(
      0,
    );
  });

  it("counts a flash by the reported flashId", () => {
    const report = { ...idleScreen.report!, flashId: cue.id };
    const context = buildContext([{ ...idleScreen, report }, idleScreen]);
    expect(getCueReceipt({ ...cue, kind: "flash" }, context).shownCount).toBe(
      1,
    );
  });

  it("targets only the screen that the cue names", () => {
    const context = buildContext([showingScreen, idleScreen]);
    expect(
      getCueReceipt({ ...cue, screenId: idleScreen.id }, context).targetCount,
    ).toBe(1);
  });
});

describe("getEmergencyReceipt", () => {
  const board = buildReportingScreen(
    buildStage(),
    { emergencies: [emergency] },
    { role: "board" },
  );

  it("counts the monitors and boards of every stage", () => {
    expect(
      getEmergencyReceipt(emergency, buildContext([board, idleScreen])),
    ).toMatchObject({ targetCount: 2, shownCount: 1 });
  });

  it("leaves out the screens of other stages", () => {
    const stageEmergency = { ...emergency, stageId: board.stageId };
    expect(
      getEmergencyReceipt(stageEmergency, buildContext([board, idleScreen]))
        .status,
    ).toBe("complete");
  });

  it("leaves out the screens of other shows", () => {
    const context = buildContext([{ ...idleScreen, showId: "another show" }]);
    expect(getEmergencyReceipt(emergency, context).status).toBe("noScreens");
  });
});
