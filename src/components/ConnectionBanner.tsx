import { useNavigation } from "@react-navigation/native";
import { atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../app/theme";
import { connectionAtom } from "../core/state/connection";
import {
  droppedNoticesAtom,
  heldActionIdsAtom,
  pendingActionsAtom,
} from "../core/state/queue";
import { pairedScreensAtom } from "../core/state/screens";
import { useStableWhileArmed } from "../hooks/useStableWhileArmed";
import { Banner } from "./Banner";

const localScreenCountAtom = atom(
  (get) => get(pairedScreensAtom).filter(({ link }) => link === "local").length,
);
const attentionCountAtom = atom(
  (get) => get(droppedNoticesAtom).length + get(heldActionIdsAtom).length,
);

/** Shown while offline, and while a dropped or held action awaits a decision. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const isOffline = useAtomValue(connectionAtom) === "offline";
  const queuedCount = useAtomValue(pendingActionsAtom).length;
  const localScreenCount = useAtomValue(localScreenCountAtom);
  const attentionCount = useAtomValue(attentionCountAtom);
  if (!useStableWhileArmed(isOffline || attentionCount > 0)) {
    return null;
  }

  const sharedProps = {
    color: colors.onPrimaryContainer,
    backgroundColor: colors.primaryContainer,
    onPress: () => navigation.navigate("ActionQueue"),
  };
  if (attentionCount > 0 && !isOffline) {
    return (
      <Banner
        {...sharedProps}
        icon="sync-alert"
        title={t("connectionBanner.attention", { count: attentionCount })}
        trailingText={t("connectionBanner.review")}
      />
    );
  }
  return (
    <Banner
      {...sharedProps}
      icon={localScreenCount > 0 ? "wifi" : "cloud-off-outline"}
      title={t("connectionBanner.offline")}
      message={
        localScreenCount > 0
          ? t("connectionBanner.localScreens", { count: localScreenCount })
          : t("connectionBanner.queueHint")
      }
      trailingText={
        queuedCount > 0
          ? t("connectionBanner.queued", { count: queuedCount })
          : undefined
      }
    />
  );
}
