import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { fontFamilies } from "../app/typography";
import { useIsLargeText } from "../hooks/useIsLargeText";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  description?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Set on a row that shows or hides content. */
  isExpanded?: boolean;
  /** Set on a row of a single-choice list. */
  isSelected?: boolean;
  onPress?(): void;
}

/** A row of a menu or a settings list. */
export function ListRow({
  title,
  description,
  icon,
  trailing,
  isExpanded,
  isSelected,
  onPress,
}: Props) {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];
  const content = (
    <>
      {icon && <Icon name={icon} color={colors.onSurfaceVariant} />}
      <View style={[styles.text, isLargeText && styles.wideText]}>
        <AppText variant="titleMedium" style={styles.title}>
          {title}
        </AppText>
        {description ? <AppText tone="muted">{description}</AppText> : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={title}
      aria-expanded={isExpanded}
      aria-selected={isSelected}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.base,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  wrappingRow: { flexWrap: "wrap", rowGap: spacing.xs },
  text: { flex: 1 },
  // Trailing content that would leave the text less than this wraps below it.
  wideText: { minWidth: "55%" },
  title: { fontFamily: fontFamilies.medium },
});
