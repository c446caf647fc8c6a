import {
  getDisplayContent,
  trimDisplayContent,
} from "../../../models/displayContent";
import type { DisplayContent, PairedScreen } from "../../../models/protocol";
import { findStage, type ShowState } from "../../../models/ShowState";

/** Leaves out instants, which the server may move by a few milliseconds when it confirms an action. */
function summarizeSets({ stage }: DisplayContent): string {
  return JSON.stringify(
    stage?.sets.map(
      ({ id, version, state, durationSeconds, extendedSeconds }) => [
        id,
        version,
        state,
        durationSeconds,
        extendedSeconds,
      ],
    ),
  );
}

/** Whether a screen of the open show reports other sets than `state` gives it. */
export function doesReportDiffer(
  state: ShowState,
  screen: PairedScreen,
): boolean {
  if (screen.report === null || !findStage(state, screen.stageId)) return false;
  return (
    summarizeSets(screen.report.content) !==
    summarizeSets(trimDisplayContent(getDisplayContent(state, screen)))
  );
}
