import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { HistoryRow } from "../../../components/HistoryRow";
import { SectionLabel } from "../../../components/SectionLabel";
import { useAppServices } from "../../../hooks/useAppServices";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import type { Emergency } from "../../../models/protocol";

interface Props {
  showId: string;
}

export function EmergencyHistory({ showId }: Props) {
  const { t } = useTranslation(["emergency", "common"]);
  const { api, sync } = useAppServices();
  const formatTime = useTimeFormatter();
  const {
    data,
    isPending,
    isError,
    hasNextPage,
    isFetching,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: ["emergencies", showId],
    queryFn: ({ pageParam }) => api.listEmergencies(showId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  useEffect(
    () =>
      sync.subscribeToEvents(
        ({ name }) => name === "emergency.cleared" && refetch(),
      ),
    [refetch, sync],
  );
  const emergencies = (data?.pages ?? [])
    .flatMap((page) => page.emergencies)
    .filter(({ active }) => !active);

  function describeEmergency({
    stageName,
    raisedByName,
    raisedAt,
    clearedAt,
    clearedByName,
  }: Emergency): string {
    const time = formatTime(clearedAt ?? raisedAt);
    return [
      stageName ?? t("allStages"),
      `${raisedByName} ${formatTime(raisedAt)}`,
      clearedByName
        ? t("history.clearedBy", { name: clearedByName, time })
        : t("history.clearedAutomatically"),
    ].join(" · ");
  }

  return (
    <View role="list" aria-label={t("history.title")}>
      <SectionLabel>{t("history.title")}</SectionLabel>
      {emergencies.map((emergency) => (
        <HistoryRow
          key={emergency.id}
          title={emergency.text || t("history.unknownText")}
          description={describeEmergency(emergency)}
        />
      ))}
      {isPending && <AppText tone="muted">{t("common:loading")}</AppText>}
      {data && !isError && emergencies.length === 0 && (
        <AppText tone="muted">{t("history.empty")}</AppText>
      )}
      {isError && <AppText tone="muted">{t("history.error")}</AppText>}
      {isError && (
        <Button
          isCompact
          variant="text"
          label={t("common:actions.retry")}
          isLoading={isFetching}
          onPress={refetch}
        />
      )}
      {hasNextPage && !isError && (
        <Button
          isCompact
          variant="text"
          label={t("history.earlier")}
          isLoading={isFetching}
          onPress={fetchNextPage}
        />
      )}
    </View>
  );
}
