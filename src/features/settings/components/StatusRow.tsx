import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import type { IconName } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { useIsLargeText } from "../../../hooks/useIsLargeText";

interface Props {
  title: string;
  description?: string;
  icon: IconName;
  statusLabel: string | null;
  needsAttention: boolean;
}

/** With large text the status goes below the row, because beside it the title would break mid-word. */
export function StatusRow({ statusLabel, needsAttention, ...rowProps }: Props) {
  const isLargeText = useIsLargeText();
  const status = statusLabel && (
    <AppText
      variant="labelMedium"
      tone={needsAttention ? "warning" : "muted"}
      style={styles.status}
    >
      {statusLabel}
    </AppText>
  );
  return (
    <View accessible>
      <ListRow {...rowProps} trailing={!isLargeText && status} />
      {isLargeText && status}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.xs, textAlign: "right" },
});
