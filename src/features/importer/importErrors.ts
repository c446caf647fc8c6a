import { ApiError } from "../../core/api/ApiError";
import { getApiErrorMessage } from "../../core/i18n/errorMessages";

/** The server's message for a refused file is written for the operator, with lines and limits. */
const FILE_ERROR_CODES: ApiError["code"][] = [
  "invalid_input",
  "invalid_state",
  "too_large",
];

export function isFileError(error: Error): boolean {
  return error instanceof ApiError && FILE_ERROR_CODES.includes(error.code);
}

export function getImportErrorMessage(error: Error): string {
  return isFileError(error) ? error.message : getApiErrorMessage(error);
}

/** Only a new preview can follow these. */
export function isOutdatedError(error: Error | null): boolean {
  return (
    error instanceof ApiError &&
    (error.code === "stale" || error.code === "not_found")
  );
}
