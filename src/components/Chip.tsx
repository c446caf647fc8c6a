import { StyleSheet, View } from "react-native";

import { radius, sizes, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { fontFamilies } from "../app/typography";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: Props) {
  const { colors } = useAppTheme();
  const color = isSelected ? colors.onPrimaryContainer : colors.onSurface;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? {
                backgroundColor: colors.primaryContainer,
                borderColor: colors.primaryContainer,
              }
            : { borderColor: colors.outlineVariant },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText
          variant="titleSmall"
          numberOfLines={1}
          style={[styles.label, { color }]}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: "center",
    maxWidth: 280,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  chip: {
    alignItems: "center",
    borderRadius: radius.chip,
    borderWidth: 1,
    flexDirection: "row",
    gap: spacing.xs,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1, fontFamily: fontFamilies.medium },
});
