import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { useCueLabel } from "../hooks/useCueLabel";
import { getStageCue } from "../models/displayContent";
import type { Stage } from "../models/protocol";
import { AppText } from "./AppText";
import { CUE_ICONS } from "./cueIcons";
import { Icon } from "./Icon";
import { CueReceiptLine } from "./ReceiptLine";

interface Props {
  stage: Stage;
}

/** The text cue or blackout in force on `stage`, with its receipt. */
export function ActiveCueStrip({ stage }: Props) {
  const { colors } = useAppTheme();
  const getCueLabel = useCueLabel();
  const cue = getStageCue(stage);
  if (!cue) return null;
  return (
    <View style={[styles.strip, { backgroundColor: colors.surfaceVariant }]}>
      <View style={styles.cue}>
        <Icon name={CUE_ICONS[cue.kind]} size={18} />
        <AppText variant="titleSmall" style={styles.label}>
          {getCueLabel(cue)}
        </AppText>
      </View>
      <CueReceiptLine cue={cue} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: "center",
    borderRadius: radius.field,
    columnGap: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    rowGap: spacing.xs,
  },
  cue: {
    alignItems: "center",
    flexDirection: "row",
    flexShrink: 1,
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
