import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../app/theme";
import { pairedScreensAtom } from "../core/state/screens";
import { showAtom } from "../core/state/show";
import { useClockValue } from "../hooks/useClockValue";
import { useShows } from "../hooks/useShows";
import { useStableWhileArmed } from "../hooks/useStableWhileArmed";
import { getShowDate, type ShowDay } from "../models/showTime";
import { Banner } from "./Banner";

function isPast({ date, timeZone }: ShowDay, nowMs: number): boolean {
  return date < getShowDate(nowMs, timeZone);
}

/** Warns while online screens still follow a past show, because nothing sent to the open one reaches them. */
export function PastShowScreensBanner() {
  const { t } = useTranslation("pairedScreens");
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const openShow = useAtomValue(showAtom);
  const shows = useShows().data ?? [];
  const otherShows = useAtomValue(pairedScreensAtom)
    .filter(({ link, showId }) => link !== "offline" && showId !== openShow?.id)
    .flatMap(({ showId }) =>
      shows.filter(({ id, isLive }) => id === showId && !isLive),
    );
  const screenCount = useClockValue((nowMs) =>
    otherShows.length > 0 && openShow && !isPast(openShow, nowMs)
      ? otherShows.filter((show) => isPast(show, nowMs)).length
      : 0,
  );
  if (!useStableWhileArmed(screenCount > 0)) return null;
  return (
    <Banner
      icon="monitor-off"
      title={t("pastShow.title", { count: screenCount })}
      trailingText={t("pastShow.action")}
      color={colors.warning}
      backgroundColor={colors.warningContainer}
      onPress={() => navigation.navigate("MoveScreens")}
    />
  );
}
