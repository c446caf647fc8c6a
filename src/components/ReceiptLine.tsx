import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../app/theme";
import {
  formatScreenNames,
  MAX_NAMED_SCREEN_COUNT,
} from "../core/i18n/formatScreenNames";
import { useCueReceipt, useEmergencyReceipt } from "../hooks/useReceipt";
import type { Cue, Emergency } from "../models/protocol";
import type { Receipt } from "../models/receipts";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { StatusLine } from "./StatusLine";
import type { Tone } from "./tone";

const STATUS_STYLES = {
  noScreens: ["monitor-off", "warning"],
  sending: ["progress-clock", "muted"],
  queued: ["tray-full", "warning"],
  hiddenByEmergency: ["alert-octagon", "warning"],
  partial: ["alert", "warning"],
  complete: ["check-all", "running"],
} as const satisfies Record<Receipt["status"], [IconName, Tone]>;

interface Props {
  receipt: Receipt;
  noun: "monitors" | "screens";
  verb?: "shown" | "flash" | "clear";
  maxNameCount?: number;
  color?: string;
  numberOfLines?: number;
}

function ReceiptLine({
  receipt,
  noun,
  verb = "shown",
  maxNameCount,
  ...lineProps
}: Props) {
  const { t } = useTranslation("cues");
  const { status, shownCount, targetCount, missingScreens } = receipt;
  const [icon, tone] = STATUS_STYLES[status];

  function getText(): string {
    if (status === "noScreens") return t(`receipt.none.${noun}`);
    if (status !== "complete" && status !== "partial")
      return t(`receipt.${status}`);
    const countText = t(`receipt.${verb}`, {
      fraction: t(`receipt.${noun}`, { shownCount, count: targetCount }),
    });
    if (status === "complete") return countText;
    const names = formatScreenNames(missingScreens, maxNameCount);
    return `${countText}\n${t("receipt.missing", { names })}`;
  }

  return <StatusLine icon={icon} text={getText()} tone={tone} {...lineProps} />;
}

/** Says which screens have drawn `cue`, from their own reports. */
export function CueReceiptLine({
  cue,
  numberOfLines,
}: {
  cue: Cue;
  numberOfLines?: number;
}) {
  const { kind, screenId } = cue;
  return (
    <ReceiptLine
      receipt={useCueReceipt(cue)}
      numberOfLines={numberOfLines}
      noun={screenId === null ? "monitors" : "screens"}
      verb={kind === "flash" || kind === "clear" ? kind : "shown"}
    />
  );
}

/** Says which screens have drawn `emergency`, from their own reports, on its red card. */
export function EmergencyReceiptLine({ emergency }: { emergency: Emergency }) {
  const { t } = useTranslation("cues");
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const receipt = useEmergencyReceipt(emergency);
  const count = receipt.missingScreens.length;
  return (
    <>
      <ReceiptLine
        receipt={receipt}
        noun="screens"
        color={colors.onEmergency}
        maxNameCount={isExpanded ? count : undefined}
      />
      {receipt.status === "partial" && count > MAX_NAMED_SCREEN_COUNT && (
        <Button
          isCompact
          variant="emergency"
          icon={isExpanded ? "chevron-up" : "chevron-down"}
          label={
            isExpanded
              ? t("receipt.showFewer")
              : t("receipt.showAll", { count })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
