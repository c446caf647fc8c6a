import { sampleClock } from "../../../src/core/time/sampleClock";
import {
  formatCountdown,
  getRemainingSeconds,
  getSetCountdown,
} from "../../../src/models/countdown";
import { createSetDraft } from "../../../src/models/setDrafts";
import type { TestDevice } from "../../support/createTestDevice";
import {
  advanceTime,
  createTestShow,
  getDrawnSet,
} from "../../support/createTestShow";

const skewClock = (offsetMs: number) => (device: TestDevice) => {
  device.adapters.clock.wallOffsetMs = offsetMs;
};

function readCountdown(device: TestDevice) {
  return formatCountdown(
    getRemainingSeconds(
      getSetCountdown(getDrawnSet(device)),
      device.services.clock.getNowMs(),
    ),
  );
}

test("a monitor 90 s ahead and a phone 40 s behind both read 29:50 ten seconds into 30:00", async () => {
  const show = createTestShow();
  const monitor = await show.openScreen({}, skewClock(90_000));
  const phone = await show.openOperator("Ana", skewClock(-40_000));
  await phone.services.sync.sendAction(
    createSetDraft(getDrawnSet(phone), "start"),
  );
  await advanceTime(10_000);
  expect([readCountdown(monitor), readCountdown(phone)]).toEqual([
    "29:50",
    "29:50",
  ]);
});

test("the offset survives a relaunch with no network", async () => {
  const monitor = await createTestShow().openScreen({}, skewClock(90_000));
  monitor.uplink.cut();
  await monitor.relaunch();
  expect(monitor.services.clock.getNowMs()).toBe(Date.now());
});

test("a wall-clock jump while offline does not move the server's time", async () => {
  const monitor = await createTestShow().openScreen();
  monitor.uplink.cut();
  monitor.adapters.clock.wallOffsetMs = 3_600_000;
  await advanceTime(2000);
  expect(monitor.services.clock.getNowMs()).toBe(Date.now());
});

test("the lowest-latency sample gives the offset", async () => {
  let timeMs = 0;
  const roundTripsMs = [400, 20, 300];
  const readRemoteTimeMs = async () => {
    const remoteTimeMs = timeMs + 10 + 5000;
    timeMs += roundTripsMs.shift()!;
    return remoteTimeMs;
  };
  const sample = await sampleClock(
    { getWallTimeMs: () => timeMs, getMonotonicTimeMs: () => timeMs },
    readRemoteTimeMs,
    3,
  );
  expect(sample.offsetMs).toBe(5000);
});

test("a long connection corrects the drift of the device's clock", async () => {
  const monitor = await createTestShow().openScreen();
  monitor.adapters.clock.wallOffsetMs = 400;
  await advanceTime(600_000);
  expect(monitor.services.clock.getNowMs()).toBe(Date.now());
});
