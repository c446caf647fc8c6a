import { getTextError } from "../../models/text";
import { ApiError } from "../api/ApiError";
import { i18n } from ".";

/** Returns the message for a failed HTTP call. `overrides` supplies a feature's own message for a code. */
export function getApiErrorMessage(
  error: unknown,
  overrides: Partial<Record<ApiError["code"], string>> = {},
): string {
  const code = error instanceof ApiError ? error.code : null;
  const override = code && overrides[code];
  if (override) {
    return override;
  }
  switch (code) {
    case "unreachable":
      return i18n.t("apiError.unreachable");
    case "stale":
    case "invalid_input":
    case "forbidden":
    case "not_found":
    case "rate_limited":
      return i18n.t(`actionError.${code}`);
    default:
      return i18n.t("apiError.unknown");
  }
}

/** Returns null when `text` is valid. */
export function getTextErrorMessage(
  text: string,
  maxLength: number,
  emptyMessage: string = i18n.t("textError.empty"),
): string | null {
  switch (getTextError(text, maxLength)) {
    case "empty":
      return emptyMessage;
    case "tooLong":
      return i18n.t("tooLong", { maxLength });
    case "invalidCharacter":
      return i18n.t("textError.invalidCharacter");
    case null:
      return null;
  }
}
