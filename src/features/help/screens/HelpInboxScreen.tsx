import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { HistoryRow } from "../../../components/HistoryRow";
import { LoadingState } from "../../../components/LoadingState";
import { Screen } from "../../../components/Screen";
import { SectionLabel } from "../../../components/SectionLabel";
import { connectionAtom } from "../../../core/state/connection";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { HelpRequestCard } from "../components/HelpRequestCard";
import { useInboxSections } from "../hooks/useInboxSections";

export function HelpInboxScreen() {
  const { t } = useTranslation("help");
  const formatTime = useTimeFormatter();
  const { cardRequests, historyRequests } = useInboxSections();
  return (
    <Screen title={t("title")} hasConnectionBanner>
      {cardRequests.length === 0 && <EmptyInbox />}
      {cardRequests.map((request) => (
        <HelpRequestCard key={request.id} request={request} />
      ))}
      {historyRequests.length > 0 && (
        <View role="list" aria-label={t("state.resolved")}>
          <SectionLabel>{t("state.resolved")}</SectionLabel>
          {historyRequests.map((request) => (
            <HistoryRow
              key={request.id}
              title={request.reason}
              description={[
                request.stageName,
                t("handler.resolved", { name: request.handledByName }),
                formatTime(request.handledAt ?? request.createdAt),
              ].join(" · ")}
            />
          ))}
        </View>
      )}
    </Screen>
  );
}

/** Only a connected device knows that there is no request. */
function EmptyInbox() {
  const { t } = useTranslation("help");
  const connection = useAtomValue(connectionAtom);
  if (connection === "connecting") return <LoadingState />;
  return (
    <EmptyState
      icon="hand-back-right-outline"
      title={t(`empty.${connection}.title`)}
      message={t(`empty.${connection}.message`)}
    />
  );
}
