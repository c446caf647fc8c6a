import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppServices } from "../../../hooks/useAppServices";
import { useToast } from "../../../hooks/useToast";
import { SECOND_MS } from "../../../models/instant";
import { CODE_LIFETIME_MS } from "../../../models/limits";
import { isRetryable, type SignInFailure } from "../signInFailure";
import { useSecondsUntil } from "./useSecondsUntil";
import { useSignInRequest } from "./useSignInRequest";

const RESEND_DELAY_MS = 30 * SECOND_MS;

/** `initialSentAtMs` is undefined when the code was requested at an unknown time. */
export function useCodeStep(email: string, initialSentAtMs?: number) {
  const { t } = useTranslation("auth");
  const { adapters, api, session } = useAppServices();
  const showToast = useToast();
  const verification = useSignInRequest();
  const resending = useSignInRequest();
  const [code, setCode] = useState("");
  const [sentAtMs, setSentAtMs] = useState(initialSentAtMs);

  const expirySeconds = useSecondsUntil(
    sentAtMs && sentAtMs + CODE_LIFETIME_MS,
  );
  const resendWaitSeconds = useSecondsUntil(
    resending.failure?.retryAtMs ?? (sentAtMs && sentAtMs + RESEND_DELAY_MS),
  );
  const hasTimedOut = sentAtMs !== undefined && expirySeconds === 0;
  const codeFailure: SignInFailure | null = hasTimedOut
    ? { kind: "expired" }
    : verification.failure;
  const isCodeEnded =
    codeFailure?.kind === "expired" || codeFailure?.kind === "tooManyAttempts";

  function changeCode(value: string) {
    setCode(value);
    if (!isCodeEnded) {
      verification.setFailure(null);
    }
  }

  async function verifyCode(value: string) {
    const failure = await verification.runRequest(() =>
      session.signIn(email, value),
    );
    if (failure && !isRetryable(failure)) {
      adapters.haptics.trigger("alert");
      setCode("");
    }
  }

  function resendCode() {
    return resending.runRequest(async () => {
      await api.requestSignInCode({ email });
      setSentAtMs(adapters.clock.getWallTimeMs());
      setCode("");
      verification.setFailure(null);
      showToast({ message: t("code.resent") });
    });
  }

  return {
    changeCode,
    code,
    codeFailure,
    expirySeconds: isCodeEnded ? 0 : expirySeconds,
    isCodeEnded,
    resendCode,
    resending,
    resendWaitSeconds,
    verification,
    verifyCode,
  };
}
