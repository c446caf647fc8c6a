import { useTranslation } from "react-i18next";

import { layoutStyles } from "../../../components/layoutStyles";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { useAppServices } from "../../../hooks/useAppServices";
import { useSendAction } from "../../../hooks/useSendAction";
import type { Action } from "../../../models/Action";
import { DecisionCard } from "./DecisionCard";

interface Props {
  action: Extract<Action, { name: "emergency.raise" }>;
}

export function HeldEmergencyCard({ action }: Props) {
  const { t } = useTranslation("sync");
  const { sync } = useAppServices();
  const sendAction = useSendAction();
  const { actionId, showId, emergencyId } = action.payload;
  return (
    <DecisionCard
      title={t("held.title")}
      message={t("held.message")}
      actions={[action]}
    >
      <TwoTapButton
        label={t("held.clear")}
        effect={t("held.clearEffect")}
        onConfirm={() =>
          sendAction({
            name: "emergency.clear",
            payload: { showId, emergencyId },
          })
        }
        style={layoutStyles.fill}
      />
      <TwoTapButton
        variant="emergency"
        label={t("held.send")}
        effect={t("held.sendEffect")}
        onConfirm={() => sync.releaseHeldAction(actionId)}
        style={layoutStyles.fill}
      />
    </DecisionCard>
  );
}
