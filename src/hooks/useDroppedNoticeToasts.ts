import { useNavigation } from "@react-navigation/native";
import { useStore } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { droppedNoticesAtom } from "../core/state/queue";
import { useToast } from "./useToast";

/** Shows a toast when the server refuses an action that was already drawn, unless the queue shows it. */
export function useDroppedNoticeToasts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const showToast = useToast();
  useEffect(() => {
    let knownNotices = store.get(droppedNoticesAtom);
    return store.sub(droppedNoticesAtom, () => {
      const notices = store.get(droppedNoticesAtom);
      const notice = notices.find(
        ({ id }) => !knownNotices.some((known) => known.id === id),
      );
      knownNotices = notices;
      const isQueueOpen =
        navigation.getState()?.routes.at(-1)?.name === "ActionQueue";
      if (notice && !isQueueOpen) {
        showToast({
          message: t("droppedNotice", {
            reason: t(`actionError.${notice.error}`),
            count: notice.actions.length,
          }),
          action: {
            label: t("connectionBanner.review"),
            onPress: () => navigation.navigate("ActionQueue"),
          },
        });
      }
    });
  }, [navigation, showToast, store, t]);
}
