import { getDisplayContent } from "../../src/models/displayContent";
import type {
  DisplayContent,
  PairedScreen,
  ScreenRole,
  Stage,
  StageSet,
} from "../../src/models/protocol";
import {
  buildScreen,
  buildSet,
  buildStage,
  buildState,
  getInstant,
} from "./builders";

/** A 30-minute set that has been running since 20:00. */
export function buildRunningSet(overrides: Partial<StageSet> = {}): StageSet {
  return buildSet({
    state: "running",
    startedAt: getInstant("20:00"),
    ...overrides,
  });
}

export function buildLiveStage(overrides: Partial<Stage> = {}): Stage {
  return buildStage({ sets: [buildRunningSet()], ...overrides });
}

export function buildContent(
  stage: Stage,
  overrides: Partial<DisplayContent> = {},
): DisplayContent {
  const role: ScreenRole = overrides.role ?? "monitor";
  const state = buildState({ stages: [stage] });
  return {
    ...getDisplayContent(state, { id: "", role, stageId: stage.id }),
    ...overrides,
  };
}

/** A screen of `stage` that has reported `content`. */
export function buildReportingScreen(
  stage: Stage,
  content: Partial<DisplayContent> = {},
  overrides: Partial<PairedScreen> = {},
): PairedScreen {
  return buildScreen({
    stageId: stage.id,
    report: {
      content: buildContent(stage, content),
      flashId: null,
      localAddress: null,
    },
    ...overrides,
  });
}
