import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../app/theme";
import { useClockValue } from "../../hooks/useClockValue";
import { MINUTE_MS } from "../../models/instant";
import type { DisplayStage } from "../../models/protocol";
import { getExpectedSlots } from "../../models/schedule";
import { findLiveSet, isPending } from "../../models/stageSets";
import { BoardRow } from "./BoardRow";
import { type DisplayLayout, getFooterFontSize } from "./displayLayout";
import { DisplayText } from "./DisplayText";
import { usePage } from "./usePage";

const MIN_ROW_COUNT = 2;

interface Props {
  stage: DisplayStage;
  layout: DisplayLayout;
  height: number;
}

/** The sets after the current one. The next set stays while the later ones page. */
export function BoardLineup({ stage, layout, height }: Props) {
  const { t } = useTranslation("display");
  const { colors } = useAppTheme();
  const { unit, isPortrait, footerHeight } = layout;
  // A string compares by value, so the rows render only when a minute changes.
  const startMinutes = useClockValue((nowMs) =>
    getExpectedSlots(stage, nowMs)
      .map(({ startMs }) => Math.floor(startMs / MINUTE_MS))
      .join(),
  ).split(",");
  const rows = stage.sets.filter(isPending).map((set, index) => ({
    set,
    startMs: Number(startMinutes[index]) * MINUTE_MS,
  }));
  const rowCount = Math.max(
    MIN_ROW_COUNT,
    Math.floor(height / (unit * (isPortrait ? 17 : 10.5))),
  );
  // Between sets, the card above already shows the next set.
  const pinnedRows = findLiveSet(stage.sets) ? rows.slice(0, 1) : [];
  const page = usePage(rows.slice(1), rowCount - pinnedRows.length);
  return (
    <View role="list" style={{ height }}>
      {[...pinnedRows, ...page.items].map((row) => (
        <BoardRow
          key={row.set.id}
          {...row}
          isNext={pinnedRows.includes(row)}
          timeZone={stage.timeZone}
          layout={layout}
          height={height / rowCount}
        />
      ))}
      {page.pageCount > 1 && (
        <View style={[styles.footer, { height: footerHeight, top: height }]}>
          <DisplayText
            weight="medium"
            fontSize={getFooterFontSize(layout)}
            color={colors.onSurfaceVariant}
          >
            {t("board.page", {
              pageNumber: page.pageIndex + 1,
              pageCount: page.pageCount,
            })}
          </DisplayText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A board has no footer caption, so the page number takes that area.
  footer: { justifyContent: "center", position: "absolute" },
});
