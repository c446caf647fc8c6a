import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { CodeInput } from "../../../components/CodeInput";
import { Screen } from "../../../components/Screen";
import { ApiError } from "../../../core/api/ApiError";
import { i18n } from "../../../core/i18n";
import { getApiErrorMessage } from "../../../core/i18n/errorMessages";
import { useAppServices } from "../../../hooks/useAppServices";

const CODE_PATTERN = /^\d{6}$/;

function getPairErrorMessage(error: Error): string {
  const code = error instanceof ApiError ? error.code : null;
  switch (code) {
    case "code_expired":
    case "code_used":
    case "code_invalid":
    case "rate_limited":
      return i18n.t(`display:pair.error.${code}`);
    default:
      return getApiErrorMessage(error);
  }
}

export function EnterPairCodeScreen() {
  const { t } = useTranslation("display");
  const { session } = useAppServices();
  const [code, setCode] = useState("");
  const pairing = useMutation({
    mutationFn: (pairCode: string) => session.pairScreen(pairCode),
  });
  return (
    <Screen>
      <AppText role="heading" variant="headlineLarge">
        {t("pair.title")}
      </AppText>
      <AppText variant="bodyLarge" tone="muted">
        {t("pair.message")}
      </AppText>
      <CodeInput
        label={t("pair.codeLabel")}
        value={code}
        error={pairing.error && getPairErrorMessage(pairing.error)}
        isDisabled={pairing.isPending}
        onChange={(nextCode) => {
          pairing.reset();
          setCode(nextCode);
        }}
        onComplete={(completeCode) => pairing.mutate(completeCode)}
      />
      <Button
        label={t("pair.submit")}
        variant="primary"
        isDisabled={!CODE_PATTERN.test(code)}
        isLoading={pairing.isPending}
        onPress={() => pairing.mutate(code)}
      />
    </Screen>
  );
}
