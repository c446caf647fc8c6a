import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";

interface Props {
  text: string;
  isWarning?: boolean;
}

export function ScheduleNote({ text, isWarning = false }: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.note}>
      {isWarning && (
        <Icon name="alert-outline" size={16} color={colors.warning} />
      )}
      <AppText tone={isWarning ? "warning" : "muted"} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
  text: { flexShrink: 1 },
});
