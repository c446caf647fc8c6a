import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Sheet } from "../../../components/Sheet";
import { useStage } from "../../../hooks/useStage";
import { getStageCue } from "../../../models/displayContent";
import type { Stage } from "../../../models/protocol";
import type { RootScreenProps } from "../../../navigation/types";
import { CueButtons } from "../components/CueButtons";
import { CueHistoryList } from "../components/CueHistoryList";
import { CueSheetHeader } from "../components/CueSheetHeader";
import { CustomCueForm } from "../components/CustomCueForm";
import { getRecentTexts } from "../cueHistory";
import { useCueHistory } from "../hooks/useCueHistory";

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
  return (
    <Sheet
      title={t("title", { stageName: stage.name })}
      header={
        <CueSheetHeader
          stage={stage}
          latestCue={history.cues.find(({ screenId }) => screenId === null)}
        />
      }
    >
      <View style={styles.controls}>
        <CueButtons isLarge stage={stage} kinds={["wrap_up", "final_song"]} />
        <CustomCueForm
          stage={stage}
          recentTexts={getRecentTexts(history.cues)}
        />
        <CueButtons stage={stage} kinds={["flash", "blackout", "clear"]} />
      </View>
      <CueHistoryList history={history} activeCueId={getStageCue(stage)?.id} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
});
