import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { CueButtons } from "../../../components/CueButtons";
import { Sheet } from "../../../components/Sheet";
import { useStage } from "../../../hooks/useStage";
import { getStageCue } from "../../../models/displayContent";
import type { CueKind, Stage } from "../../../models/protocol";
import type { RootScreenProps } from "../../../navigation/types";
import { CueHistoryList } from "../components/CueHistoryList";
import { CueSheetHeader } from "../components/CueSheetHeader";
import { CustomCueForm } from "../components/CustomCueForm";
import { getRecentTexts } from "../cueHistory";
import { useCueHistory } from "../hooks/useCueHistory";
import { useSendCue } from "../hooks/useSendCue";

export function CueSheetScreen({ route }: RootScreenProps<"CueSheet">) {
  const { t } = useTranslation("cues");
  const stage = useStage(route.params.stageId);
  return stage ? (
    <CueSheet stage={stage} />
  ) : (
    <Sheet title={t("stageMissing.title")} subtitle={t("stageMissing.message")}>
      {null}
    </Sheet>
  );
}

function CueSheet({ stage }: { stage: Stage }) {
  const { t } = useTranslation("cues");
  const history = useCueHistory(stage);
  const { sendCue, targetKey } = useSendCue(stage);
  const cueInForce = getStageCue(stage);
  const buttonProps = {
    cueInForce,
    targetKey,
    getEffect: (kind: CueKind) => t(`effect.${kind}`),
    onSend: (kind: CueKind) => sendCue(kind),
  };
  return (
    <Sheet
      title={t("title", { stageName: stage.name })}
      header={
        <CueSheetHeader
          stage={stage}
          latestCue={
            history.cues.find(({ screenId }) => screenId === null) ?? null
          }
        />
      }
    >
      <View style={styles.controls}>
        <CueButtons
          {...buttonProps}
          isLarge
          kinds={["wrap_up", "final_song"]}
        />
        <CustomCueForm
          stage={stage}
          recentTexts={getRecentTexts(history.cues)}
        />
        <CueButtons {...buttonProps} kinds={["flash", "blackout", "clear"]} />
      </View>
      <CueHistoryList history={history} activeCueId={cueInForce?.id} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
});
