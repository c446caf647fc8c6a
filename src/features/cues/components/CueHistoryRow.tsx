import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { CUE_ICONS } from "../../../components/cueIcons";
import { Icon } from "../../../components/Icon";
import { StateChip } from "../../../components/StateChip";
import { pendingActionsAtom } from "../../../core/state/queue";
import { knownScreensAtom } from "../../../core/state/screens";
import { useCueLabel } from "../../../hooks/useCueLabel";
import { useCueReceipt } from "../../../hooks/useReceipt";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import type { Cue } from "../../../models/protocol";

interface Props {
  cue: Cue;
  isInForce: boolean;
}

export function CueHistoryRow({ cue, isInForce }: Props) {
  const { t } = useTranslation("cues");
  const { colors } = useAppTheme();
  const formatTime = useTimeFormatter();
  const label = useCueLabel()(cue);
  const isPending = useAtomValue(pendingActionsAtom).some(
    ({ payload }) => payload.actionId === cue.id,
  );
  const screenName =
    useAtomValue(knownScreensAtom).find(({ id }) => id === cue.screenId)
      ?.name ?? t("history.oneScreen");
  return (
    <View role="listitem" style={styles.row}>
      <Icon
        name={CUE_ICONS[cue.kind]}
        size={20}
        color={colors.onSurfaceVariant}
      />
      <View style={styles.main}>
        <AppText variant="bodyLarge" style={styles.label}>
          {cue.screenId === null
            ? label
            : t("history.toScreen", { label, screenName })}
        </AppText>
        {(isInForce || isPending) && (
          <DeliveryChip cue={cue} isInForce={isInForce} isPending={isPending} />
        )}
      </View>
      <AppText tone="muted" numberOfLines={1} style={styles.sender}>
        {cue.sentByName}
      </AppText>
      <AppText tone="muted" style={styles.time}>
        · {formatTime(cue.issuedAt)}
      </AppText>
    </View>
  );
}

/** "Showing" needs a monitor's report: being the latest cue is not enough. */
function DeliveryChip({
  cue,
  isInForce,
  isPending,
}: Props & { isPending: boolean }) {
  const { t } = useTranslation("cues");
  const { status, shownCount } = useCueReceipt(cue);
  if (isInForce && shownCount > 0)
    return <StateChip label={t("history.showing")} icon="eye" tone="running" />;
  if (status === "sending") return null;
  return isPending ? (
    <StateChip label={t("history.queued")} icon="tray-full" tone="warning" />
  ) : (
    <StateChip label={t("history.notShowing")} icon="eye-off" tone="warning" />
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    paddingVertical: spacing.sm,
  },
  main: {
    alignItems: "center",
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1, maxWidth: "100%" },
  sender: { maxWidth: "25%" },
  time: { fontVariant: ["tabular-nums"], marginStart: spacing.xs },
});
