import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { ErrorState } from "../../../components/ErrorState";
import { FieldError } from "../../../components/FieldError";
import { LoadingState } from "../../../components/LoadingState";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/Sheet";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { getApiErrorMessage } from "../../../core/i18n/errorMessages";
import { knownScreensAtom } from "../../../core/state/screens";
import { showAtom } from "../../../core/state/show";
import { useAppServices } from "../../../hooks/useAppServices";
import { useShows } from "../../../hooks/useShows";
import { useToast } from "../../../hooks/useToast";
import { formatShowDate } from "../../../models/calendarDate";
import type { RootScreenProps } from "../../../navigation/types";

/** Moves another show's screens to the open show's stages of the same name. */
export function MoveScreensScreen({
  navigation,
}: RootScreenProps<"MoveScreens">) {
  const { t } = useTranslation("pairedScreens");
  const { api } = useAppServices();
  const showToast = useToast();
  const openShow = useAtomValue(showAtom);
  const screens = useAtomValue(knownScreensAtom);
  const shows = useShows();
  const move = useMutation({
    mutationFn: ({
      showId,
      fromShowId,
    }: {
      showId: string;
      fromShowId: string;
    }) => api.moveScreens(showId, { fromShowId }),
    onSuccess({ movedCount, unmatchedScreenNames }) {
      if (movedCount > 0)
        showToast({ message: t("move.moved", { count: movedCount }) });
      if (unmatchedScreenNames.length === 0 && navigation.isFocused())
        navigation.goBack();
    },
  });
  const unmatchedNames = move.data?.unmatchedScreenNames ?? [];
  const sources = (shows.data ?? [])
    .map((show) => ({
      show,
      count: screens.filter(({ showId }) => showId === show.id).length,
    }))
    .filter(({ show, count }) => count > 0 && show.id !== openShow?.id);

  return (
    <Sheet title={t("move.title")} subtitle={t("move.subtitle")}>
      {shows.isPending && <LoadingState />}
      {shows.isError && !shows.data && <ErrorState onRetry={shows.refetch} />}
      {shows.data && sources.length === 0 && (
        <AppText variant="bodyLarge" tone="muted">
          {t("move.none")}
        </AppText>
      )}
      {openShow &&
        sources.map(({ show, count }) => (
          <View
            key={show.id}
            role="region"
            aria-label={show.name}
            style={styles.source}
          >
            <View>
              <AppText variant="titleMedium" numberOfLines={2}>
                {show.name}
              </AppText>
              <AppText tone={show.isLive ? "warning" : "muted"}>
                {[formatShowDate(show.date), show.isLive && t("move.isLive")]
                  .filter(Boolean)
                  .join(" · ")}
              </AppText>
            </View>
            <TwoTapButton
              variant="tonal"
              icon="swap-horizontal"
              label={t("move.action", { count })}
              effect={t("move.effect", { showName: openShow.name })}
              isLoading={move.isPending}
              targetKey={openShow.id}
              onConfirm={() =>
                move.mutate({ showId: openShow.id, fromShowId: show.id })
              }
            />
          </View>
        ))}
      {move.error && <FieldError message={getApiErrorMessage(move.error)} />}
      {unmatchedNames.length > 0 && (
        <Notice
          title={t("move.unmatchedTitle", { count: unmatchedNames.length })}
          message={t("move.unmatched", { names: unmatchedNames.join(", ") })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ source: { gap: spacing.sm } });
