import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

interface Props {
  onRetry(): void;
  title?: string;
  message?: string;
  children?: ReactNode;
}

export function ErrorState({ onRetry, title, message, children }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={title ?? t("error.title")}
      message={message ?? t("error.message")}
      action={{ label: t("actions.retry"), icon: "refresh", onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}
