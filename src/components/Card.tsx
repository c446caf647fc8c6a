import { StyleSheet, View, type ViewProps } from "react-native";

import { radius, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useAppTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.surface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.base },
});
