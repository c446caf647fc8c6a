import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { AppText } from "./AppText";

interface Props {
  message?: string;
}

export function LoadingState({ message }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={message ?? t("loading")}
        color={colors.primary}
        size="large"
      />
      {message ? <AppText tone="muted">{message}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    flexGrow: 1,
    gap: spacing.base,
    justifyContent: "center",
    padding: spacing.lg,
  },
});
