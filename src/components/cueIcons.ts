import type { CueKind } from "../models/protocol";
import type { IconName } from "./Icon";

export const CUE_ICONS = {
  wrap_up: "timer-sand",
  final_song: "music-note",
  custom: "message-text-outline",
  flash: "flash",
  blackout: "monitor-off",
  clear: "close",
} as const satisfies Record<CueKind, IconName>;
