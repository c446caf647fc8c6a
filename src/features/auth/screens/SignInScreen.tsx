import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { Screen } from "../../../components/Screen";
import { TextField } from "../../../components/TextField";
import { useAppServices } from "../../../hooks/useAppServices";
import { StepHeading } from "../components/StepHeading";
import { SubmitButton } from "../components/SubmitButton";
import { useFailureMessage } from "../hooks/useFailureMessage";
import { useSignInRequest } from "../hooks/useSignInRequest";
import { isRetryable } from "../signInFailure";

/** Detects only typing errors. The server decides whether an address is valid. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

export function SignInScreen() {
  const { t } = useTranslation(["auth", "common"]);
  const navigation = useNavigation();
  const { adapters, api } = useAppServices();
  const [text, setText] = useState("");
  const { failure, isPending, isSlow, runRequest, setFailure } =
    useSignInRequest();
  const failureMessage = useFailureMessage(failure);
  const email = text.trim();

  function handleChangeText(value: string) {
    setText(value);
    setFailure(null);
  }

  function requestCode() {
    if (!EMAIL_PATTERN.test(email)) {
      setFailure({ kind: "invalidEmail" });
      return;
    }
    runRequest(async () => {
      await api.requestSignInCode({ email });
      if (navigation.isFocused()) {
        const sentAtMs = adapters.clock.getWallTimeMs();
        navigation.navigate("SignInCode", { email, sentAtMs });
      }
    });
  }

  return (
    <Screen>
      <StepHeading
        title={t("email.title")}
        description={t("email.description")}
      />
      <TextField
        label={t("email.label")}
        placeholder={t("email.placeholder")}
        value={text}
        error={failureMessage}
        hint={isSlow ? t("slow") : undefined}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        inputMode="email"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={requestCode}
      />
      <SubmitButton
        label={t(
          isRetryable(failure) ? "common:actions.retry" : "email.submit",
        )}
        retryAtMs={failure?.retryAtMs}
        isLoading={isPending}
        onPress={requestCode}
      />
      {failure?.kind === "rateLimited" && (
        <Button
          label={t("email.hasCode")}
          variant="text"
          onPress={() => navigation.navigate("SignInCode", { email })}
        />
      )}
    </Screen>
  );
}
