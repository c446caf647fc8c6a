import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface Props {
  message: string | null | undefined;
}

export function FieldError({ message }: Props) {
  const { colors } = useAppTheme();
  const hasMessage = Boolean(message);
  const announceMessage = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(message ?? ""),
  );

  // iOS has no live regions. Only its appearance is announced, since a message may hold a countdown.
  useEffect(() => {
    if (hasMessage) announceMessage();
  }, [hasMessage]);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" size={20} color={colors.error} />
      <AppText tone="overrun" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs },
  message: { flex: 1 },
});
