import { useTranslation } from "react-i18next";

import type { IconName } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import type { Action, ActionName } from "../../../models/Action";
import { describeAction } from "../services/describeAction";

const ACTION_ICONS: Record<ActionName, IconName> = {
  "set.command": "timer-outline",
  "order.command": "format-list-numbered",
  "cue.send": "message-text-outline",
  "emergency.raise": "alert-octagon",
  "emergency.clear": "alert-octagon-outline",
  "help.request": "hand-back-right-outline",
  "help.update": "hand-back-right-outline",
};

interface Props {
  action: Action;
}

export function ActionRow({ action }: Props) {
  const { t } = useTranslation(["sync", "cues"]);
  const formatTime = useTimeFormatter();
  const description = [
    action.subject.stageName,
    formatTime(action.payload.issuedAt),
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <ListRow
      icon={ACTION_ICONS[action.name]}
      title={describeAction(t, action)}
      description={description}
    />
  );
}
