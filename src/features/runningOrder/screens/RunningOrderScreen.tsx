import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../../app/spacing";
import { ChoiceChips } from "../../../components/ChoiceChips";
import { IconButton } from "../../../components/IconButton";
import { NoShowState } from "../../../components/NoShowState";
import { TabScreen } from "../../../components/TabScreen";
import { showAtom, stagesAtom } from "../../../core/state/show";
import { useZoneLabel } from "../../../hooks/useZoneLabel";
import type { TabScreenProps } from "../../../navigation/types";
import { StageOrder } from "../components/StageOrder";

export function RunningOrderScreen({
  navigation,
  route,
}: TabScreenProps<"Order">) {
  const { t } = useTranslation("runningOrder");
  const show = useAtomValue(showAtom);
  const stages = useAtomValue(stagesAtom);
  const zoneLabel = useZoneLabel(show?.timeZone);
  const stage =
    stages.find(({ id }) => id === route.params?.stageId) ?? stages[0];

  if (!show || !stage) {
    return (
      <TabScreen title={t("title")}>
        <NoShowState message={t("noShow")} />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={t("title")}
      subtitle={[show.name, zoneLabel].filter(Boolean).join(" · ")}
      actions={
        <IconButton
          icon="dots-vertical"
          label={t("menu")}
          onPress={() =>
            navigation.navigate("OrderMenu", {
              showId: show.id,
              stageId: stage.id,
            })
          }
        />
      }
    >
      <View style={styles.stagePicker}>
        <ChoiceChips
          isScrollable
          label={t("stages")}
          options={stages.map(({ id, name }) => ({ value: id, label: name }))}
          value={stage.id}
          onChange={(stageId) => navigation.setParams({ stageId })}
          style={styles.stageChips}
        />
      </View>
      <StageOrder key={stage.id} show={show} stage={stage} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  stagePicker: {
    alignSelf: "center",
    maxWidth: sizes.maxContentWidth,
    width: "100%",
  },
  stageChips: { paddingHorizontal: spacing.base },
});
