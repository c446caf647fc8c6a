import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { connectionAtom } from "../core/state/connection";
import { openShowIdAtom } from "../core/state/show";
import { EmptyState } from "./EmptyState";
import { LoadingState } from "./LoadingState";

interface Props {
  /** What opening a show lets the operator do on this tab. */
  message: string;
}

/** For a tab whose show is absent: none is open, or the open one has not loaded. */
export function NoShowState({ message }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShowOpening = useAtomValue(openShowIdAtom) !== null;
  const isOffline = useAtomValue(connectionAtom) === "offline";
  if (isShowOpening && !isOffline) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon={isShowOpening ? "cloud-off-outline" : "calendar-search"}
      title={t(isShowOpening ? "noShow.offlineTitle" : "noShow.title")}
      message={isShowOpening ? t("noShow.offlineMessage") : message}
      action={{
        label: t("noShow.action"),
        onPress: () => navigation.navigate("MemberTabs", { screen: "Shows" }),
      }}
    />
  );
}
