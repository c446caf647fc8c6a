import { useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "../../../components/SwitchRow";
import { localLinkPermissionsAtom } from "../../../core/state/connection";
import { isLocalFallbackEnabledAtom } from "../../../core/state/preferences";
import { useAppServices } from "../../../hooks/useAppServices";
import { useDeviceErrorHandler } from "../../../hooks/useDeviceErrorHandler";
import { AllowButton } from "./AllowButton";
import { PermissionRemedy } from "./PermissionRemedy";
import { PermissionRow } from "./PermissionRow";
import { SettingsSection } from "./SettingsSection";

export function LocalFallbackSection() {
  const { t } = useTranslation("settings");
  const { localLink } = useAppServices();
  const handleError = useDeviceErrorHandler();
  const [isEnabled, setIsEnabled] = useAtom(isLocalFallbackEnabledAtom);
  const status = useAtomValue(localLinkPermissionsAtom);
  const statuses = Object.values(status ?? {});

  function requestPermission() {
    localLink.requestPermissions().catch(handleError);
  }

  function handleChange(value: boolean) {
    setIsEnabled(value);
    if (value) {
      requestPermission();
    }
  }

  return (
    <SettingsSection title={t("sections.offline")}>
      <SwitchRow
        icon="access-point"
        title={t("localFallback.title")}
        description={t("localFallback.description")}
        value={isEnabled}
        onChange={handleChange}
      />
      {isEnabled && (
        <>
          <PermissionRow
            icon="wifi"
            title={t("localFallback.wifi")}
            status={status?.wifi ?? null}
          />
          <PermissionRow
            icon="bluetooth"
            title={t("localFallback.bluetooth")}
            status={status?.bluetooth ?? null}
          />
          {statuses.includes("undetermined") && (
            <AllowButton
              label={t("localFallback.allow")}
              onPress={requestPermission}
            />
          )}
          {statuses.includes("denied") && (
            <PermissionRemedy warning={t("localFallback.deniedWarning")} />
          )}
        </>
      )}
    </SettingsSection>
  );
}
