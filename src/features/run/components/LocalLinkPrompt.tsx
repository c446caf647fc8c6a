import { atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { runInBackground } from "../../../core/logError";
import { localLinkPermissionsAtom } from "../../../core/state/connection";
import { isLocalFallbackEnabledAtom } from "../../../core/state/preferences";
import { knownScreensAtom } from "../../../core/state/screens";
import { openShowIdAtom } from "../../../core/state/show";
import { useAppServices } from "../../../hooks/useAppServices";
import { useStableWhileArmed } from "../../../hooks/useStableWhileArmed";

const shouldAskAtom = atom(
  (get) =>
    get(isLocalFallbackEnabledAtom) &&
    Object.values(get(localLinkPermissionsAtom) ?? {}).includes(
      "undetermined",
    ) &&
    get(knownScreensAtom).some(({ showId }) => showId === get(openShowIdAtom)),
);

/** Asks for the local link's permissions, with the reason, as soon as the show has a screen. */
export function LocalLinkPrompt() {
  const { t } = useTranslation("run");
  const { localLink } = useAppServices();
  if (!useStableWhileArmed(useAtomValue(shouldAskAtom))) return null;
  return (
    <Card style={styles.card}>
      <AppText variant="titleMedium">{t("localLinkPrompt.title")}</AppText>
      <AppText tone="muted">{t("localLinkPrompt.message")}</AppText>
      <Button
        isCompact
        variant="tonal"
        icon="wifi"
        label={t("localLinkPrompt.action")}
        onPress={() =>
          runInBackground(
            "Requesting the local link permissions",
            localLink.requestPermissions(),
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
});
