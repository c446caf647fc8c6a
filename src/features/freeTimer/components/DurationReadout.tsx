import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { timeTextStyle } from "../../../app/typography";
import { splitEntry } from "../durationEntry";

/** Each unit, with the entry length above which it holds a typed digit. */
const UNITS = [
  ["hours", 4],
  ["minutes", 2],
  ["seconds", 0],
] as const;

interface Props {
  entry: string;
  fontSize: number;
}

export function DurationReadout({ entry, fontSize }: Props) {
  const { t } = useTranslation("freeTimer");
  const { colors } = useAppTheme();
  const parts = splitEntry(entry);
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={t("duration", {
        hours: Number(parts.hours),
        minutes: Number(parts.minutes),
        seconds: Number(parts.seconds),
      })}
      style={styles.readout}
    >
      {UNITS.map(([unit, precedingLength]) => (
        <Text
          key={unit}
          allowFontScaling={false}
          style={[
            timeTextStyle,
            {
              color:
                entry.length > precedingLength
                  ? colors.onSurface
                  : colors.outline,
              fontSize,
            },
          ]}
        >
          {parts[unit]}
          <Text style={{ fontSize: fontSize * 0.36 }}>{t(`unit.${unit}`)}</Text>
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: "row", gap: spacing.md, justifyContent: "center" },
});
