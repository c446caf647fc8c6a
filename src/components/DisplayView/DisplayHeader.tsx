import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../app/theme";
import { useNowMs } from "../../hooks/useClockValue";
import { useTimeFormatter } from "../../hooks/useTimeFormatter";
import { MINUTE_MS } from "../../models/instant";
import { DisplayText } from "./DisplayText";
import { FittedText } from "./FittedText";
import type { Size } from "./fitText";

/** Room for "12:45 AM" and a gap. */
const CLOCK_WIDTH_EM = 4.6;

interface Props extends Size {
  title: string;
  fontSize: number;
  timeZone: string;
}

export function DisplayHeader({
  title,
  width,
  height,
  fontSize,
  timeZone,
}: Props) {
  const { colors } = useAppTheme();
  const timeOfDay = useTimeFormatter(timeZone)(useNowMs(MINUTE_MS));
  return (
    <View style={styles.header}>
      <FittedText
        text={title}
        width={width - CLOCK_WIDTH_EM * fontSize}
        height={height}
        maxFontSize={fontSize}
        color={colors.onSurface}
      />
      <DisplayText fontSize={fontSize} color={colors.onSurfaceVariant}>
        {timeOfDay}
      </DisplayText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-between",
  },
});
