import { useTranslation } from "react-i18next";

import type { SignInFailure } from "../signInFailure";
import { useSecondsUntil } from "./useSecondsUntil";

/** Returns null with no failure, and once a rate limit has ended. */
export function useFailureMessage(failure: SignInFailure | null) {
  const { t } = useTranslation("auth");
  const waitSeconds = useSecondsUntil(failure?.retryAtMs);
  if (!failure || (failure.retryAtMs && waitSeconds === 0)) {
    return null;
  }
  if (failure.kind === "rateLimited") {
    // Minutes, so that a screen reader does not announce it every second.
    const count = Math.max(1, Math.ceil(waitSeconds / 60));
    return t("failure.rateLimited", { count });
  }
  return failure.kind === "wrongCode" && failure.attemptsLeft
    ? t("failure.wrongCodeWithAttempts", { count: failure.attemptsLeft })
    : t(`failure.${failure.kind}`);
}
