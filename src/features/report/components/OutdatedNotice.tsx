import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { IconButton } from "../../../components/IconButton";
import { layoutStyles } from "../../../components/layoutStyles";
import { Notice } from "../../../components/Notice";

interface Props {
  onRetry(): void;
}

/** Shown above cached content that could not be refreshed. */
export function OutdatedNotice({ onRetry }: Props) {
  const { t } = useTranslation(["report", "common"]);
  return (
    <View style={[layoutStyles.row, styles.container]}>
      <View style={layoutStyles.fill}>
        <Notice icon="update" tone="warning" message={t("outdated")} />
      </View>
      <IconButton
        label={t("common:actions.retry")}
        icon="refresh"
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm },
});
