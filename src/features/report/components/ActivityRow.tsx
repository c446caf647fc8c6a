import { tz } from "@date-fns/tz";
import { format } from "date-fns";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { timeTextStyle } from "../../../app/typography";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { SectionLabel } from "../../../components/SectionLabel";
import { getToneColors } from "../../../components/tone";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { parseInstant } from "../../../models/instant";
import type { ActivityEntry } from "../../../models/protocol";
import { describeActivity } from "../activityKinds";

interface Props {
  entry: ActivityEntry;
  /** The entry above. A date heading separates entries of different dates. */
  newerEntry: ActivityEntry | undefined;
  timeZone: string;
}

function formatDate({ issuedAt }: ActivityEntry, timeZone: string): string {
  return format(parseInstant(issuedAt), "EEEE d MMMM", { in: tz(timeZone) });
}

export function ActivityRow({ entry, newerEntry, timeZone }: Props) {
  const { t } = useTranslation("report");
  const { colors } = useAppTheme();
  const formatTime = useTimeFormatter(timeZone);
  const { title, icon, tone } = describeActivity(entry);
  const { foreground, container } = getToneColors(colors, tone);
  const date = formatDate(entry, timeZone);
  const stageName =
    entry.stageName ??
    (entry.kind.startsWith("emergency.") ? t("activity.allStages") : null);
  return (
    <View>
      {(!newerEntry || formatDate(newerEntry, timeZone) !== date) && (
        <SectionLabel role="heading" style={styles.date}>
          {date}
        </SectionLabel>
      )}
      <View accessible role="listitem" style={styles.row}>
        <AppText variant="titleMedium" style={[timeTextStyle, styles.time]}>
          {formatTime(entry.issuedAt)}
        </AppText>
        <View style={styles.rail}>
          <View style={[styles.marker, { backgroundColor: container }]}>
            <Icon name={icon} size={18} color={foreground} />
          </View>
          <View style={[styles.line, { backgroundColor: colors.track }]} />
        </View>
        <View style={styles.text}>
          <AppText variant="titleMedium">{title}</AppText>
          {entry.text ? (
            <AppText>{t("activity.quoted", { text: entry.text })}</AppText>
          ) : null}
          <AppText tone="muted">
            {stageName ? `${entry.actorName} · ${stageName}` : entry.actorName}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  date: { paddingBottom: spacing.md, paddingTop: spacing.sm },
  row: { flexDirection: "row", gap: spacing.md },
  time: { minWidth: 44, paddingTop: spacing.xs },
  rail: { alignItems: "center" },
  marker: {
    alignItems: "center",
    borderRadius: radius.full,
    height: spacing.xl,
    justifyContent: "center",
    width: spacing.xl,
  },
  line: { flex: 1, marginVertical: spacing.xs, width: spacing.xxs },
  text: { flex: 1, paddingBottom: spacing.base, paddingTop: spacing.xs },
});
