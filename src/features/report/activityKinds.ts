import type { IconName } from "../../components/Icon";
import type { Tone } from "../../components/tone";
import { i18n } from "../../core/i18n";
import type messages from "../../core/i18n/locales/en/report.json";
import type { ActivityEntry } from "../../models/protocol";

type MessageKey =
  | Exclude<keyof typeof messages.activity.kinds, `${string}_${string}`>
  | "reorder"
  | "import";

type Presentation = [MessageKey, IconName, Tone?];

const PRESENTATIONS: Record<string, Presentation> = {
  "set.command:create": ["create", "plus"],
  "set.command:edit": ["edit", "pencil"],
  "set.command:delete": ["delete", "trash-can-outline"],
  "set.command:start": ["start", "play", "running"],
  "set.command:pause": ["pause", "pause", "warning"],
  "set.command:resume": ["resume", "play", "running"],
  "set.command:extend": ["extend", "timer-plus-outline"],
  "set.command:changeover": ["changeover", "skip-next", "running"],
  "set.command:end": ["end", "stop"],
  "set.command:skip": ["skip", "debug-step-over"],
  "set.command:reset": ["reset", "restore"],
  "set.command:undo": ["undo", "undo"],
  "order.command": ["reorder", "swap-vertical"],
  "import.apply": ["import", "file-table-outline"],
  "cue.send:wrap_up": ["wrapUp", "message-text", "primary"],
  "cue.send:final_song": ["finalSong", "music-note", "primary"],
  "cue.send:custom": ["customCue", "message-text", "primary"],
  "cue.send:flash": ["flash", "flash", "primary"],
  "cue.send:blackout": ["blackout", "monitor-off", "primary"],
  "cue.send:clear": ["clearCue", "close", "primary"],
  "emergency.raise": ["raiseEmergency", "alert-octagon", "overrun"],
  "emergency.clear": ["clearEmergency", "check"],
  "help.request": ["requestHelp", "hand-back-left", "warning"],
  "help.update:acknowledged": ["acknowledgeHelp", "run"],
  "help.update:resolved": ["resolveHelp", "check"],
};

/** A newer server may log a kind that this version does not know. */
const UNKNOWN_PRESENTATION: Presentation = ["other", "circle-small"];

export function describeActivity(entry: ActivityEntry) {
  const [artist, nextArtist] = entry.artists;
  const isLastChangeover =
    entry.kind === "set.command:changeover" && nextArtist === undefined;
  const [key, icon, tone = "default"] =
    PRESENTATIONS[isLastChangeover ? "set.command:end" : entry.kind] ??
    UNKNOWN_PRESENTATION;
  const title = i18n.t(`report:activity.kinds.${key}`, {
    artist,
    nextArtist,
    count: entry.setCount,
    minutes: Math.round((entry.seconds ?? 0) / 60),
  });
  return { title, icon, tone };
}
