import { useTranslation } from "react-i18next";

import type { IconName } from "../../../components/Icon";
import type { PermissionStatus } from "../../../core/adapters/Notifications";
import { StatusRow } from "./StatusRow";

interface Props {
  title: string;
  description?: string;
  icon: IconName;
  status: PermissionStatus | null;
}

export function PermissionRow({ status, ...rowProps }: Props) {
  const { t } = useTranslation("settings");
  return (
    <StatusRow
      {...rowProps}
      statusLabel={status && t(`permission.${status}`)}
      needsAttention={status === "denied"}
    />
  );
}
