import type { ReactNode } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { radius, sizes, spacing } from "../app/spacing";
import { type AppColors, useAppTheme } from "../app/theme";
import { useIsLargeText } from "../hooks/useIsLargeText";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

/** Container and content tokens. A null container is transparent. */
const VARIANT_TOKENS = {
  primary: ["primary", "onPrimary"],
  tonal: ["primaryContainer", "onPrimaryContainer"],
  neutral: ["surfaceVariant", "onSurface"],
  outlined: [null, "onSurface"],
  text: [null, "primary"],
  danger: ["overrunContainer", "overrun"],
  emergency: ["emergency", "onEmergency"],
  onEmergency: ["emergencyDeep", "onEmergency"],
} as const satisfies Record<string, [keyof AppColors | null, keyof AppColors]>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: keyof typeof VARIANT_TOKENS;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Outlines the button, so that its fill is not the only sign of the state. */
  isSelected?: boolean;
  /** Truncates a label that contains user text. */
  numberOfLines?: number;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  /** Covers the label without changing the button's size. */
  overlay?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = "neutral",
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  isSelected,
  numberOfLines,
  accessibilityLabel = label,
  accessibilityHint,
  overlay,
  style,
}: ButtonProps) {
  const { colors } = useAppTheme();
  // Large text needs the icon's width to keep the label's words whole.
  const hasIcon = !useIsLargeText() && !isLoading;
  const [containerToken, contentToken] = VARIANT_TOKENS[variant];
  const color = colors[isDisabled ? "onSurfaceDisabled" : contentToken];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      aria-selected={isSelected}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        containerToken && {
          backgroundColor:
            colors[isDisabled ? "surfaceDisabled" : containerToken],
        },
        style,
      ]}
    >
      {variant === "outlined" && (
        <View
          style={[styles.outline, { borderColor: colors.outlineVariant }]}
        />
      )}
      {isSelected && (
        <View
          style={[
            styles.outline,
            styles.selected,
            { borderColor: colors.primary },
          ]}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden size={20} color={color} />}
      {icon && hasIcon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant="labelLarge"
        numberOfLines={numberOfLines}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
      {overlay}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radius.button,
    flexDirection: "row",
    gap: spacing.xs,
    justifyContent: "center",
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    overflow: "hidden",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  compact: { minHeight: sizes.touchTarget },
  outline: {
    borderRadius: radius.button,
    borderWidth: 1,
    inset: 0,
    position: "absolute",
  },
  selected: { borderWidth: 2 },
  label: { flexShrink: 1, textAlign: "center" },
});
