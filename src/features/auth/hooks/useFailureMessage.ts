import { useTranslation } from "react-i18next";

import type { SignInFailure } from "../signInFailure";
import { useSecondsUntil } from "./useSecondsUntil";

/** A longer wait is given in hours. */
const MAX_WAIT_MINUTES = 90;

/** Returns null with no failure, and once a rate limit has ended. */
export function useFailureMessage(failure: SignInFailure | null) {
  const { t } = useTranslation("auth");
  const waitSeconds = useSecondsUntil(failure?.retryAtMs);
  if (!failure || (failure.retryAtMs && waitSeconds === 0)) {
    return null;
  }
  if (failure.kind === "rateLimited") {
    // Not seconds, which a screen reader would announce one by one.
    const waitMinutes = Math.max(1, Math.ceil(waitSeconds / 60));
    return waitMinutes > MAX_WAIT_MINUTES
      ? t("failure.rateLimitedForHours", { count: Math.ceil(waitMinutes / 60) })
      : t("failure.rateLimited", { count: waitMinutes });
  }
  return failure.kind === "wrongCode" && failure.attemptsLeft
    ? t("failure.wrongCodeWithAttempts", { count: failure.attemptsLeft })
    : t(`failure.${failure.kind}`);
}
