import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/ListRow";
import { useAppServices } from "../../../hooks/useAppServices";
import { usePermission } from "../hooks/usePermission";
import { AllowButton } from "./AllowButton";
import { PermissionRemedy } from "./PermissionRemedy";
import { PermissionRow } from "./PermissionRow";
import { SettingsSection } from "./SettingsSection";
import { StatusText } from "./StatusText";

export function AlertsSection() {
  const { t } = useTranslation("settings");
  const { liveCountdown, notifications } = useAppServices().adapters;
  const { status, requestPermission } = usePermission(
    notifications.getPermission,
    notifications.requestPermission,
  );
  const isLockScreenEnabled =
    usePermission(liveCountdown.isEnabled, liveCountdown.requestPermission)
      .status !== false;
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
      <ListRow
        icon="cellphone-lock"
        title={t("lockScreen.title")}
        description={t("lockScreen.description")}
        trailing={
          <StatusText
            label={t(isLockScreenEnabled ? "lockScreen.on" : "lockScreen.off")}
            needsAttention={!isLockScreenEnabled}
          />
        }
      />
      {!isLockScreenEnabled && (
        <PermissionRemedy warning={t("lockScreen.offWarning")} />
      )}
    </SettingsSection>
  );
}
