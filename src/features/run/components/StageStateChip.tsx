import { useTranslation } from "react-i18next";

import { SetStateChip } from "../../../components/SetStateChip";
import { StateChip } from "../../../components/StateChip";
import { useClockValue } from "../../../hooks/useClockValue";
import {
  getCountdownPhase,
  getSetCountdown,
  getSetState,
} from "../../../models/countdown";
import type { Stage, StageSet } from "../../../models/protocol";
import { findLastEndedSet } from "../../../models/stageSets";

interface Props {
  stage: Stage;
  /** The live set, or else the next one. Undefined when the stage has neither. */
  set: StageSet | undefined;
}

function CurrentSetChip({ stage, set }: Props & { set: StageSet }) {
  const { t } = useTranslation("run");
  const countdown = getSetCountdown(set);
  const state = useClockValue(
    (nowMs) =>
      set.state === "running" &&
      getCountdownPhase(countdown, nowMs) === "warning"
        ? "warning"
        : getSetState(set, nowMs),
    { phaseMs: countdown.endsAtMs },
  );
  if (state === "warning")
    return (
      <StateChip icon="timer-sand" tone="warning" label={t("state.warning")} />
    );
  if (state === "pending" && findLastEndedSet(stage.sets)) {
    return (
      <StateChip
        icon="swap-horizontal"
        tone="primary"
        label={t("state.betweenSets")}
      />
    );
  }
  return <SetStateChip state={state} />;
}

export function StageStateChip({ stage, set }: Props) {
  const { t } = useTranslation("run");
  if (set) return <CurrentSetChip stage={stage} set={set} />;
  return (
    stage.sets.length > 0 && (
      <StateChip icon="check" tone="muted" label={t("state.finished")} />
    )
  );
}
