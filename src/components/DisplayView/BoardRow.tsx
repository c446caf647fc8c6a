import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { useAppTheme } from "../../app/theme";
import { useTimeFormatter } from "../../hooks/useTimeFormatter";
import type { StageSet } from "../../models/protocol";
import type { DisplayLayout } from "./displayLayout";
import { DisplayText } from "./DisplayText";
import { FittedText } from "./FittedText";

interface Props {
  set: StageSet;
  /** The expected start. */
  startMs: number;
  isNext: boolean;
  timeZone: string;
  layout: DisplayLayout;
  height: number;
}

export function BoardRow({
  set,
  startMs,
  isNext,
  timeZone,
  layout,
  height,
}: Props) {
  const { t } = useTranslation(["display", "common"]);
  const { colors } = useAppTheme();
  const formatTime = useTimeFormatter(timeZone);
  const { unit, body, isPortrait } = layout;
  const time = formatTime(startMs);
  const plannedTime = formatTime(set.plannedStart);
  const fontSize = Math.min(unit * 6.4, height * 0.6);
  const detailFontSize = fontSize * 0.6;
  // A 12-hour time needs room for its AM or PM.
  const timeWidth = fontSize * (time.length > "00:00".length ? 4.3 : 3.3);
  const textWidth = body.width - unit * 8 - timeWidth;
  return (
    <View
      role="listitem"
      style={[
        styles.row,
        { borderColor: colors.track, height, paddingHorizontal: unit * 4 },
      ]}
    >
      <DisplayText
        weight="time"
        fontSize={fontSize}
        color={colors.primary}
        style={{ width: timeWidth }}
      >
        {time}
      </DisplayText>
      <View style={[!isPortrait && styles.columns, { width: textWidth }]}>
        <FittedText
          text={set.artist}
          width={isPortrait ? textWidth : textWidth - detailFontSize * 12.5}
          height={height * (isPortrait ? 0.52 : 0.9)}
          maxFontSize={fontSize}
          color={colors.onSurface}
        />
        <DisplayText
          weight="medium"
          fontSize={detailFontSize}
          color={colors.onSurfaceVariant}
        >
          {isNext && `${t("board.next")} · `}
          {time !== plannedTime && (
            <>
              <Text style={{ color: colors.warning }}>
                {t("board.was", { plannedTime })}
              </Text>
              {" · "}
            </>
          )}
          {t("common:minutes", { count: Math.round(set.durationSeconds / 60) })}
        </DisplayText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", borderBottomWidth: 1, flexDirection: "row" },
  columns: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-between",
  },
});
