import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { useAppServices } from "../../../hooks/useAppServices";
import { useDeviceErrorHandler } from "../../../hooks/useDeviceErrorHandler";

interface Props {
  warning: string;
}

/** Says what a blocked capability costs, and leads to where it is changed. */
export function PermissionRemedy({ warning }: Props) {
  const { t } = useTranslation("settings");
  const { notifications } = useAppServices().adapters;
  const handleError = useDeviceErrorHandler();
  return (
    <View style={styles.remedy}>
      <Notice icon="alert-outline" tone="warning" message={warning} />
      <Button
        label={t("openSystemSettings")}
        isCompact
        onPress={() => notifications.openSystemSettings().catch(handleError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  remedy: { gap: spacing.sm, marginVertical: spacing.sm },
});
