import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, sizes, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { useIsFooterPinned } from "../hooks/useIsFooterPinned";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { KeyboardSafeView } from "./KeyboardSafeView";
import { layoutStyles } from "./layoutStyles";

interface Props {
  title?: string;
  subtitle?: string;
  /** Replaces `title` and `subtitle` beside the Close button. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The body of a transparent modal route, which gives it Android Back. */
export function Sheet({ title, subtitle, header, footer, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFooterPinned = useIsFooterPinned();
  return (
    <KeyboardSafeView style={{ backgroundColor: colors.backdrop }}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => navigation.goBack()}
        style={[styles.backdrop, { minHeight: insets.top + spacing.base }]}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => navigation.goBack()}
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            {header}
            {title && !header ? (
              <AppText
                role="heading"
                variant="titleLarge"
                numberOfLines={2}
                maxFontSizeMultiplier={1.5}
              >
                {title}
              </AppText>
            ) : null}
            {subtitle && !header ? (
              <AppText
                tone="muted"
                numberOfLines={3}
                maxFontSizeMultiplier={1.5}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <IconButton
            icon="close"
            label={t("actions.close")}
            color={colors.onSurfaceVariant}
            onPress={navigation.goBack}
          />
        </View>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          {children}
          {!isFooterPinned && footer}
        </ScrollView>
        {isFooterPinned && footer ? (
          <View style={[layoutStyles.column, styles.footer]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1 },
  sheet: {
    alignSelf: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    flexShrink: 1,
    maxWidth: sizes.maxContentWidth,
    width: "100%",
  },
  header: {
    alignItems: "flex-start",
    flexDirection: "row",
    paddingBottom: spacing.sm,
    paddingEnd: spacing.xs,
    paddingStart: spacing.base,
    paddingTop: spacing.base,
  },
  titles: { alignSelf: "center", flex: 1 },
  content: { gap: spacing.base, padding: spacing.base, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingBottom: spacing.base,
    paddingTop: spacing.sm,
  },
});
