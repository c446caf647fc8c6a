import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from "../../../components/FloatingButton";
import { IconButton } from "../../../components/IconButton";
import { LoadingState } from "../../../components/LoadingState";
import { NoShowState } from "../../../components/NoShowState";
import { TabScreen } from "../../../components/TabScreen";
import { connectionAtom } from "../../../core/state/connection";
import { pairedScreensAtom } from "../../../core/state/screens";
import { showAtom, stagesAtom } from "../../../core/state/show";
import { useCardGrid } from "../../../hooks/useCardGrid";
import { useShows } from "../../../hooks/useShows";
import type { PairedScreen, Stage } from "../../../models/protocol";
import type { TabScreenProps } from "../../../navigation/types";
import { PairedScreenCard } from "../components/PairedScreenCard";

/** The open show's screens first, by stage, then every other; by name within each. */
function sortScreens(screens: PairedScreen[], stages: Stage[]): PairedScreen[] {
  const positions = new Map<string | null, number>(
    stages.map(({ id, position }) => [id, position]),
  );
  const getPosition = ({ stageId }: PairedScreen) =>
    positions.get(stageId) ?? stages.length;
  return [...screens].sort(
    (left, right) =>
      getPosition(left) - getPosition(right) ||
      left.name.localeCompare(right.name),
  );
}

export function PairedScreensScreen({ navigation }: TabScreenProps<"Screens">) {
  const { t } = useTranslation("pairedScreens");
  const show = useAtomValue(showAtom);
  const shows = useShows().data;
  const isConnecting = useAtomValue(connectionAtom) === "connecting";
  const screens = sortScreens(
    useAtomValue(pairedScreensAtom),
    useAtomValue(stagesAtom),
  );
  const { cardWidth, columnCount, listProps } = useCardGrid(screens.length);
  const pairAction = {
    label: t("pair.title"),
    icon: "plus",
    onPress: () => navigation.navigate("PairScreen"),
  } as const;

  function renderEmptyState() {
    if (isConnecting) return <LoadingState />;
    return show ? (
      <EmptyState
        icon="monitor-multiple"
        title={t("empty.title")}
        message={t("empty.message")}
        action={pairAction}
      />
    ) : (
      <NoShowState message={t("noShow")} />
    );
  }

  if (screens.length === 0)
    return <TabScreen title={t("title")}>{renderEmptyState()}</TabScreen>;

  const isOnOtherShow = ({ showId }: PairedScreen) =>
    showId !== null && showId !== show?.id;
  return (
    <TabScreen
      title={t("title")}
      subtitle={t("onlineCount", {
        onlineCount: screens.filter(({ link }) => link !== "offline").length,
        count: screens.length,
      })}
      actions={
        show &&
        screens.some(isOnOtherShow) && (
          <IconButton
            icon="swap-horizontal"
            label={t("move.title")}
            onPress={() => navigation.navigate("MoveScreens")}
          />
        )
      }
    >
      <FlatList
        key={columnCount}
        {...listProps}
        data={screens}
        keyExtractor={({ id }) => id}
        windowSize={5}
        renderItem={({ item }) => (
          <PairedScreenCard
            screen={item}
            width={cardWidth}
            otherShowName={
              isOnOtherShow(item)
                ? (shows?.find(({ id }) => id === item.showId)?.name ??
                  t("otherShow"))
                : undefined
            }
          />
        )}
        contentContainerStyle={[
          listProps.contentContainerStyle,
          { paddingBottom: FLOATING_BUTTON_CLEARANCE },
        ]}
      />
      {show && <FloatingButton {...pairAction} />}
    </TabScreen>
  );
}
