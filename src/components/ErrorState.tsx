import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

interface Props {
  onRetry(): void;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, title, message }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={title ?? t("error.title")}
      message={message ?? t("error.message")}
      action={{ label: t("actions.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
