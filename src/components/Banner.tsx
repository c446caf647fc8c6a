import { StyleSheet } from "react-native";

import { radius, sizes, spacing } from "../app/spacing";
import { fontFamilies } from "../app/typography";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  trailingText?: string;
  color: string;
  backgroundColor: string;
  onPress(): void;
}

export function Banner({
  icon,
  title,
  message,
  trailingText,
  color,
  backgroundColor,
  onPress,
}: Props) {
  return (
    <Touchable
      aria-live="polite"
      onPress={onPress}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText numberOfLines={2} style={[styles.message, { color }]}>
        <AppText style={[styles.title, { color }]}>{title}</AppText> {message}
      </AppText>
      {trailingText ? (
        <AppText style={[styles.title, { color }]}>{trailingText}</AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: "center",
    borderRadius: radius.field,
    flexDirection: "row",
    gap: spacing.sm,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.base,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
  title: { fontFamily: fontFamilies.semiBold },
});
