import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";

interface Props {
  children: ReactNode;
}

/** Two facts, at the card's opposite edges. */
export function TimingLine({ children }: Props) {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    columnGap: spacing.md,
    flexDirection: "row",
    justifyContent: "space-between",
  },
});
