import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, sizes, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export interface AppBarProps {
  title?: string;
  subtitle?: string;
  /** Puts a green dot before the subtitle. */
  isLive?: boolean;
  actions?: ReactNode;
}

interface Props extends AppBarProps {
  onBack?(): void;
}

export function AppBar({ title, subtitle, isLive, actions, onBack }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.bar, !onBack && styles.barWithoutBack]}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t("actions.back")}
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        {title ? (
          <AppText
            role="heading"
            variant="titleLarge"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <View style={styles.subtitleRow}>
            {isLive && (
              <View style={[styles.dot, { backgroundColor: colors.running }]} />
            )}
            <AppText
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
          </View>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: "center",
    flexDirection: "row",
    minHeight: sizes.control + spacing.sm,
    padding: spacing.xs,
  },
  barWithoutBack: { paddingStart: spacing.md },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  subtitleRow: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
  subtitle: { flexShrink: 1 },
  dot: { borderRadius: radius.full, height: spacing.sm, width: spacing.sm },
});
