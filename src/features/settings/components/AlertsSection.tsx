import { useTranslation } from "react-i18next";

import { useLockScreenAvailability } from "../../../hooks/useLockScreenAvailability";
import { useNotificationPermission } from "../../../hooks/useNotificationPermission";
import { AllowButton } from "./AllowButton";
import { PermissionRemedy } from "./PermissionRemedy";
import { PermissionRow } from "./PermissionRow";
import { SettingsSection } from "./SettingsSection";
import { StatusRow } from "./StatusRow";

export function AlertsSection() {
  const { t } = useTranslation("settings");
  const { status, requestPermission } = useNotificationPermission();
  const lockScreen = useLockScreenAvailability();
  return (
    <SettingsSection title={t("sections.alerts")}>
      <PermissionRow
        icon={status === "denied" ? "bell-off-outline" : "bell-outline"}
        title={t("notifications.title")}
        description={t("notifications.description")}
        status={status}
      />
      {status === "undetermined" && (
        <AllowButton
          label={t("notifications.allow")}
          onPress={requestPermission}
        />
      )}
      {status === "denied" && (
        <PermissionRemedy warning={t("notifications.deniedWarning")} />
      )}
      <StatusRow
        icon="cellphone-lock"
        title={t("lockScreen.title")}
        description={t("lockScreen.description")}
        statusLabel={t(
          lockScreen.isEnabled ? "lockScreen.on" : "lockScreen.off",
        )}
        needsAttention={!lockScreen.isEnabled}
      />
      {!lockScreen.isEnabled && (
        <PermissionRemedy warning={lockScreen.disabledMessage} />
      )}
    </SettingsSection>
  );
}
