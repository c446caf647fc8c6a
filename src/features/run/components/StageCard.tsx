import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Card } from "../../../components/Card";
import { layoutStyles } from "../../../components/layoutStyles";
import { SectionLabel } from "../../../components/SectionLabel";
import { StagePinButton } from "../../../components/StagePinButton";
import { CARD_GAP } from "../../../hooks/useCardGrid";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import type { Show, Stage } from "../../../models/protocol";
import { findLiveSet, findNextSet } from "../../../models/stageSets";
import type { ControlLayout } from "../services/controlLayout";
import { CurrentSet } from "./CurrentSet";
import { IdleStage } from "./IdleStage";
import { StableHeightView } from "./StableHeightView";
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
  const isLargeText = useIsLargeText();
  const set = findLiveSet(stage.sets) ?? findNextSet(stage.sets);
  const stateChip = <StageStateChip stage={stage} set={set} />;
  return (
    <StableHeightView>
      <Card
        role="region"
        aria-label={stage.name}
        style={[styles.card, { width }]}
      >
        <View style={[styles.header, !isLargeText && styles.tightHeader]}>
          <SectionLabel
            role="heading"
            numberOfLines={1}
            style={layoutStyles.fill}
          >
            {stage.name}
          </SectionLabel>
          {!isLargeText && stateChip}
          <StagePinButton stage={stage} />
        </View>
        {isLargeText && stateChip}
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
    </StableHeightView>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginBottom: CARD_GAP,
    paddingTop: spacing.xs,
  },
  // The pin's touch target overhangs the card's padding.
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.xxs,
    marginEnd: -spacing.md,
  },
  tightHeader: { marginBottom: -spacing.base },
});
