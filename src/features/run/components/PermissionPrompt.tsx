import { atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { localLinkPermissionsAtom } from "../../../core/state/connection";
import { isLocalFallbackEnabledAtom } from "../../../core/state/preferences";
import { knownScreensAtom } from "../../../core/state/screens";
import { openShowIdAtom } from "../../../core/state/show";
import { useAppServices } from "../../../hooks/useAppServices";
import { useDeviceErrorHandler } from "../../../hooks/useDeviceErrorHandler";
import { useNotificationPermission } from "../../../hooks/useNotificationPermission";
import { useStableWhileArmed } from "../../../hooks/useStableWhileArmed";

const hasScreensAtom = atom((get) =>
  get(knownScreensAtom).some(({ showId }) => showId === get(openShowIdAtom)),
);

const needsLocalLinkAtom = atom(
  (get) =>
    get(isLocalFallbackEnabledAtom) &&
    Object.values(get(localLinkPermissionsAtom) ?? {}).includes("undetermined"),
);

/** Asks for what a show with screens needs, with the reasons, ahead of the show. */
export function PermissionPrompt() {
  const { t } = useTranslation("run");
  const { localLink } = useAppServices();
  const handleError = useDeviceErrorHandler();
  const notifications = useNotificationPermission();
  const needsNotifications = notifications.status === "undetermined";
  const needsLocalLink = useAtomValue(needsLocalLinkAtom);
  const hasScreens = useAtomValue(hasScreensAtom);
  if (
    !useStableWhileArmed(hasScreens && (needsNotifications || needsLocalLink))
  )
    return null;

  async function requestPermissions() {
    if (needsNotifications) await notifications.requestPermission();
    if (needsLocalLink) await localLink.requestPermissions().catch(handleError);
  }

  return (
    <Card style={styles.card}>
      <AppText variant="titleMedium">{t("permissions.title")}</AppText>
      {needsNotifications && (
        <AppText tone="muted">{t("permissions.notifications")}</AppText>
      )}
      {needsLocalLink && (
        <AppText tone="muted">{t("permissions.localLink")}</AppText>
      )}
      <Button
        isCompact
        variant="tonal"
        label={t("permissions.action")}
        onPress={requestPermissions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
});
