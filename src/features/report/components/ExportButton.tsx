import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { layoutStyles } from "../../../components/layoutStyles";
import { getApiErrorMessage } from "../../../core/i18n/errorMessages";
import { logError } from "../../../core/logError";
import { useAppServices } from "../../../hooks/useAppServices";
import { useToast } from "../../../hooks/useToast";
import type { Show } from "../../../models/protocol";

/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_NAME_LENGTH = 50;

interface Props {
  kind: "order" | "report";
  show: Show;
}

function convertToFileName(name: string): string {
  const safeName = name.replace(/[\s/\\:*?"<>|%#.]+/g, " ");
  return [...safeName].slice(0, MAX_NAME_LENGTH).join("").trim();
}

export function ExportButton({ kind, show }: Props) {
  const { t } = useTranslation("report");
  const { api, adapters } = useAppServices();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const fetchCsv = kind === "order" ? api.exportOrder : api.exportReport;
      const content = await fetchCsv(show.id);
      await adapters.files.shareCsv({
        name: t(`export.${kind}FileName`, {
          showName: convertToFileName(show.name),
        }),
        // Decoding the response drops the byte order mark, which Excel needs.
        content: content.replace(/^\uFEFF?/, "\uFEFF"),
      });
    },
    onError(error) {
      logError("Exporting a CSV file", error);
      const cause = getApiErrorMessage(error);
      showToast({ message: t("export.failed", { cause }) });
    },
  });
  return (
    <Button
      label={t(`export.${kind}`)}
      accessibilityLabel={t(`export.${kind}Label`)}
      icon="export-variant"
      variant={kind === "report" ? "primary" : "neutral"}
      isLoading={isPending}
      onPress={() => mutate()}
      style={layoutStyles.fill}
    />
  );
}
