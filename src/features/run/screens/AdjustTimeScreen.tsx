import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/AppText";
import { CountdownText } from "../../../components/CountdownText";
import { Sheet } from "../../../components/Sheet";
import { showAtom } from "../../../core/state/show";
import { useStage } from "../../../hooks/useStage";
import { getSetCountdown } from "../../../models/countdown";
import { isLive } from "../../../models/stageSets";
import type { RootScreenProps } from "../../../navigation/types";
import { CustomExtend } from "../components/CustomExtend";
import { LiveTiming } from "../components/LiveTiming";
import { ShortenControls } from "../components/ShortenControls";
import { StartedEarlier } from "../components/StartedEarlier";

const COUNTDOWN_FONT_SIZE = 48;

export function AdjustTimeScreen({
  navigation,
  route,
}: RootScreenProps<"AdjustTime">) {
  const { t } = useTranslation("run");
  const show = useAtomValue(showAtom);
  const stage = useStage(route.params.stageId);
  const set = stage?.sets.find(({ id }) => id === route.params.setId);

  if (!show || !stage || !set || !isLive(set)) {
    return (
      <Sheet title={t("adjust.title")}>
        <AppText variant="bodyLarge" tone="muted">
          {t("adjust.notLive")}
        </AppText>
      </Sheet>
    );
  }
  return (
    <Sheet title={t("adjust.title")} subtitle={`${set.artist} · ${stage.name}`}>
      <View>
        <CountdownText
          countdown={getSetCountdown(set)}
          fontSize={COUNTDOWN_FONT_SIZE}
          tone={set.state === "paused" ? "muted" : undefined}
        />
        <LiveTiming stage={stage} set={set} />
      </View>
      <CustomExtend
        show={show}
        stage={stage}
        set={set}
        onSent={navigation.goBack}
      />
      <ShortenControls set={set} />
      <StartedEarlier stage={stage} set={set} onSent={navigation.goBack} />
    </Sheet>
  );
}
