import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/AppText";
import { layoutStyles } from "../../../components/layoutStyles";
import { useClockValue } from "../../../hooks/useClockValue";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { floorToMinute } from "../../../models/instant";
import type { Stage, StageSet } from "../../../models/protocol";
import { getExpectedSlots } from "../../../models/schedule";
import { isPending } from "../../../models/stageSets";

interface Props {
  stage: Stage;
  currentSet: StageSet;
}

/** The set after `currentSet`, at its expected start. */
export function NextSetLine({ stage, currentSet }: Props) {
  const { t } = useTranslation(["run", "common"]);
  const formatTime = useTimeFormatter();
  const isLargeText = useIsLargeText();
  const nextSet = stage.sets.find(
    (set) => isPending(set) && set !== currentSet,
  );
  const startMs = useClockValue((nowMs) => {
    const slot = getExpectedSlots(stage, nowMs).find(
      ({ set }) => set === nextSet,
    );
    return slot && floorToMinute(slot.startMs);
  });
  if (!nextSet || startMs === undefined)
    return <AppText tone="muted">{t("lastSet")}</AppText>;
  return (
    <View accessible style={!isLargeText && layoutStyles.row}>
      <AppText tone="muted">{t("next")}</AppText>
      <AppText
        variant="titleSmall"
        numberOfLines={1}
        style={!isLargeText && layoutStyles.fill}
      >
        {nextSet.artist}
      </AppText>
      <AppText tone="muted">{`${formatTime(startMs)} · ${t("common:minutes", { count: Math.round(nextSet.durationSeconds / 60) })}`}</AppText>
    </View>
  );
}
