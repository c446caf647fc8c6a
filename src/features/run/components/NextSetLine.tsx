import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { layoutStyles } from "../../../components/layoutStyles";
import { useClockValue } from "../../../hooks/useClockValue";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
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
  const nextSet = stage.sets.find(
    (set) => isPending(set) && set !== currentSet,
  );
  const startText = useClockValue((nowMs) => {
    const slot = getExpectedSlots(stage, nowMs).find(
      ({ set }) => set === nextSet,
    );
    return slot && formatTime(slot.startMs);
  });
  if (!nextSet) return <AppText tone="muted">{t("lastSet")}</AppText>;
  return (
    <View accessible style={layoutStyles.row}>
      <AppText tone="muted">{t("next")}</AppText>
      <AppText variant="titleSmall" numberOfLines={1} style={styles.artist}>
        {nextSet.artist}
      </AppText>
      <AppText tone="muted">{`${startText} · ${t("common:minutes", { count: Math.round(nextSet.durationSeconds / 60) })}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ artist: { flex: 1 } });
