import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radius, sizes, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { SectionLabel } from "./SectionLabel";

export interface FieldProps {
  label: string;
  /** The label remains the input's accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, outline and message that text and picker fields share. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  isFocused = false,
  children,
}: Props) {
  const { colors } = useAppTheme();
  const validColor = isFocused ? colors.primary : colors.outlineVariant;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <SectionLabel aria-hidden>{label}</SectionLabel>}
      <View style={styles.box}>
        <View
          style={[
            styles.outline,
            isFocused && styles.focusedOutline,
            { borderColor: error ? colors.error : validColor },
          ]}
        />
        {children}
      </View>
      <FieldError message={error} />
      {!error && hint ? <AppText tone="muted">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: { flexDirection: "row", minHeight: sizes.control },
  outline: {
    borderRadius: radius.field,
    borderWidth: 1,
    inset: 0,
    pointerEvents: "none",
    position: "absolute",
  },
  focusedOutline: { borderWidth: 2 },
});
