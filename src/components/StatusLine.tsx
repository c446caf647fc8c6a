import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { getToneColors, type Tone } from "./tone";

interface Props {
  icon: IconName;
  text: string;
  tone: Tone;
  /** Overrides the tone's color, on a colored surface. */
  color?: string;
  numberOfLines?: number;
}

export function StatusLine({ icon, text, tone, color, numberOfLines }: Props) {
  const { colors } = useAppTheme();
  const foreground = color ?? getToneColors(colors, tone).foreground;
  return (
    <View role="status" aria-live="polite" style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={foreground} />
      </View>
      <AppText
        numberOfLines={numberOfLines}
        style={[styles.text, { color: foreground }]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexShrink: 1, gap: spacing.xs },
  icon: { paddingTop: spacing.xxs },
  text: { flexShrink: 1 },
});
