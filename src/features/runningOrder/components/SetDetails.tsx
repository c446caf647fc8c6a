import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { getPlannedEndMs } from "../../../models/schedule";
import { isLive } from "../../../models/stageSets";
import type { OrderRow } from "../services/orderRows";
import { RemainingTime } from "./RemainingTime";

const SEPARATOR = " · ";

type Props = Omit<OrderRow, "gapMinutes" | "savedPosition">;

export function SetDetails({ set, isLast, lateStartMs, previousStart }: Props) {
  const { t } = useTranslation("runningOrder");
  const formatTime = useTimeFormatter();
  if (set.state === "done") {
    return (
      <AppText tone="muted">
        {set.startedAt && set.endedAt
          ? t("row.played", {
              start: formatTime(set.startedAt),
              end: formatTime(set.endedAt),
            })
          : t("row.skipped")}
      </AppText>
    );
  }

  function renderSuffix() {
    if (isLive(set)) {
      return <RemainingTime set={set} />;
    }
    if (previousStart !== null) {
      return (
        <AppText tone="primary">
          {t("row.was", { time: formatTime(previousStart) })}
        </AppText>
      );
    }
    if (lateStartMs !== null) {
      return (
        <AppText tone="warning">
          {t("row.expected", { time: formatTime(lateStartMs) })}
        </AppText>
      );
    }
    return isLast && t("row.ends", { time: formatTime(getPlannedEndMs(set)) });
  }

  const suffix = renderSuffix();
  const count = Math.round((set.durationSeconds + set.extendedSeconds) / 60);
  return (
    <AppText tone="muted">
      {t("row.duration", { count })}
      {suffix && SEPARATOR}
      {suffix}
    </AppText>
  );
}
