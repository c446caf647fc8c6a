import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { formatCountdown } from "../../../models/countdown";
import { useSecondsUntil } from "../hooks/useSecondsUntil";

interface Props {
  label: string;
  /** The end of a rate limit, until which the button shows the wait. */
  retryAtMs?: number;
  isLoading?: boolean;
  onPress(): void;
}

export function SubmitButton({ label, retryAtMs, isLoading, onPress }: Props) {
  const { t } = useTranslation("auth");
  const waitSeconds = useSecondsUntil(retryAtMs);
  const isWaiting = waitSeconds > 0;
  return (
    <Button
      label={
        isWaiting ? t("retryIn", { time: formatCountdown(waitSeconds) }) : label
      }
      variant="primary"
      isDisabled={isWaiting}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
