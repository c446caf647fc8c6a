import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Button } from "../../../components/Button";
import { CodeInput } from "../../../components/CodeInput";
import { FieldError } from "../../../components/FieldError";
import { Screen } from "../../../components/Screen";
import type { RootScreenProps } from "../../../navigation/types";
import { CodeStatus } from "../components/CodeStatus";
import { StepHeading } from "../components/StepHeading";
import { SubmitButton } from "../components/SubmitButton";
import { useCodeStep } from "../hooks/useCodeStep";
import { useFailureMessage } from "../hooks/useFailureMessage";
import { isRetryable } from "../signInFailure";

export function SignInCodeScreen({
  navigation,
  route,
}: RootScreenProps<"SignInCode">) {
  const { t } = useTranslation(["auth", "common"]);
  const { email, sentAtMs } = route.params;
  const step = useCodeStep(email, sentAtMs);
  const { codeFailure, resending, verification } = step;
  const codeMessage = useFailureMessage(codeFailure);
  const resendMessage = useFailureMessage(resending.failure);
  return (
    <Screen>
      <StepHeading
        title={t("code.title")}
        description={t(sentAtMs ? "code.sentTo" : "code.enterFor")}
        email={email}
      />
      <CodeInput
        label={t("code.label")}
        value={step.code}
        error={codeMessage}
        isDisabled={verification.isPending}
        onChange={step.changeCode}
        onComplete={step.verifyCode}
      />
      <CodeStatus
        expirySeconds={step.expirySeconds}
        resendWaitSeconds={step.resendWaitSeconds}
        isChecking={verification.isPending}
        isSlow={verification.isSlow || resending.isSlow}
      />
      {isRetryable(codeFailure) && (
        <SubmitButton
          label={t("common:actions.retry")}
          retryAtMs={codeFailure?.retryAtMs}
          onPress={() => step.verifyCode(step.code)}
        />
      )}
      <FieldError message={resendMessage} />
      <View>
        {step.resendWaitSeconds === 0 && (
          <Button
            label={t("code.resend")}
            variant={step.isCodeEnded ? "primary" : "text"}
            isCompact={!step.isCodeEnded}
            isLoading={resending.isPending}
            onPress={step.resendCode}
            style={step.isCodeEnded ? styles.mainAction : styles.link}
          />
        )}
        <Button
          label={t("code.changeAddress")}
          variant="text"
          isCompact
          onPress={navigation.goBack}
          style={styles.link}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainAction: { marginBottom: spacing.sm },
  // The negative margin aligns the label with the column's edge.
  link: { alignSelf: "flex-start", marginStart: -spacing.sm },
});
