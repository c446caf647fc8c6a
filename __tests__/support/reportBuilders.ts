import { randomUUID } from "node:crypto";

import type { ActivityEntry, ReportSet } from "../../src/models/protocol";
import { getInstant } from "./builders";

/** Planned for 19:00 to 19:45, and played to time. */
export function buildReportSet(overrides: Partial<ReportSet> = {}): ReportSet {
  return {
    setId: randomUUID(),
    artist: "Dune Radio",
    state: "done",
    plannedStart: getInstant("19:00"),
    plannedDurationSeconds: 2700,
    startedAt: getInstant("19:00"),
    endedAt: getInstant("19:45"),
    extendedSeconds: 0,
    pausedTotalSeconds: 0,
    overrunSeconds: 0,
    ...overrides,
  };
}

export function buildActivityEntry(
  overrides: Partial<ActivityEntry> = {},
): ActivityEntry {
  return {
    id: randomUUID(),
    issuedAt: getInstant("19:00"),
    actorName: "Ana",
    kind: "set.command:start",
    stageName: "Main Stage",
    artists: ["Dune Radio"],
    setCount: 1,
    text: null,
    seconds: null,
    ...overrides,
  };
}
