import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface Props {
  message: string | null | undefined;
}

export function FieldError({ message }: Props) {
  const { colors } = useAppTheme();
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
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
