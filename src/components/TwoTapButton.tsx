import { useTranslation } from "react-i18next";

import { useTwoTap } from "../hooks/useTwoTap";
import { ArmedOverlay } from "./ArmedOverlay";
import { Button, type ButtonProps } from "./Button";

interface Props extends Omit<ButtonProps, "onPress" | "overlay"> {
  /** What the second tap does, shown under "Tap again". */
  effect: string;
  onConfirm(): void;
  /** Identifies what the control acts on. A change disarms it. */
  targetKey?: string | number;
}

export function TwoTapButton({
  effect,
  onConfirm,
  targetKey,
  ...buttonProps
}: Props) {
  const { t } = useTranslation();
  const { armedAtMs, handlePress } = useTwoTap(
    `${targetKey}:${buttonProps.label}:${buttonProps.isDisabled}`,
    onConfirm,
  );
  const armedProps = armedAtMs !== null && {
    accessibilityLabel: t("twoTap.armedLabel", { effect }),
    accessibilityHint: undefined,
    overlay: (
      <ArmedOverlay key={armedAtMs} armedAtMs={armedAtMs} effect={effect} />
    ),
  };
  return (
    <Button
      accessibilityHint={t("twoTap.hint")}
      {...buttonProps}
      {...armedProps}
      onPress={handlePress}
    />
  );
}
