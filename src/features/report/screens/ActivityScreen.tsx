import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorState } from "../../../components/ErrorState";
import { layoutStyles } from "../../../components/layoutStyles";
import { LoadingState } from "../../../components/LoadingState";
import { Screen } from "../../../components/Screen";
import { useAppServices } from "../../../hooks/useAppServices";
import { useShowSnapshot } from "../../../hooks/useShowSnapshot";
import type { RootScreenProps } from "../../../navigation/types";
import { ActivityRow } from "../components/ActivityRow";
import { OutdatedNotice } from "../components/OutdatedNotice";
import { useRefetchOnShowChange } from "../hooks/useRefetchOnShowChange";

export function ActivityScreen({ route }: RootScreenProps<"Activity">) {
  const { showId } = route.params;
  const { t } = useTranslation(["report", "common"]);
  const { api } = useAppServices();
  const snapshot = useShowSnapshot(showId);
  const activity = useInfiniteQuery({
    queryKey: ["activity", showId],
    queryFn: ({ pageParam }) => api.listActivity(showId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  useRefetchOnShowChange(activity.refetch);
  const show = snapshot.data?.show;
  const entries = activity.data?.pages.flatMap((page) => page.entries);

  function renderContent() {
    if (!show || !entries) {
      return snapshot.isError || activity.isError ? (
        <ErrorState
          onRetry={() => Promise.all([snapshot.refetch(), activity.refetch()])}
        />
      ) : (
        <LoadingState />
      );
    }
    if (entries.length === 0) {
      return (
        <EmptyState
          icon="history"
          title={t("activity.emptyTitle")}
          message={t("activity.emptyMessage")}
        />
      );
    }
    return (
      <FlatList
        data={entries}
        renderItem={({ item, index }) => (
          <ActivityRow
            entry={item}
            newerEntry={entries[index - 1]}
            timeZone={show.timeZone}
          />
        )}
        ListHeaderComponent={
          activity.isRefetchError ? (
            <OutdatedNotice onRetry={activity.refetch} />
          ) : undefined
        }
        ListFooterComponent={
          activity.hasNextPage ? (
            <Button
              label={
                activity.isFetchNextPageError
                  ? t("common:actions.retry")
                  : t("activity.loadOlder")
              }
              isCompact
              isLoading={activity.isFetchingNextPage}
              onPress={activity.fetchNextPage}
            />
          ) : undefined
        }
        contentContainerStyle={[layoutStyles.column, styles.list]}
      />
    );
  }

  return (
    <Screen
      title={t("activity.title")}
      subtitle={show?.name}
      isScrollable={false}
      hasConnectionBanner
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
});
