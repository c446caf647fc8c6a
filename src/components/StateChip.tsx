import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { getToneColors, type Tone } from "./tone";

interface Props {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function StateChip({ label, icon, tone }: Props) {
  const { foreground, container } = getToneColors(useAppTheme().colors, tone);
  return (
    <View style={styles.row}>
      <View style={[styles.chip, { backgroundColor: container }]}>
        <Icon name={icon} size={14} color={foreground} />
        <AppText variant="labelMedium" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chip at its content's width inside a stretching column.
  row: { flexDirection: "row" },
  chip: {
    alignItems: "center",
    borderRadius: radius.chip,
    flexDirection: "row",
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
