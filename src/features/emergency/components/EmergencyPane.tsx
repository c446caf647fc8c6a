import type { ComponentRef, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { layoutStyles } from "../../../components/layoutStyles";

export type PaneScrollView = ComponentRef<typeof ScrollView>;

interface Props {
  scrollRef: Ref<PaneScrollView>;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function EmergencyPane({ scrollRef, footer, children }: Props) {
  return (
    <View style={layoutStyles.fill}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layoutStyles.column, styles.content]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View style={[layoutStyles.column, styles.footer]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.base, paddingBottom: spacing.sm },
  footer: { paddingVertical: spacing.sm },
});
