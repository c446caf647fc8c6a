import {
  findPlayableFlash,
  getDisplayContent,
  getScreenCue,
} from "../../src/models/displayContent";
import type { Cue, StageSet } from "../../src/models/protocol";
import {
  buildCue,
  buildEmergency,
  buildSet,
  buildStage,
  buildState,
  getInstant,
  getTimeMs,
} from "../support/builders";

const STAGE_ID = "main";
const monitor = { id: "monitor", role: "monitor", stageId: STAGE_ID } as const;
const board = { id: "board", role: "board", stageId: STAGE_ID } as const;
const liveSet = buildSet({ state: "running", startedAt: getInstant("20:00") });
const finalSong = buildCue({
  kind: "final_song",
  setId: liveSet.id,
  issuedAt: getInstant("20:10"),
});

function getCueKind(
  sets: StageSet[],
  activeCue: Cue | null,
  screenCues: Cue[] = [],
  screen: typeof monitor | typeof board = monitor,
) {
  return getScreenCue(
    buildStage({ id: STAGE_ID, sets, activeCue, screenCues }),
    screen,
  )?.kind;
}

const buildOwnCue = (screenId: string, kind: Cue["kind"], localTime: string) =>
  buildCue({ screenId, kind, issuedAt: getInstant(localTime) });

test("a text cue shows while its set is live", () => {
  expect(getCueKind([liveSet], finalSong)).toBe("final_song");
});

test("a text cue ends with its set", () => {
  expect(
    getCueKind(
      [{ ...liveSet, state: "done", endedAt: getInstant("20:30") }],
      finalSong,
    ),
  ).toBeUndefined();
});

test("a text cue from a line check does not return when the set really starts", () => {
  expect(
    getCueKind([{ ...liveSet, startedAt: getInstant("21:00") }], finalSong),
  ).toBeUndefined();
});

test("a text cue sent between sets shows until the next one starts", () => {
  const cue = buildCue({ kind: "custom", issuedAt: getInstant("19:50") });
  expect([getCueKind([buildSet()], cue), getCueKind([liveSet], cue)]).toEqual([
    "custom",
    undefined,
  ]);
});

test("a blackout outlasts a changeover", () => {
  expect(
    getCueKind(
      [liveSet],
      buildCue({ kind: "blackout", issuedAt: getInstant("19:00") }),
    ),
  ).toBe("blackout");
});

test.each([
  ["20:05", "final_song"],
  ["20:15", "blackout"],
])(
  "a monitor blacked out at %s obeys the later cue, %s",
  (localTime, expectedKind) => {
    expect(
      getCueKind([liveSet], finalSong, [
        buildOwnCue(monitor.id, "blackout", localTime),
      ]),
    ).toBe(expectedKind);
  },
);

test("a monitor's own Clear hides its stage's earlier cue", () => {
  expect(
    getCueKind([liveSet], finalSong, [
      buildOwnCue(monitor.id, "clear", "20:15"),
    ]),
  ).toBeUndefined();
});

test("a board ignores its stage's cues", () => {
  expect(getCueKind([liveSet], finalSong, [], board)).toBeUndefined();
});

test("a board obeys its own blackout", () => {
  expect(
    getCueKind(
      [liveSet],
      finalSong,
      [buildOwnCue(board.id, "blackout", "20:05")],
      board,
    ),
  ).toBe("blackout");
});

test.each([
  ["20:10:05", true],
  ["20:10:05.001", false],
])(
  "at %s, a flash issued at 20:10 is playable: %s",
  (localTime, isPlayable) => {
    const flash = buildCue({
      kind: "flash",
      stageId: STAGE_ID,
      issuedAt: getInstant("20:10"),
    });
    expect(
      findPlayableFlash([flash], monitor, getTimeMs(localTime)) === flash,
    ).toBe(isPlayable);
  },
);

test("a screen shows the emergencies for its stage and for all stages only", () => {
  const emergencies = [null, STAGE_ID, "tent"].map((stageId) =>
    buildEmergency({ stageId }),
  );
  const state = buildState({
    stages: [buildStage({ id: STAGE_ID })],
    emergencies: [...emergencies, buildEmergency({ showId: "sunday" })],
  });
  expect(getDisplayContent(state, board).emergencies).toEqual(
    emergencies.slice(0, 2),
  );
});
