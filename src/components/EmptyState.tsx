import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { radius, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { useIsShortWindow } from "../hooks/useIsShortWindow";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress(): void };
  /** Secondary content below the action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: Props) {
  const { colors } = useAppTheme();
  // In a short window the tile would push the action out of view.
  const hasTile = !useIsShortWindow();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {hasTile && (
        <View
          style={[styles.tile, { backgroundColor: colors.primaryContainer }]}
        >
          <Icon name={icon} size={48} color={colors.onPrimaryContainer} />
        </View>
      )}
      <AppText role="heading" variant="titleLarge" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="bodyLarge" tone="muted" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} variant="primary" style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: "center",
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  tile: {
    borderRadius: radius.sheet,
    marginBottom: spacing.md,
    padding: spacing.lg,
  },
  text: { maxWidth: 340, textAlign: "center" },
  action: {
    marginTop: spacing.md,
    minWidth: 180,
    paddingHorizontal: spacing.lg,
  },
});
