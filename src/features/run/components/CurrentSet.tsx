import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { CountdownProgress } from "../../../components/CountdownProgress";
import { CountdownText } from "../../../components/CountdownText";
import { useIsShortWindow } from "../../../hooks/useIsShortWindow";
import { getSetCountdown } from "../../../models/countdown";
import type { Show, Stage, StageSet } from "../../../models/protocol";
import { isLive } from "../../../models/stageSets";
import type { ControlLayout } from "../services/controlLayout";
import { CueButton } from "./CueButton";
import { LiveControls } from "./LiveControls";
import { LiveTiming } from "./LiveTiming";
import { NextSetLine } from "./NextSetLine";
import { PendingTiming } from "./PendingTiming";
import { SetCommandButton } from "./SetCommandButton";

const COUNTDOWN_FONT_SIZE = 80;
/** Leaves both rows of controls in view on a phone in landscape. */
const SHORT_WINDOW_COUNTDOWN_FONT_SIZE = 56;

interface Props {
  show: Show;
  stage: Stage;
  /** The live set, or else the next one. */
  set: StageSet;
  controlLayout: ControlLayout;
}

/** A live and a pending set take the same height, so that starting one moves no card below it. */
export function CurrentSet({ show, stage, set, controlLayout }: Props) {
  const { t } = useTranslation("run");
  const fontSize = useIsShortWindow()
    ? SHORT_WINDOW_COUNTDOWN_FONT_SIZE
    : COUNTDOWN_FONT_SIZE;
  const countdown = getSetCountdown(set);
  const tone = set.state === "running" ? undefined : "muted";
  return (
    <>
      <View>
        <AppText
          variant="titleLarge"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {set.artist}
        </AppText>
        <CountdownText countdown={countdown} fontSize={fontSize} tone={tone} />
        <View style={styles.group}>
          <CountdownProgress countdown={countdown} tone={tone} />
          {isLive(set) ? (
            <LiveTiming stage={stage} set={set} />
          ) : (
            <PendingTiming stage={stage} set={set} />
          )}
        </View>
      </View>
      <View style={styles.group}>
        {isLive(set) ? (
          <LiveControls
            show={show}
            stage={stage}
            set={set}
            layout={controlLayout}
          />
        ) : (
          <>
            <SetCommandButton
              set={set}
              command="start"
              variant="primary"
              icon="play"
              label={t("control.start")}
              effect={t("effect.start")}
            />
            <CueButton stageId={stage.id} />
          </>
        )}
      </View>
      <NextSetLine stage={stage} currentSet={set} />
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
