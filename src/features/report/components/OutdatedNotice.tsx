import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";

interface Props {
  onRetry(): void;
}

/** Shown above cached content that could not be refreshed. */
export function OutdatedNotice({ onRetry }: Props) {
  const { t } = useTranslation(["report", "common"]);
  return (
    <View style={styles.container}>
      <Notice icon="update" tone="warning" message={t("outdated")} />
      <Button
        label={t("common:actions.retry")}
        icon="refresh"
        isCompact
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.sm },
});
