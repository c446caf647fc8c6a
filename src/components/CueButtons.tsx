import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../app/spacing";
import type { Cue, CueKind } from "../models/protocol";
import { CUE_ICONS } from "./cueIcons";
import { TwoTapButton } from "./TwoTapButton";

interface Props<Kind extends CueKind> {
  kinds: Kind[];
  /** Its button is highlighted. It is also what Clear acts on, so a change disarms Clear. */
  cueInForce: Cue | null;
  /** A change disarms every button. */
  targetKey: string;
  getEffect(kind: Kind): string;
  onSend(kind: Kind): void;
  isLarge?: boolean;
}

/** A row of two-tap buttons for cues that need no text. */
export function CueButtons<Kind extends CueKind>({
  kinds,
  cueInForce,
  targetKey,
  getEffect,
  onSend,
  isLarge = false,
}: Props<Kind>) {
  const { t } = useTranslation("cues");

  function getButtonProps(kind: CueKind) {
    const sharedProps = { label: t(`kind.${kind}`), icon: CUE_ICONS[kind] };
    const isSelected = kind === cueInForce?.kind;
    return kind === "clear"
      ? ({
          ...sharedProps,
          variant: "outlined",
          targetKey: `${targetKey}:${cueInForce?.id}`,
        } as const)
      : ({
          ...sharedProps,
          isSelected,
          variant: isSelected ? "tonal" : "neutral",
          targetKey,
        } as const);
  }

  return (
    <View style={styles.row}>
      {kinds.map((kind) => (
        <TwoTapButton
          key={kind}
          {...getButtonProps(kind)}
          effect={getEffect(kind)}
          onConfirm={() => onSend(kind)}
          style={[styles.button, isLarge && styles.largeButton]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
  largeButton: { flexBasis: "40%", minHeight: sizes.control + spacing.base },
});
