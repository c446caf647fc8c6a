import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../../app/spacing";
import { CUE_ICONS } from "../../../components/cueIcons";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { getStageCue } from "../../../models/displayContent";
import type { CueKind, Stage } from "../../../models/protocol";
import { useSendCue } from "../hooks/useSendCue";

interface Props {
  stage: Stage;
  kinds: CueKind[];
  isLarge?: boolean;
}

/** A row of cues that need no text. The one in force is highlighted. */
export function CueButtons({ stage, kinds, isLarge = false }: Props) {
  const { t } = useTranslation("cues");
  const { sendCue, targetKey } = useSendCue(stage);
  const activeKind = getStageCue(stage)?.kind;

  function getVariant(kind: CueKind) {
    if (kind === "clear") return "outlined";
    return kind === activeKind ? "tonal" : "neutral";
  }

  return (
    <View style={styles.row}>
      {kinds.map((kind) => (
        <TwoTapButton
          key={kind}
          label={t(`kind.${kind}`)}
          effect={t(`effect.${kind}`)}
          icon={CUE_ICONS[kind]}
          variant={getVariant(kind)}
          targetKey={targetKey}
          onConfirm={() => sendCue(kind)}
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
