import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { StateChip } from "../../../components/StateChip";
import { NEVER_SEEN_AT } from "../../../core/state/screens";
import { useElapsedText } from "../../../hooks/useElapsedText";
import type { PairedScreen } from "../../../models/protocol";
import { useIsOutOfSync } from "../hooks/useIsOutOfSync";

interface Props {
  screen: PairedScreen;
}

function OfflineChip({ screen: { lastSeenAt } }: Props) {
  const { t } = useTranslation("pairedScreens");
  const elapsed = useElapsedText(lastSeenAt);
  return (
    <StateChip
      icon="cloud-off-outline"
      tone="overrun"
      label={
        lastSeenAt === NEVER_SEEN_AT
          ? t("link.offline")
          : t("link.offlineFor", { elapsed })
      }
    />
  );
}

function LinkChip({ screen }: Props) {
  const { t } = useTranslation("pairedScreens");
  if (screen.link === "offline") return <OfflineChip screen={screen} />;
  return screen.link === "internet" ? (
    <StateChip icon="web" tone="running" label={t("link.internet")} />
  ) : (
    <StateChip icon="wifi" tone="primary" label={t("link.local")} />
  );
}

export function ScreenStatusChips({ screen }: Props) {
  const { t } = useTranslation("pairedScreens");
  const isOutOfSync = useIsOutOfSync(screen);
  return (
    <View style={styles.chips}>
      <LinkChip screen={screen} />
      {isOutOfSync && (
        <StateChip
          icon="sync-alert"
          tone="warning"
          label={t("outOfSync.chip")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
});
