import { StyleSheet, View } from "react-native";

import { radius, sizes, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  badgeCount = 0,
  isDisabled = false,
}: Props) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={isDisabled ? colors.onSurfaceDisabled : color} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.error }]}>
          <AppText
            variant="labelMedium"
            allowFontScaling={false}
            style={{ color: colors.onError }}
          >
            {badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radius.full,
    height: sizes.touchTarget,
    justifyContent: "center",
    width: sizes.touchTarget,
  },
  badge: {
    alignItems: "center",
    borderRadius: radius.full,
    minWidth: spacing.base,
    paddingHorizontal: spacing.xs,
    position: "absolute",
    right: spacing.xs,
    top: spacing.xs,
  },
});
