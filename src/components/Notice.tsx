import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { getToneColors, type Tone } from "./tone";

interface Props {
  icon?: IconName;
  title?: string;
  message: string;
  tone?: Tone;
}

/** An inline message that stays while its cause lasts. */
export function Notice({
  icon = "alert-outline",
  title,
  message,
  tone = "warning",
}: Props) {
  const { foreground, container } = getToneColors(useAppTheme().colors, tone);
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: container }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.text}>
        {title ? <AppText variant="titleSmall">{title}</AppText> : null}
        <AppText>{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radius.field,
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
});
