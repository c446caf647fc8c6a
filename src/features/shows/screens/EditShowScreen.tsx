import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ErrorState } from "../../../components/ErrorState";
import { LoadingState } from "../../../components/LoadingState";
import { Screen } from "../../../components/Screen";
import { getApiErrorMessage } from "../../../core/i18n/errorMessages";
import { useAppServices } from "../../../hooks/useAppServices";
import type { RootScreenProps } from "../../../navigation/types";
import { EditShowForm } from "../components/EditShowForm";

export function EditShowScreen({ route }: RootScreenProps<"EditShow">) {
  const { t } = useTranslation("shows");
  const { api } = useAppServices();
  const { showId } = route.params;
  const { data, error, refetch } = useQuery({
    queryKey: ["editedShow", showId],
    queryFn: () => api.getSnapshot(showId),
    // The form must start from the current version, never from a cached one.
    gcTime: 0,
  });

  if (data) {
    return <EditShowForm initialSnapshot={data} />;
  }
  return (
    <Screen title={t("menu.edit")} isScrollable={false}>
      {error ? (
        <ErrorState message={getApiErrorMessage(error)} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
