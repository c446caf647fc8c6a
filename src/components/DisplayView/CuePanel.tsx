import { StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { useAppTheme } from "../../app/theme";
import { useCueLabel } from "../../hooks/useCueLabel";
import type { DisplayCue } from "../../models/protocol";
import { FittedText } from "./FittedText";
import type { Size } from "./fitText";

const ENTRY_DURATION_MS = 200;

interface Props extends Size {
  cue: DisplayCue;
  unit: number;
}

export function CuePanel({ cue, width, height, unit }: Props) {
  const { colors } = useAppTheme();
  const label = useCueLabel()(cue);
  const presetColor =
    cue.kind === "final_song" ? colors.warning : colors.wrapUpCue;
  const isCustom = cue.kind === "custom";
  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(ENTRY_DURATION_MS)}
      style={[
        styles.panel,
        {
          backgroundColor: isCustom ? colors.onSurface : presetColor,
          borderRadius: unit * 3,
          height,
        },
      ]}
    >
      <FittedText
        isCentered
        text={isCustom ? label : label.toUpperCase()}
        weight="bold"
        width={width - unit * 8}
        height={height - unit * 4}
        maxFontSize={unit * 26}
        color={colors.background}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", justifyContent: "center" },
});
