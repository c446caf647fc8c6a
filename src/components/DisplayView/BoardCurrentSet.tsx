import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../app/theme";
import { useTimeFormatter } from "../../hooks/useTimeFormatter";
import type { StageActivity } from "../../models/stageActivity";
import { CountdownProgress } from "../CountdownProgress";
import { getToneColors, type Tone } from "../tone";
import type { DisplayLayout } from "./displayLayout";
import { DisplayText } from "./DisplayText";
import { FittedCountdown } from "./FittedCountdown";
import { FittedText } from "./FittedText";
import { useHasReachedZero } from "./useHasReachedZero";

interface Props {
  activity: Extract<StageActivity, { kind: "live" | "waiting" }>;
  timeZone: string;
  layout: DisplayLayout;
  height: number;
}

/** The board's card for the live set, or for the next one between sets. */
export function BoardCurrentSet({ activity, timeZone, layout, height }: Props) {
  const { t } = useTranslation("display");
  const { colors } = useAppTheme();
  const formatTime = useTimeFormatter(timeZone);
  const { unit, body, isPortrait } = layout;
  const { set, countdown } = activity;
  const isWaiting = activity.kind === "waiting";
  const pausedTone = set.state === "paused" ? "muted" : undefined;
  const hasReachedZero = useHasReachedZero(countdown);
  const innerWidth = body.width - unit * 8;
  const digitsBox = {
    width: innerWidth * (isPortrait ? 1 : 0.32),
    height: unit * (isPortrait ? 13 : 10),
  };

  function getStatus(): [label: string, tone: Tone] {
    if (countdown.endsAtMs === null) return [t("board.paused"), "muted"];
    const time = formatTime(countdown.endsAtMs);
    if (!isWaiting) {
      return hasReachedZero
        ? [t("board.overrun"), "overrun"]
        : [t("board.onNow", { time }), "running"];
    }
    if (hasReachedZero) return [t("board.upNext"), "primary"];
    const plannedTime = formatTime(set.plannedStart);
    const key = time === plannedTime ? "board.upNextAt" : "board.upNextMoved";
    return [t(key, { time, plannedTime }), "primary"];
  }

  const [statusLabel, statusTone] = getStatus();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderRadius: unit * 4, height },
        { gap: unit * (isPortrait ? 3.5 : 1), paddingHorizontal: unit * 4 },
      ]}
    >
      <View style={isPortrait ? { gap: unit } : styles.row}>
        <View>
          <DisplayText
            isOverline
            fontSize={unit * 3.3}
            color={getToneColors(colors, statusTone).foreground}
          >
            {statusLabel}
          </DisplayText>
          <FittedText
            text={set.artist}
            width={isPortrait ? innerWidth : innerWidth * 0.66}
            height={unit * (isPortrait ? 12 : 10.5)}
            maxFontSize={unit * 8}
            color={colors.onSurface}
          />
        </View>
        {isWaiting && hasReachedZero ? (
          <DisplayText fontSize={digitsBox.height} color={colors.primary}>
            {t("ready")}
          </DisplayText>
        ) : (
          <FittedCountdown
            {...digitsBox}
            countdown={countdown}
            tone={isWaiting ? "primary" : pausedTone}
            textAlign={isPortrait ? "left" : "right"}
          />
        )}
      </View>
      {!isWaiting && (
        <CountdownProgress
          countdown={countdown}
          tone={pausedTone}
          height={unit * 1.3}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: "center" },
  row: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-between",
  },
});
