import { useMutation } from "@tanstack/react-query";
import { format, parseISO } from "date-fns";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/AppText";
import { FieldError } from "../../../components/FieldError";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import { ShowMenuLinks } from "../../../components/ShowMenuLinks";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { getApiErrorMessage } from "../../../core/i18n/errorMessages";
import { openShowIdAtom } from "../../../core/state/show";
import { useAppServices } from "../../../hooks/useAppServices";
import { useShows } from "../../../hooks/useShows";
import { useToast } from "../../../hooks/useToast";
import type { RootScreenProps } from "../../../navigation/types";

export function ShowMenuScreen({
  navigation,
  route,
}: RootScreenProps<"ShowMenu">) {
  const { t } = useTranslation("shows");
  const { api, store, sync } = useAppServices();
  const showToast = useToast();
  const showId = route.params.show.id;
  const show =
    useShows().data?.find(({ id }) => id === showId) ?? route.params.show;
  const deletion = useMutation({
    mutationFn: () => api.deleteShow(showId),
    onSuccess() {
      if (store.get(openShowIdAtom) === showId) {
        sync.openShow(null);
      }
      showToast({ message: t("menu.deleted", { name: show.name }) });
    },
  });

  return (
    <Sheet
      title={show.name}
      subtitle={format(parseISO(show.date), "EEEE d MMMM yyyy")}
    >
      <View>
        <ListRow
          icon="pencil-outline"
          title={t("menu.edit")}
          description={t("menu.editDescription")}
          onPress={() => navigation.replace("EditShow", { showId })}
        />
        <ListRow
          icon="content-copy"
          title={t("menu.duplicate")}
          description={t("menu.duplicateDescription")}
          onPress={() => navigation.replace("DuplicateShow", { show })}
        />
        <ShowMenuLinks showId={showId} />
      </View>
      <TwoTapButton
        variant="danger"
        icon="trash-can-outline"
        label={t("menu.delete")}
        effect={t("menu.deleteEffect")}
        isDisabled={show.isLive}
        isLoading={deletion.isPending}
        onConfirm={() =>
          deletion.mutate(undefined, { onSuccess: () => navigation.goBack() })
        }
      />
      {show.isLive ? (
        <AppText tone="muted">{t("menu.deleteRefused")}</AppText>
      ) : (
        <FieldError
          message={
            deletion.error &&
            getApiErrorMessage(deletion.error, {
              invalid_state: t("menu.deleteRefused"),
            })
          }
        />
      )}
    </Sheet>
  );
}
