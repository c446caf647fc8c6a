import { useTranslation } from "react-i18next";

import { useCueReceipt, useEmergencyReceipt } from "../hooks/useReceipt";
import type { Cue, Emergency } from "../models/protocol";
import type { Receipt } from "../models/receipts";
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

const MAX_NAMED_SCREEN_COUNT = 3;

interface Props {
  receipt: Receipt;
  noun: "monitors" | "screens";
  verb?: "shown" | "flash" | "clear";
  color?: string;
  numberOfLines?: number;
}

function ReceiptLine({ receipt, noun, verb = "shown", ...lineProps }: Props) {
  const { t } = useTranslation("cues");
  const { status, shownCount, targetCount, missingScreens } = receipt;
  const [icon, tone] = STATUS_STYLES[status];

  function getMissingText(): string {
    const names = missingScreens
      .slice(0, MAX_NAMED_SCREEN_COUNT)
      .map(({ name, isReachable }) =>
        isReachable ? name : t("receipt.offlineScreen", { name }),
      )
      .join(", ");
    const count = missingScreens.length - MAX_NAMED_SCREEN_COUNT;
    return count > 0
      ? t("receipt.missingMore", { names, count })
      : t("receipt.missing", { names });
  }

  function getText(): string {
    if (status === "noScreens") return t(`receipt.none.${noun}`);
    if (status !== "complete" && status !== "partial")
      return t(`receipt.${status}`);
    const countText = t(`receipt.${verb}`, {
      fraction: t(`receipt.${noun}`, { shownCount, count: targetCount }),
    });
    return status === "complete"
      ? countText
      : `${countText}\n${getMissingText()}`;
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

/** Says which screens have drawn `emergency`, from their own reports. */
export function EmergencyReceiptLine({
  emergency,
  color,
}: {
  emergency: Emergency;
  color?: string;
}) {
  const receipt = useEmergencyReceipt(emergency);
  return <ReceiptLine receipt={receipt} noun="screens" color={color} />;
}
