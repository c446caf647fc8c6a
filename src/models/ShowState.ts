import type { Cue, Emergency, HelpRequest, Show, Stage } from "./protocol";

export interface ShowState {
  /** The open show. A screen holds only its own stage of it. */
  show: Show | null;
  stages: Stage[];
  /** The active emergencies, oldest first. A member holds those of every show. */
  emergencies: Emergency[];
  clearedEmergencyIds: string[];
  helpRequests: HelpRequest[];
  /** The latest flashes. The server and the device's storage keep none. */
  flashes: Cue[];
}

export const EMPTY_SHOW_STATE: ShowState = {
  show: null,
  stages: [],
  emergencies: [],
  clearedEmergencyIds: [],
  helpRequests: [],
  flashes: [],
};

export function findStage(
  state: ShowState,
  stageId: string | null,
): Stage | undefined {
  return state.stages.find(({ id }) => id === stageId);
}

export function replaceStage(state: ShowState, stage: Stage): ShowState {
  return {
    ...state,
    stages: state.stages.map((other) =>
      other.id === stage.id ? stage : other,
    ),
  };
}
