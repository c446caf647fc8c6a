import { useTranslation } from "react-i18next";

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
  } as const;
  return form.isValid ? (
    <TwoTapButton
      {...appearance}
      effect={label}
      targetKey={`${form.stageId}:${form.text}`}
      onConfirm={form.send}
    />
  ) : (
    <Button {...appearance} onPress={onInvalid} />
  );
}
