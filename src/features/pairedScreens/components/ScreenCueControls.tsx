import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { CUE_ICONS } from "../../../components/cueIcons";
import { layoutStyles } from "../../../components/layoutStyles";
import { CueReceiptLine } from "../../../components/ReceiptLine";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { drawnStateAtom } from "../../../core/state/show";
import { useSendAction } from "../../../hooks/useSendAction";
import { isLaterCue } from "../../../models/applyCue";
import type { Cue, Stage } from "../../../models/protocol";

const CUE_KINDS = ["flash", "blackout", "clear"] as const;

interface Props {
  screenId: string;
  stage: Stage;
}

/** Flash, Blackout and Clear for one screen, with the receipt of the latest. */
export function ScreenCueControls({ screenId, stage }: Props) {
  const { t } = useTranslation(["pairedScreens", "cues"]);
  const sendAction = useSendAction();
  const latestCue = [
    ...stage.screenCues,
    ...useAtomValue(drawnStateAtom).flashes,
  ]
    .filter(
      (cue) => cue.screenId === screenId && isLaterCue(cue, stage.activeCue),
    )
    .reduce<Cue | null>(
      (latest, cue) => (isLaterCue(cue, latest) ? cue : latest),
      null,
    );
  return (
    <View style={styles.controls}>
      <View style={layoutStyles.row}>
        {CUE_KINDS.map((kind) => (
          <TwoTapButton
            key={kind}
            variant={kind === "clear" ? "outlined" : "neutral"}
            icon={CUE_ICONS[kind]}
            label={t(`cues:kind.${kind}`)}
            effect={t(`cueEffect.${kind}`)}
            targetKey={stage.id}
            onConfirm={() =>
              sendAction({
                name: "cue.send",
                payload: { stageId: stage.id, kind, screenId },
              })
            }
            style={styles.button}
          />
        ))}
      </View>
      <View style={styles.receipt}>
        {latestCue && <CueReceiptLine cue={latestCue} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  button: { flexBasis: "auto", flexGrow: 1, flexShrink: 1 },
  // Reserved, so that a receipt moves nothing below it.
  receipt: { minHeight: 20 },
});
