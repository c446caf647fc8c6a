import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { PickedFile } from "../../../core/adapters/DeviceAdapters";
import { ApiError } from "../../../core/api/ApiError";
import { useAppServices } from "../../../hooks/useAppServices";

const MAX_FILE_BYTES = 5 * 1024 * 1024;

interface PreviewRequest {
  file: PickedFile;
  /** The stage of a file that has no stage column. */
  stageId?: string;
}

/** Uploads a file, and reads the stages and time zone that its preview is drawn with. */
export function useImportPreview(showId: string) {
  const { t } = useTranslation("importer");
  const { api } = useAppServices();
  return useMutation({
    gcTime: 0,
    async mutationFn({ file, stageId }: PreviewRequest) {
      if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) {
        throw new ApiError({
          code: "too_large",
          message: t("source.tooLarge"),
        });
      }
      const form = new FormData();
      file.appendTo(form, "file");
      if (stageId) {
        form.append("stageId", stageId);
      }
      const [preview, snapshot] = await Promise.all([
        api.createImport(showId, form),
        api.getSnapshot(showId),
      ]);
      return { preview, snapshot };
    },
  });
}
