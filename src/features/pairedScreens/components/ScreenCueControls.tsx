import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { CueButtons } from "../../../components/CueButtons";
import { CueReceiptLine } from "../../../components/ReceiptLine";
import { drawnStateAtom } from "../../../core/state/show";
import { useReceiptCue } from "../../../hooks/useReceipt";
import { useSendAction } from "../../../hooks/useSendAction";
import { isLaterCue } from "../../../models/applyCue";
import {
  getScreenCue,
  type ScreenIdentity,
} from "../../../models/displayContent";
import type { Cue, Stage } from "../../../models/protocol";

interface Props {
  screen: ScreenIdentity;
  stage: Stage;
}

/** Flash, Blackout and Clear for one screen, with their receipt. */
export function ScreenCueControls({ screen, stage }: Props) {
  const { t } = useTranslation("pairedScreens");
  const sendAction = useSendAction();
  const screenId = screen.id;
  const { flashes } = useAtomValue(drawnStateAtom);
  const latestCue = [...stage.screenCues, ...flashes]
    .filter((cue) => cue.screenId === screenId)
    .reduce<Cue | null>(
      (latest, cue) => (isLaterCue(cue, latest) ? cue : latest),
      null,
    );
  const cueInForce = getScreenCue(stage, screen);
  const receiptCue = useReceiptCue(
    latestCue,
    cueInForce?.screenId === screenId ? cueInForce : null,
  );
  return (
    <View style={styles.controls}>
      <CueButtons
        kinds={["flash", "blackout", "clear"]}
        cueInForce={cueInForce}
        targetKey={stage.id}
        getEffect={(kind) => t(`cueEffect.${kind}`)}
        onSend={(kind) =>
          sendAction({
            name: "cue.send",
            payload: { stageId: stage.id, kind, screenId },
          })
        }
      />
      <View style={styles.receipt}>
        {receiptCue ? (
          <CueReceiptLine cue={receiptCue} numberOfLines={2} />
        ) : (
          <AppText tone="muted">{t("cueHint")}</AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  // Reserved, so that a receipt moves nothing below it.
  receipt: { minHeight: 40 },
});
