import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../app/theme";
import type { StageActivity } from "../../models/stageActivity";
import { DisplayMessage } from "./DisplayMessage";
import { FittedCountdown } from "./FittedCountdown";
import { FittedText } from "./FittedText";
import type { Size } from "./fitText";
import { useHasReachedZero } from "./useHasReachedZero";

interface Props extends Size {
  activity: StageActivity;
}

/** The main area of a monitor: the digits, or the words that replace them. */
export function ActivityCountdown({ activity, width, height }: Props) {
  const { t } = useTranslation("display");
  const { colors } = useAppTheme();
  const isWaiting = activity.kind === "waiting";
  const isReady = useHasReachedZero(isWaiting ? activity.countdown : null);
  if (activity.set === null) {
    return (
      <DisplayMessage
        title={t(`${activity.kind}.title`)}
        message={t(`${activity.kind}.message`)}
        width={width}
        height={height}
      />
    );
  }
  if (isReady) {
    return (
      <FittedText
        isCentered
        text={t("ready")}
        width={width}
        height={height}
        maxFontSize={height * 0.72}
        color={colors.primary}
      />
    );
  }
  const isPaused = activity.set.state === "paused";
  return (
    <View style={[styles.box, { height }]}>
      <FittedCountdown
        countdown={activity.countdown}
        label={isWaiting ? t("onStageIn") : isPaused ? t("paused") : undefined}
        tone={isWaiting ? "primary" : isPaused ? "muted" : undefined}
        width={width}
        height={height * 0.76}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
});
