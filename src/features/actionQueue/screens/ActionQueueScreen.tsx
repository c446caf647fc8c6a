import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { SectionLabel } from "../../../components/SectionLabel";
import { connectionAtom } from "../../../core/state/connection";
import {
  droppedNoticesAtom,
  pendingActionsAtom,
  releasedActionsAtom,
} from "../../../core/state/queue";
import { ActionRow } from "../components/ActionRow";
import { DroppedNoticeCard } from "../components/DroppedNoticeCard";
import { HeldEmergencyCard } from "../components/HeldEmergencyCard";

export function ActionQueueScreen() {
  const { t } = useTranslation("sync");
  const isOffline = useAtomValue(connectionAtom) === "offline";
  const pendingActions = useAtomValue(pendingActionsAtom);
  const releasedActions = useAtomValue(releasedActionsAtom);
  const notices = useAtomValue(droppedNoticesAtom);
  return (
    <Screen title={t("title")}>
      {isOffline && (
        <Notice
          tone="primary"
          icon="cloud-off-outline"
          title={t("offline.title")}
          message={t("offline.message")}
        />
      )}
      {pendingActions.map(
        (action) =>
          action.name === "emergency.raise" &&
          !releasedActions.includes(action) && (
            <HeldEmergencyCard key={action.payload.actionId} action={action} />
          ),
      )}
      {notices.map((notice) => (
        <DroppedNoticeCard key={notice.id} notice={notice} />
      ))}
      {releasedActions.length > 0 && (
        <View>
          <SectionLabel role="heading">
            {t("waiting", { count: releasedActions.length })}
          </SectionLabel>
          {releasedActions.map((action) => (
            <ActionRow key={action.payload.actionId} action={action} />
          ))}
        </View>
      )}
      {pendingActions.length === 0 && notices.length === 0 && (
        <EmptyState
          icon="check-all"
          title={t("empty.title")}
          message={t("empty.message")}
        />
      )}
    </Screen>
  );
}
