import { SHOW_ID } from "./builders";

const target = { showId: SHOW_ID, emergencyId: "lightning" } as const;

export const RAISE_DRAFT = {
  name: "emergency.raise",
  payload: { ...target, stageId: null, text: "Stop" },
} as const;

export const CLEAR_DRAFT = {
  name: "emergency.clear",
  payload: target,
} as const;
