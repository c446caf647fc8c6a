import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Card } from "../../../components/Card";
import { layoutStyles } from "../../../components/layoutStyles";
import { SectionLabel } from "../../../components/SectionLabel";
import { StagePinButton } from "../../../components/StagePinButton";
import { StateChip } from "../../../components/StateChip";
import { CARD_GAP } from "../../../hooks/useCardGrid";
import type { Show, Stage } from "../../../models/protocol";
import { findLiveSet, findNextSet } from "../../../models/stageSets";
import type { ControlLayout } from "../services/controlLayout";
import { CurrentSet } from "./CurrentSet";
import { IdleStage } from "./IdleStage";
import { StageNotices } from "./StageNotices";
import { StageStateChip } from "./StageStateChip";

interface Props {
  show: Show;
  stage: Stage;
  width: number;
  controlLayout: ControlLayout;
}

export const StageCard = memo(function StageCardContent({
  show,
  stage,
  width,
  controlLayout,
}: Props) {
  const { t } = useTranslation("run");
  const set = findLiveSet(stage.sets) ?? findNextSet(stage.sets);
  return (
    <Card
      role="region"
      aria-label={stage.name}
      style={[styles.card, { width }]}
    >
      <View style={styles.header}>
        <SectionLabel numberOfLines={1} style={layoutStyles.fill}>
          {stage.name}
        </SectionLabel>
        {set && <StageStateChip stage={stage} set={set} />}
        {!set && stage.sets.length > 0 && (
          <StateChip icon="check" tone="muted" label={t("state.finished")} />
        )}
        <StagePinButton stage={stage} />
      </View>
      {set ? (
        <CurrentSet
          show={show}
          stage={stage}
          set={set}
          controlLayout={controlLayout}
        />
      ) : (
        <IdleStage stage={stage} />
      )}
      <StageNotices show={show} stage={stage} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    alignSelf: "flex-start",
    gap: spacing.md,
    marginBottom: CARD_GAP,
    paddingTop: spacing.xs,
  },
  // The pin's touch target overhangs the card's padding.
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.xxs,
    marginBottom: -spacing.base,
    marginEnd: -spacing.md,
  },
});
