import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { timeTextStyle } from "../../../app/typography";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { layoutStyles } from "../../../components/layoutStyles";
import { SetStateChip } from "../../../components/SetStateChip";
import { StateChip } from "../../../components/StateChip";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { parseInstant, SECOND_MS } from "../../../models/instant";
import type { ReportSet } from "../../../models/protocol";
import { formatDuration, TOLERANCE_SECONDS } from "../reportFigures";

interface Props {
  set: ReportSet;
  timeZone: string;
}

function ResultChip({ set }: Pick<Props, "set">) {
  const { t } = useTranslation("report");
  if (set.state !== "done") {
    return <SetStateChip state={set.state} />;
  }
  if (set.overrunSeconds === null) {
    return (
      <StateChip label={t("set.skipped")} icon="debug-step-over" tone="muted" />
    );
  }
  if (Math.abs(set.overrunSeconds) < TOLERANCE_SECONDS) {
    return <StateChip label={t("set.onTime")} icon="check" tone="running" />;
  }
  const duration = formatDuration(set.overrunSeconds);
  return set.overrunSeconds > 0 ? (
    <StateChip
      label={t("set.over", { duration })}
      icon="timer-alert-outline"
      tone="overrun"
    />
  ) : (
    <StateChip label={t("set.short", { duration })} icon="check" tone="muted" />
  );
}

export function ReportSetRow({ set, timeZone }: Props) {
  const { t } = useTranslation("report");
  const formatTime = useTimeFormatter(timeZone);
  const plannedStartMs = parseInstant(set.plannedStart);
  const delaySeconds = set.startedAt
    ? (parseInstant(set.startedAt) - plannedStartMs) / SECOND_MS
    : 0;
  const remarks = (
    [
      [delaySeconds > 0 ? "late" : "early", delaySeconds],
      ["extended", set.extendedSeconds],
      ["paused", set.pausedTotalSeconds],
    ] as const
  )
    .filter(([, seconds]) => Math.abs(seconds) >= TOLERANCE_SECONDS)
    .map(([key, seconds]) =>
      t(`set.${key}`, { duration: formatDuration(seconds) }),
    );

  function renderSlot(
    label: string,
    start: string,
    end: string | number | null,
  ) {
    return (
      <View style={styles.slot}>
        <AppText variant="bodySmall" tone="muted">
          {label}
        </AppText>
        <AppText variant="titleMedium" style={timeTextStyle}>
          {end === null
            ? t("set.openSlot", { start: formatTime(start) })
            : t("set.slot", { start: formatTime(start), end: formatTime(end) })}
        </AppText>
      </View>
    );
  }

  return (
    <Card accessible role="listitem" style={styles.card}>
      <View style={layoutStyles.row}>
        <AppText variant="titleMedium" style={layoutStyles.fill}>
          {set.artist}
        </AppText>
        <ResultChip set={set} />
      </View>
      <View style={styles.slots}>
        {renderSlot(
          t("timeline.plan"),
          set.plannedStart,
          plannedStartMs + set.plannedDurationSeconds * SECOND_MS,
        )}
        {set.startedAt !== null &&
          renderSlot(t("timeline.actual"), set.startedAt, set.endedAt)}
      </View>
      {remarks.length > 0 && (
        <AppText tone="muted">{remarks.join(" · ")}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
  },
  slots: { columnGap: spacing.base, flexDirection: "row", flexWrap: "wrap" },
  slot: { minWidth: 112 },
});
