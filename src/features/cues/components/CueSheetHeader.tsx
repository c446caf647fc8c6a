import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { DisplayPreview } from "../../../components/DisplayView/DisplayPreview";
import { CueReceiptLine } from "../../../components/ReceiptLine";
import { StatusLine } from "../../../components/StatusLine";
import { connectionAtom } from "../../../core/state/connection";
import { pairedScreensAtom } from "../../../core/state/screens";
import { drawnStateAtom } from "../../../core/state/show";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { useIsShortWindow } from "../../../hooks/useIsShortWindow";
import { useReceiptCue } from "../../../hooks/useReceipt";
import { getDisplayContent, getStageCue } from "../../../models/displayContent";
import type { Cue, Stage } from "../../../models/protocol";
import { getStageMonitors, isScreenReachable } from "../../../models/receipts";

/** The width of the receipt, the Close button and the paddings. */
const RESERVED_WIDTH = 232;
const SHORT_WINDOW_PREVIEW_WIDTH = 120;
const LARGE_TEXT_PREVIEW_WIDTH = 72;
const MAX_PREVIEW_WIDTH = 192;
/** Holds the title and the longest receipt, so that a receipt moves no control. */
const TEXT_HEIGHT = 88;

interface Props {
  stage: Stage;
  /** The latest stage-wide cue of any kind. */
  latestCue: Cue | null;
}

export function CueSheetHeader({ stage, latestCue }: Props) {
  const { t } = useTranslation("cues");
  const { width, fontScale } = useWindowDimensions();
  const state = useAtomValue(drawnStateAtom);
  const isOnline = useAtomValue(connectionAtom) === "online";
  const monitors = getStageMonitors(useAtomValue(pairedScreensAtom), stage.id);
  const reachableMonitors = monitors.filter((monitor) =>
    isScreenReachable(monitor, isOnline),
  );
  const previewMonitor = reachableMonitors[0] ?? monitors[0];
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const previewWidth = Math.min(
    width - RESERVED_WIDTH,
    isShortWindow ? SHORT_WINDOW_PREVIEW_WIDTH : MAX_PREVIEW_WIDTH,
    isLargeText ? LARGE_TEXT_PREVIEW_WIDTH : Infinity,
  );
  const receiptCue = useReceiptCue(latestCue, getStageCue(stage));
  const isEveryMonitorOnline =
    monitors.length > 0 && reachableMonitors.length === monitors.length;

  return (
    <View
      style={[
        styles.header,
        !isShortWindow && { minHeight: TEXT_HEIGHT * fontScale },
      ]}
    >
      {/* Dimmed unless it is a reachable monitor's own report. */}
      <View style={!reachableMonitors[0]?.report && styles.unconfirmed}>
        <DisplayPreview
          content={
            previewMonitor?.report?.content ??
            getDisplayContent(state, {
              id: "",
              role: "monitor",
              stageId: stage.id,
            })
          }
          width={previewWidth}
        />
      </View>
      <View style={styles.titles}>
        <AppText role="heading" variant="titleLarge" numberOfLines={1}>
          {stage.name}
        </AppText>
        {receiptCue ? (
          <CueReceiptLine
            cue={receiptCue}
            numberOfLines={isShortWindow ? 2 : 3}
          />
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
