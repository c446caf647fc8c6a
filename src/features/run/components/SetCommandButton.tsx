import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { TwoTapButton } from "../../../components/TwoTapButton";
import { useSendAction } from "../../../hooks/useSendAction";
import type { SetCommand, StageSet } from "../../../models/protocol";
import {
  createSetDraft,
  type SetCommandFields,
} from "../../../models/setDrafts";

interface Props extends Omit<
  ComponentProps<typeof TwoTapButton>,
  "onConfirm" | "targetKey"
> {
  set: StageSet;
  command: SetCommand["command"];
  fields?: SetCommandFields;
  onSent?(): void;
}

/** Sends one command for `set`. It disarms when the set or the command's fields change. */
export function SetCommandButton({
  set,
  command,
  fields,
  onSent,
  ...buttonProps
}: Props) {
  const { t } = useTranslation("run");
  const sendAction = useSendAction();
  const draft = createSetDraft(set, command, fields);

  async function sendCommand() {
    if (await sendAction(draft)) onSent?.();
  }

  return (
    <TwoTapButton
      {...buttonProps}
      // Every card has the same labels, so a screen reader also needs the set.
      accessibilityHint={t("control.hint", { artist: set.artist })}
      targetKey={JSON.stringify(draft)}
      onConfirm={sendCommand}
    />
  );
}
