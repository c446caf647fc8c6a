import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "../../../app/spacing";
import { Button } from "../../../components/Button";
import { TwoTapButton } from "../../../components/TwoTapButton";
import type { EmergencyForm } from "../hooks/useEmergencyForm";

interface Props {
  form: EmergencyForm;
  onInvalid(): void;
}

/** With an invalid form the first tap says what is wrong, and nothing arms. */
export function SendEmergencyButton({ form, onInvalid }: Props) {
  const { t } = useTranslation("emergency");
  const label =
    form.stageId === null
      ? t("sendToAll")
      : t("sendToStage", { stageName: form.stageName ?? t("oneStage") });
  const appearance = {
    label,
    icon: "alert-octagon",
    variant: "emergency",
    numberOfLines: 2,
    style: styles.button,
  } as const;
  return form.isValid ? (
    <TwoTapButton
      {...appearance}
      // The field may be scrolled out of view, so the effect quotes it.
      effect={t("sendEffect", { label, text: form.text.trim() })}
      targetKey={`${form.stageId}:${form.text}`}
      onConfirm={form.send}
    />
  ) : (
    <Button {...appearance} onPress={onInvalid} />
  );
}

const styles = StyleSheet.create({
  // The armed button has three lines of text above its timeout bar.
  button: {
    minHeight: sizes.control + spacing.sm,
    paddingHorizontal: spacing.base,
  },
});
