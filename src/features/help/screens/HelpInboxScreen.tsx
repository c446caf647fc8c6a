import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { HistoryRow } from "../../../components/HistoryRow";
import { Screen } from "../../../components/Screen";
import { SectionLabel } from "../../../components/SectionLabel";
import { helpRequestsAtom } from "../../../core/state/show";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { parseInstant } from "../../../models/instant";
import { HelpRequestCard } from "../components/HelpRequestCard";

export function HelpInboxScreen() {
  const { t } = useTranslation("help");
  const formatTime = useTimeFormatter();
  // Oldest first: whoever has waited longest is on top, and a new request moves no button.
  const requests = [...useAtomValue(helpRequestsAtom)].sort(
    (left, right) =>
      parseInstant(left.createdAt) - parseInstant(right.createdAt),
  );
  const unresolvedRequests = requests.filter(
    ({ state }) => state !== "resolved",
  );
  const resolvedRequests = requests
    .filter(({ state }) => state === "resolved")
    .reverse();
  return (
    <Screen title={t("title")} hasConnectionBanner>
      {unresolvedRequests.length === 0 && (
        <EmptyState
          icon="hand-back-right-outline"
          title={t("empty.title")}
          message={t("empty.message")}
        />
      )}
      {unresolvedRequests.map((request) => (
        <HelpRequestCard key={request.id} request={request} />
      ))}
      {resolvedRequests.length > 0 && (
        <View role="list" aria-label={t("resolved")}>
          <SectionLabel>{t("resolved")}</SectionLabel>
          {resolvedRequests.map(
            ({
              id,
              reason,
              stageName,
              handledByName,
              handledAt,
              createdAt,
            }) => (
              <HistoryRow
                key={id}
                title={reason}
                description={[
                  stageName,
                  t("resolvedBy", { name: handledByName }),
                  formatTime(handledAt ?? createdAt),
                ].join(" · ")}
              />
            ),
          )}
        </View>
      )}
    </Screen>
  );
}
