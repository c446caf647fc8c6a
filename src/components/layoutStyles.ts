import { StyleSheet } from "react-native";

import { sizes, spacing } from "../app/spacing";

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** A padded column, centered once the window is wider than its maximum. */
  column: {
    alignSelf: "center",
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.base,
    width: "100%",
  },
  row: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
  /** Its buttons stay equally high when a label wraps. */
  buttonRow: { flexDirection: "row", gap: spacing.sm },
});
