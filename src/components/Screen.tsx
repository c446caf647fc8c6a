import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { spacing } from "../app/spacing";
import { useIsFooterPinned } from "../hooks/useIsFooterPinned";
import { AppBar, type AppBarProps } from "./AppBar";
import { ConnectionBanner } from "./ConnectionBanner";
import { KeyboardSafeView } from "./KeyboardSafeView";
import { layoutStyles } from "./layoutStyles";

interface Props extends AppBarProps {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** When false, children fill the screen unpadded and scroll by themselves. */
  isScrollable?: boolean;
  hasConnectionBanner?: boolean;
  children: ReactNode;
}

/** The frame of a stack route. */
export function Screen({
  footer,
  isScrollable = true,
  hasConnectionBanner = false,
  children,
  ...appBarProps
}: Props) {
  const navigation = useNavigation();
  const isFooterPinned = useIsFooterPinned() || !isScrollable;
  return (
    <KeyboardSafeView>
      <SafeAreaView style={layoutStyles.fill}>
        <AppBar
          {...appBarProps}
          onBack={navigation.canGoBack() ? navigation.goBack : undefined}
        />
        {hasConnectionBanner && <ConnectionBanner />}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={[layoutStyles.column, styles.content]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
            {!isFooterPinned && footer}
          </ScrollView>
        ) : (
          <View style={layoutStyles.fill}>{children}</View>
        )}
        {isFooterPinned && footer ? (
          <View style={[layoutStyles.column, styles.footer]}>{footer}</View>
        ) : null}
      </SafeAreaView>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.base,
    paddingBottom: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingBottom: spacing.base,
    paddingTop: spacing.sm,
  },
});
