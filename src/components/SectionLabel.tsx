import { StyleSheet, type TextProps } from "react-native";

import { AppText } from "./AppText";

export function SectionLabel({ style, ...textProps }: TextProps) {
  return (
    <AppText
      variant="labelMedium"
      tone="muted"
      {...textProps}
      style={[styles.label, style]}
    />
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 1.2, textTransform: "uppercase" },
});
