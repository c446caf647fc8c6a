import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useIsLargeText } from "../../../hooks/useIsLargeText";

interface Props {
  children: ReactNode;
}

/** Two facts, at the card's opposite edges. Large text gives each its own line. */
export function TimingLine({ children }: Props) {
  return <View style={!useIsLargeText() && styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    columnGap: spacing.sm,
    flexDirection: "row",
    justifyContent: "space-between",
  },
});
