import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../app/theme";
import { useClockValue } from "../../hooks/useClockValue";
import { getCountdownPhase } from "../../models/countdown";
import type { DisplayStage } from "../../models/protocol";
import { getStageActivity } from "../../models/stageActivity";
import { type DisplayLayout, getFooterFontSize } from "./displayLayout";
import { FittedText } from "./FittedText";

interface Props {
  /** Null leaves the caption out. */
  stage: DisplayStage | null;
  layout: DisplayLayout;
  controls: ReactNode;
}

export function DisplayFooter({ stage, layout, controls }: Props) {
  return (
    <View style={[styles.footer, { height: layout.footerHeight }]}>
      {stage && <StageCaption stage={stage} layout={layout} />}
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

function StageCaption({
  stage,
  layout,
}: {
  stage: DisplayStage;
  layout: DisplayLayout;
}) {
  const { t } = useTranslation("display");
  const { colors } = useAppTheme();
  const activity = getStageActivity(stage);
  const detail = useClockValue(
    (nowMs) => {
      if (activity.kind === "waiting") {
        const count = Math.round(activity.set.durationSeconds / 60);
        return t("setLength", { count });
      }
      const phase =
        activity.countdown && getCountdownPhase(activity.countdown, nowMs);
      return phase && phase !== "normal" ? t(`phase.${phase}`) : null;
    },
    { phaseMs: activity.countdown?.endsAtMs },
  );
  return (
    <FittedText
      text={detail ? `${stage.name} · ${detail}` : stage.name}
      weight="medium"
      width={layout.body.width * 0.42}
      height={layout.footerHeight * 0.8}
      maxFontSize={getFooterFontSize(layout)}
      color={colors.onSurfaceVariant}
    />
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", flexDirection: "row" },
  controls: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    justifyContent: "flex-end",
  },
});
