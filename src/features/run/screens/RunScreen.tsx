import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/IconButton";
import { NoShowState } from "../../../components/NoShowState";
import { PastShowScreensBanner } from "../../../components/PastShowScreensBanner";
import { TabScreen } from "../../../components/TabScreen";
import { showAtom, stagesAtom } from "../../../core/state/show";
import { useKeepAwake } from "../../../hooks/useKeepAwake";
import { useZoneLabel } from "../../../hooks/useZoneLabel";
import { formatShowDate } from "../../../models/calendarDate";
import { isLive } from "../../../models/stageSets";
import type { TabScreenProps } from "../../../navigation/types";
import { StageGrid } from "../components/StageGrid";
import { useIsShowActive } from "../hooks/useIsShowActive";

export function RunScreen({ navigation, route }: TabScreenProps<"Run">) {
  const { t } = useTranslation("run");
  const show = useAtomValue(showAtom);
  const stages = useAtomValue(stagesAtom);
  const zoneLabel = useZoneLabel(show?.timeZone);
  const targetStageId = route.params?.stageId;
  // Also under a sheet or another tab: a locked iPhone would drop the local link.
  useKeepAwake(useIsShowActive(stages));

  if (!show) {
    return (
      <TabScreen title={t("title")}>
        <NoShowState message={t("noShow")} />
      </TabScreen>
    );
  }
  const hasLiveSet = stages.some(({ sets }) => sets.some(isLive));
  return (
    <TabScreen
      title={show.name}
      isLive={hasLiveSet}
      subtitle={[hasLiveSet && t("live"), formatShowDate(show.date), zoneLabel]
        .filter(Boolean)
        .join(" · ")}
      actions={
        stages.length > 1 && (
          <IconButton
            icon="pause-circle-outline"
            label={t("hold.title")}
            onPress={() => navigation.navigate("HoldShow")}
          />
        )
      }
    >
      <PastShowScreensBanner />
      <StageGrid
        show={show}
        stages={stages}
        targetStageId={targetStageId}
        onTouch={() =>
          targetStageId && navigation.setParams({ stageId: undefined })
        }
      />
    </TabScreen>
  );
}
