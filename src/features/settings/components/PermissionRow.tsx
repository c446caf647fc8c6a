import { useTranslation } from "react-i18next";

import type { IconName } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import type { PermissionStatus } from "../../../core/adapters/Notifications";
import { StatusText } from "./StatusText";

interface Props {
  title: string;
  description?: string;
  icon: IconName;
  status: PermissionStatus | null;
}

export function PermissionRow({ status, ...rowProps }: Props) {
  const { t } = useTranslation("settings");
  return (
    <ListRow
      {...rowProps}
      trailing={
        status && (
          <StatusText
            label={t(`permission.${status}`)}
            needsAttention={status === "denied"}
          />
        )
      }
    />
  );
}
