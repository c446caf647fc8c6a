import type { DeviceClock } from "../adapters/DeviceAdapters";

export interface ClockSample {
  offsetMs: number;
  roundTripMs: number;
  remoteTimeMs: number;
}

/** Assumes that the remote clock was read halfway through the round trip that just ended. */
export function createClockSample(
  deviceClock: DeviceClock,
  sentAtMonotonicMs: number,
  remoteTimeMs: number,
): ClockSample {
  const roundTripMs = deviceClock.getMonotonicTimeMs() - sentAtMonotonicMs;
  const offsetMs = Math.round(
    remoteTimeMs + roundTripMs / 2 - deviceClock.getWallTimeMs(),
  );
  return { offsetMs, roundTripMs, remoteTimeMs };
}

/** Returns the lowest-latency of `sampleCount` consecutive samples. */
export async function sampleClock(
  deviceClock: DeviceClock,
  readRemoteTimeMs: () => Promise<number>,
  sampleCount: number,
): Promise<ClockSample> {
  const samples: ClockSample[] = [];
  while (samples.length < sampleCount) {
    const sentAtMonotonicMs = deviceClock.getMonotonicTimeMs();
    samples.push(
      createClockSample(
        deviceClock,
        sentAtMonotonicMs,
        await readRemoteTimeMs(),
      ),
    );
  }
  return samples.reduce((best, sample) =>
    sample.roundTripMs < best.roundTripMs ? sample : best,
  );
}
