import { useFocusEffect } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorState } from "../../../components/ErrorState";
import { FloatingButton } from "../../../components/FloatingButton";
import { LoadingState } from "../../../components/LoadingState";
import { TabScreen } from "../../../components/TabScreen";
import { showAtom } from "../../../core/state/show";
import { useRefreshShows, useShows } from "../../../hooks/useShows";
import { useToast } from "../../../hooks/useToast";
import type { TabScreenProps } from "../../../navigation/types";
import { ShowList } from "../components/ShowList";

export function ShowsScreen({ navigation }: TabScreenProps<"Shows">) {
  const { t } = useTranslation("shows");
  const { data: shows, isError, refetch } = useShows();
  const openShow = useAtomValue(showAtom);
  const showToast = useToast();
  // Set counts change without a `shows.changed` event.
  useFocusEffect(useRefreshShows());
  const createAction = {
    label: t("newShow"),
    icon: "plus",
    onPress: () => navigation.navigate("NewShow"),
  } as const;

  async function refreshShows() {
    if ((await refetch()).isError) {
      showToast({ message: t("refreshFailed") });
    }
  }

  function renderContent() {
    if (shows?.length) {
      return (
        <>
          <ShowList shows={shows} onRefresh={refreshShows} />
          <FloatingButton {...createAction} />
        </>
      );
    }
    if (shows) {
      return (
        <EmptyState
          icon="calendar-star"
          title={t("empty.title")}
          message={t("empty.message")}
          action={createAction}
        />
      );
    }
    return isError ? (
      <ErrorState onRetry={refetch}>
        {openShow && (
          <Button
            variant="text"
            label={t("returnToShow", { name: openShow.name })}
            onPress={() => navigation.navigate("Run")}
          />
        )}
      </ErrorState>
    ) : (
      <LoadingState />
    );
  }

  return <TabScreen title={t("title")}>{renderContent()}</TabScreen>;
}
