import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { DisplayPreview } from "../../../components/DisplayView/DisplayPreview";
import { CueReceiptLine } from "../../../components/ReceiptLine";
import { StatusLine } from "../../../components/StatusLine";
import { connectionAtom } from "../../../core/state/connection";
import { pendingActionsAtom } from "../../../core/state/queue";
import { pairedScreensAtom } from "../../../core/state/screens";
import { drawnStateAtom } from "../../../core/state/show";
import { useClockValue } from "../../../hooks/useClockValue";
import { getDisplayContent, getStageCue } from "../../../models/displayContent";
import { parseInstant } from "../../../models/instant";
import type { Cue, Stage } from "../../../models/protocol";
import { getStageMonitors, isScreenReachable } from "../../../models/receipts";

/** How long the receipt of a Flash or a Clear stays, since neither remains in force. */
const RECEIPT_DURATION_MS = 8000;
const MAX_PREVIEW_WIDTH = 192;

interface Props {
  stage: Stage;
  /** The latest stage-wide cue of any kind. */
  latestCue: Cue | undefined;
}

export function CueSheetHeader({ stage, latestCue }: Props) {
  const { t } = useTranslation("cues");
  const { width, height } = useWindowDimensions();
  const state = useAtomValue(drawnStateAtom);
  const isOnline = useAtomValue(connectionAtom) === "online";
  const monitors = getStageMonitors(useAtomValue(pairedScreensAtom), stage.id);
  const reachableMonitors = monitors.filter((monitor) =>
    isScreenReachable(monitor, isOnline),
  );
  const reportedContent = reachableMonitors[0]?.report?.content;
  const isLatestPending = useAtomValue(pendingActionsAtom).some(
    ({ payload }) => payload.actionId === latestCue?.id,
  );
  const isLatestRecent = useClockValue(
    (nowMs) =>
      (latestCue?.kind === "flash" || latestCue?.kind === "clear") &&
      nowMs - parseInstant(latestCue.issuedAt) < RECEIPT_DURATION_MS,
  );
  const receiptCue =
    isLatestPending || isLatestRecent ? latestCue : getStageCue(stage);
  const isEveryMonitorOnline =
    monitors.length > 0 && reachableMonitors.length === monitors.length;

  return (
    <View style={styles.header}>
      {/* With no report to draw, the expected picture is dimmed. */}
      <View style={!reportedContent && styles.unconfirmed}>
        <DisplayPreview
          content={
            reportedContent ??
            getDisplayContent(state, {
              id: "",
              role: "monitor",
              stageId: stage.id,
            })
          }
          width={Math.min(Math.min(width, height) * 0.38, MAX_PREVIEW_WIDTH)}
        />
      </View>
      <View style={styles.titles}>
        <AppText role="heading" variant="titleLarge" numberOfLines={1}>
          {stage.name}
        </AppText>
        {receiptCue ? (
          <CueReceiptLine cue={receiptCue} />
        ) : (
          <StatusLine
            icon={isEveryMonitorOnline ? "monitor" : "monitor-off"}
            tone={isEveryMonitorOnline ? "muted" : "warning"}
            text={
              monitors.length === 0
                ? t("receipt.none.monitors")
                : t("monitorsOnline", {
                    onlineCount: reachableMonitors.length,
                    count: monitors.length,
                  })
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  unconfirmed: { opacity: 0.5 },
  titles: { flex: 1 },
});
