import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius } from "../../app/spacing";
import { displayTheme } from "../../app/theme";
import { useCueLabel } from "../../hooks/useCueLabel";
import { isBlackedOut } from "../../models/displayContent";
import type { DisplayContent } from "../../models/protocol";
import { getStageActivity } from "../../models/stageActivity";
import { CUE_ICONS } from "../cueIcons";
import { Icon } from "../Icon";
import { DisplayView } from "./DisplayView";

/** Drawn at this size and scaled, because platforms round very small type. */
const CANVAS_SIZE = { width: 800, height: 450 };

interface Props {
  content: DisplayContent;
  width: number;
}

/** A live 16:9 miniature of a screen. */
export function DisplayPreview({ content, width }: Props) {
  const { t } = useTranslation("display");
  const getCueLabel = useCueLabel();
  const scale = width / CANVAS_SIZE.width;

  function getSummary({ stage, cue, emergencies }: DisplayContent): string {
    if (!stage) return t("notAssigned.title");
    if (emergencies.length > 0)
      return t("emergency", { count: emergencies.length });
    if (cue) return getCueLabel(cue);
    const activity = getStageActivity(stage);
    return activity.set ? activity.set.artist : t(`${activity.kind}.title`);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t("previewLabel", { summary: getSummary(content) })}
      style={[styles.frame, { width, height: CANVAS_SIZE.height * scale }]}
    >
      <View aria-hidden style={[styles.canvas, { transform: [{ scale }] }]}>
        <DisplayView content={content} {...CANVAS_SIZE} />
      </View>
      {/* Without a mark, a blackout looks like a preview that failed to load. */}
      {isBlackedOut(content) && (
        <Icon
          name={CUE_ICONS.blackout}
          color={displayTheme.colors.onSurfaceVariant}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    borderRadius: radius.chip,
    justifyContent: "center",
    overflow: "hidden",
  },
  canvas: { ...CANVAS_SIZE, pointerEvents: "none", position: "absolute" },
});
