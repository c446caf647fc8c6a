import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";

interface Props {
  title: string;
  message: string;
  icon?: IconName;
}

/** A warning inside a form, such as an edit conflict. */
export function Notice({ title, message, icon = "alert-outline" }: Props) {
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.warningContainer }]}
    >
      <Icon name={icon} size={20} color={colors.warning} />
      <View style={layoutStyles.fill}>
        <AppText variant="titleSmall" tone="warning">
          {title}
        </AppText>
        <AppText>{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radius.field,
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.md,
  },
});
