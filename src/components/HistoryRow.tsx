import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface Props {
  title: string;
  description: string;
}

/** A record that needs no more attention. */
export function HistoryRow({ title, description }: Props) {
  const { colors } = useAppTheme();
  return (
    <View accessible role="listitem" style={styles.row}>
      <Icon name="check" size={20} color={colors.onSurfaceVariant} />
      <View style={styles.text}>
        <AppText variant="bodyLarge">{title}</AppText>
        <AppText tone="muted">{description}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
