import type { TFunction } from "i18next";

import type { Action } from "../../../models/Action";

/** Names an action in the operator's words, such as "Pause The Paper Lanterns". */
export function describeAction(
  t: TFunction<["sync", "cues"]>,
  action: Action,
): string {
  switch (action.name) {
    case "set.command":
      return t(`setCommand.${action.payload.command}`, {
        artist: action.subject.artist,
        minutes: (action.payload.seconds ?? 0) / 60,
      });
    case "order.command":
      return t("action.order", { count: action.payload.sets.length });
    case "cue.send": {
      const { kind, text } = action.payload;
      return t("action.cue", {
        cue: kind === "custom" ? text : t(`cues:kind.${kind}`),
      });
    }
    case "emergency.raise":
      return t("action.raise", { text: action.payload.text });
    case "emergency.clear":
      return t("action.clear");
    case "help.request":
      return t("action.help", {
        screenName: action.actor.name,
        reason: action.payload.reason,
      });
    case "help.update":
      return t(
        action.payload.state === "resolved"
          ? "action.resolve"
          : "action.acknowledge",
      );
  }
}
