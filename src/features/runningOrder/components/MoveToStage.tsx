import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { SectionLabel } from "../../../components/SectionLabel";
import { TwoTapButton } from "../../../components/TwoTapButton";
import { stagesAtom } from "../../../core/state/show";
import { useSendAction } from "../../../hooks/useSendAction";
import { useToast } from "../../../hooks/useToast";
import { MAX_SET_COUNT } from "../../../models/limits";
import { createMoveDraft } from "../../../models/orderDrafts";
import type { Stage, StageSet } from "../../../models/protocol";

interface Props {
  showId: string;
  set: StageSet;
  isDisabled: boolean;
  onClose(): void;
}

export function MoveToStage({ showId, set, isDisabled, onClose }: Props) {
  const { t } = useTranslation("runningOrder");
  const sendAction = useSendAction();
  const showToast = useToast();
  const otherStages = useAtomValue(stagesAtom).filter(
    ({ id }) => id !== set.stageId,
  );

  async function moveSet(stage: Stage) {
    if (stage.sets.length >= MAX_SET_COUNT) {
      showToast({ message: t("form.stageFull", { count: MAX_SET_COUNT }) });
      return;
    }
    onClose();
    if (await sendAction(createMoveDraft(showId, set, stage))) {
      showToast({
        message: t("setActions.moved", {
          artist: set.artist,
          stageName: stage.name,
        }),
      });
    }
  }

  if (otherStages.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionLabel role="heading">{t("setActions.moveTitle")}</SectionLabel>
      <View style={styles.stages}>
        {otherStages.map((stage) => (
          <TwoTapButton
            key={stage.id}
            isCompact
            variant="outlined"
            label={stage.name}
            accessibilityLabel={t("setActions.move", { stageName: stage.name })}
            effect={t("setActions.moveEffect")}
            targetKey={set.version}
            isDisabled={isDisabled}
            onConfirm={() => moveSet(stage)}
            style={styles.stage}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  stages: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  stage: { flexBasis: "40%", flexGrow: 1 },
});
