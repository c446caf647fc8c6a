import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { timeTextStyle } from "../../../app/typography";
import { AppText } from "../../../components/AppText";

const COLUMNS = ["artist", "stage", "start", "end"] as const;

/** Names are drawn as bars of these widths. */
const ROWS = [
  { artist: "85%", stage: "60%", start: "19:00", end: "19:45" },
  { artist: "60%", stage: "80%", start: "20:15", end: "21:00" },
  { artist: "75%", stage: "60%", start: "23:30", end: "00:45" },
] as const;

export function SheetIllustration() {
  const { t } = useTranslation("importer");
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t("source.exampleLabel")}
      style={[styles.sheet, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[styles.row, { backgroundColor: colors.primaryContainer }]}>
        {COLUMNS.map((column) => (
          <AppText
            key={column}
            variant="labelMedium"
            maxFontSizeMultiplier={1.2}
            style={[styles[column], { color: colors.onPrimaryContainer }]}
          >
            {t(`source.example.${column}`)}
          </AppText>
        ))}
      </View>
      {ROWS.map((row) => (
        <View key={row.start} style={styles.row}>
          {(["artist", "stage"] as const).map((column) => (
            <View key={column} style={styles[column]}>
              <View
                style={[
                  styles.bar,
                  { backgroundColor: colors.outlineVariant },
                  { width: row[column] },
                ]}
              />
            </View>
          ))}
          {(["start", "end"] as const).map((column) => (
            <AppText
              key={column}
              tone="muted"
              maxFontSizeMultiplier={1.2}
              style={[styles[column], timeTextStyle]}
            >
              {row[column]}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: radius.field, overflow: "hidden" },
  row: {
    alignItems: "center",
    flexDirection: "row",
    height: spacing.xl,
    paddingHorizontal: spacing.md,
  },
  artist: { flex: 5 },
  stage: { flex: 4 },
  start: { flex: 3 },
  end: { flex: 3 },
  bar: { borderRadius: radius.full, height: spacing.sm },
});
