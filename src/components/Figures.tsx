import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { timeTextStyle } from "../app/typography";
import { AppText } from "./AppText";
import type { Tone } from "./tone";

interface Props {
  figures: { label: string; value: string | number; tone?: Tone }[];
}

/** A row of large values with their labels. */
export function Figures({ figures }: Props) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}
        >
          <AppText variant="headlineMedium" tone={tone} style={timeTextStyle}>
            {value}
          </AppText>
          <AppText variant="bodySmall" tone="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  figure: { flexGrow: 1, minWidth: 44 },
});
