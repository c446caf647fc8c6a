import {
  FREE_TIMER_ID,
  getExpectedLockScreen,
  type LockScreenInput,
} from "../../../src/features/lockScreen/expectedLockScreen";
import {
  createLocalTimer,
  pauseLocalTimer,
  startLocalTimer,
} from "../../../src/models/LocalTimer";
import type { StageSet } from "../../../src/models/protocol";
import {
  buildSet,
  buildStage,
  getInstant,
  getTimeMs,
} from "../../support/builders";

const NOW_MS = getTimeMs("20:10");

const runningSet = buildSet({
  state: "running",
  startedAt: getInstant("20:00"),
});
const nextSet = buildSet({
  artist: "Mirela & the Tides",
  plannedStart: getInstant("20:50"),
});
const runningTimer = startLocalTimer(createLocalTimer(300), NOW_MS);

function getExpected(
  sets: StageSet[] | null,
  overrides: Partial<LockScreenInput> = {},
) {
  return getExpectedLockScreen({
    pinned: sets && {
      stage: buildStage({ id: "main", sets }),
      timeZone: "Europe/London",
    },
    localTimer: null,
    deviceNowMs: NOW_MS,
    serverNowMs: NOW_MS,
    deviceTimeZone: "Asia/Kolkata",
    uses24HourClock: true,
    ...overrides,
  });
}

describe("a pinned stage", () => {
  test("shows its live set and next act, in the show's time zone", () => {
    expect(getExpected([runningSet, nextSet]).countdown).toEqual({
      setId: runningSet.id,
      endsAt: getTimeMs("20:30"),
      content: {
        heading: "Main Stage",
        title: "The Paper Lanterns",
        url: "setcall://run/main",
        startsAt: getTimeMs("20:00"),
        pause: null,
        caption: "Ends 20:30",
        overrunCaption: "Overrun since 20:30",
        nextCaption: "Next: Mirela & the Tides · 20:50",
        updatedCaption: "Updated 20:10",
        remainingLabel: "Time left",
        overrunLabel: "Over time",
      },
    });
  });

  test("ends by the device's clock but is captioned by the server's", () => {
    const deviceNowMs = NOW_MS + 90_000;
    expect(getExpected([runningSet], { deviceNowMs }).countdown).toMatchObject({
      endsAt: getTimeMs("20:31:30"),
      content: { caption: "Ends 20:30" },
    });
  });

  test("follows a 12-hour device", () => {
    const { countdown } = getExpected([runningSet], { uses24HourClock: false });
    expect(countdown?.content.caption).toBe("Ends 8:30\u00a0PM");
  });

  test("gives the next act's expected start, not its planned one", () => {
    const extendedSet = { ...runningSet, extendedSeconds: 720 };
    expect(
      getExpected([extendedSet, nextSet]).countdown?.content.nextCaption,
    ).toBe("Next: Mirela & the Tides · 20:57");
  });

  test.each([
    ["20:07:30", { digits: "22:30", remainingFraction: 0.75 }],
    ["20:31:12", { digits: "\u22121:12", remainingFraction: 0 }],
  ])("freezes a set that was paused at %s", (pausedAt, expectedPause) => {
    const pausedSet = buildSet({
      ...runningSet,
      state: "paused",
      pausedAt: getInstant(pausedAt),
    });
    const serverNowMs = getTimeMs("21:00");
    expect(
      getExpected([pausedSet], { serverNowMs }).countdown?.content,
    ).toMatchObject({ caption: "Paused", pause: expectedPause });
  });

  test("has a service but no countdown between sets", () => {
    expect(getExpected([nextSet])).toEqual({
      countdown: null,
      isServiceRunning: true,
    });
  });

  test("keeps its service after its last set, for help requests", () => {
    expect(getExpected([buildSet({ state: "done" })]).isServiceRunning).toBe(
      true,
    );
  });

  test("fits ActivityKit's 4 KB with the longest names", () => {
    const name = "🎸".repeat(120);
    const sets = [runningSet, nextSet].map((set) => ({ ...set, artist: name }));
    const pinned = { stage: buildStage({ name, sets }), timeZone: "UTC" };
    const json = JSON.stringify(getExpected(null, { pinned }).countdown);
    expect(Buffer.byteLength(json)).toBeLessThan(4096);
  });
});

describe("the free timer", () => {
  test("runs on the device's clock and time zone", () => {
    const { countdown } = getExpected(null, {
      localTimer: runningTimer,
      serverNowMs: NOW_MS + 90_000,
    });
    expect(countdown).toMatchObject({
      endsAt: NOW_MS + 300_000,
      content: {
        title: "Free timer",
        caption: "Ends 00:45",
        url: "setcall://timer",
      },
    });
  });

  test("freezes as H:MM:SS", () => {
    const localTimer = pauseLocalTimer(runningTimer, NOW_MS + 30_000);
    const { countdown } = getExpected(null, { localTimer });
    expect(countdown?.content.pause?.digits).toBe("0:04:30");
  });

  test("shows nothing before it starts", () => {
    const localTimer = createLocalTimer(300);
    expect(getExpected(null, { localTimer }).countdown).toBeNull();
  });

  test("yields to the pinned stage's live set", () => {
    const { countdown } = getExpected([runningSet], {
      localTimer: runningTimer,
    });
    expect(countdown?.setId).toBe(runningSet.id);
  });

  test("shows while the pinned stage is between sets", () => {
    const { countdown } = getExpected([nextSet], { localTimer: runningTimer });
    expect(countdown?.setId).toBe(FREE_TIMER_ID);
  });
});
