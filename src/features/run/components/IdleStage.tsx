import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { layoutStyles } from "../../../components/layoutStyles";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import type { Stage } from "../../../models/protocol";
import { findLastEndedSet, getEndedAtMs } from "../../../models/stageSets";
import { CueButton } from "./CueButton";

interface Props {
  stage: Stage;
}

/** A stage with nothing to run: it has no sets, or all of them are done. */
export function IdleStage({ stage }: Props) {
  const { t } = useTranslation("run");
  const navigation = useNavigation();
  const formatTime = useTimeFormatter();
  const isEmpty = stage.sets.length === 0;
  const lastSet = findLastEndedSet(stage.sets);
  return (
    <>
      <View>
        <AppText variant="titleLarge">
          {t(isEmpty ? "empty.title" : "finished.title")}
        </AppText>
        <AppText tone="muted">
          {lastSet
            ? t("finished.message", {
                artist: lastSet.artist,
                time: formatTime(getEndedAtMs(lastSet)),
              })
            : t(isEmpty ? "empty.message" : "finished.allSkipped")}
        </AppText>
      </View>
      <View style={layoutStyles.buttonRow}>
        <Button
          variant={isEmpty ? "primary" : "neutral"}
          icon="plus"
          label={t("control.addSet")}
          onPress={() => navigation.navigate("SetForm", { stageId: stage.id })}
          style={layoutStyles.fill}
        />
        <CueButton stageId={stage.id} style={layoutStyles.fill} />
      </View>
    </>
  );
}
