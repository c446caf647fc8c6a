import { StyleSheet } from "react-native";

import type { DisplayCue, DisplayStage } from "../../models/protocol";
import { getStageActivity } from "../../models/stageActivity";
import { CountdownProgress } from "../CountdownProgress";
import { ActivityCountdown } from "./ActivityCountdown";
import { CuePanel } from "./CuePanel";
import { DisplayHeader } from "./DisplayHeader";
import type { DisplayLayout } from "./displayLayout";

/** A cue longer than this takes a larger share of the height. */
const MAX_SHORT_CUE_LENGTH = 40;

interface Props {
  stage: DisplayStage;
  cue: DisplayCue | null;
  layout: DisplayLayout;
}

export function MonitorBody({ stage, cue, layout }: Props) {
  const { unit, body, isPortrait } = layout;
  const activity = getStageActivity(stage);
  const headerHeight = unit * (isPortrait ? 16 : 9);
  const barHeight = unit * 2.2;
  const barGap = unit * 2.6;
  const mainHeight = body.height - headerHeight - barGap - barHeight;
  const isLongCue = (cue?.text?.length ?? 0) > MAX_SHORT_CUE_LENGTH;
  const cueShare = (isLongCue ? 0.56 : 0.47) + (isPortrait ? 0.08 : 0);
  const cueHeight = cue ? mainHeight * cueShare : 0;
  return (
    <>
      <DisplayHeader
        title={activity.set?.artist ?? stage.showName}
        width={body.width}
        height={headerHeight}
        fontSize={unit * 6.4}
        timeZone={stage.timeZone}
      />
      <ActivityCountdown
        activity={activity}
        width={body.width}
        height={mainHeight - cueHeight}
      />
      {cue && (
        <CuePanel
          key={cue.id}
          cue={cue}
          width={body.width}
          height={cueHeight}
          unit={unit}
        />
      )}
      {activity.kind === "live" && (
        <CountdownProgress
          countdown={activity.countdown}
          tone={activity.set.state === "paused" ? "muted" : undefined}
          height={barHeight}
          style={styles.bar}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: "auto" },
});
