import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Svg, { Line, Polygon } from "react-native-svg";

import { radius, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { timeTextStyle } from "../../../app/typography";
import { AppText } from "../../../components/AppText";
import { layoutStyles } from "../../../components/layoutStyles";
import { useNowMs } from "../../../hooks/useClockValue";
import { useTimeFormatter } from "../../../hooks/useTimeFormatter";
import { MINUTE_MS } from "../../../models/instant";
import type { ReportStage } from "../../../models/protocol";
import { type Bar, layOutTimeline } from "../timelineLayout";

const BAR_HEIGHT = 36;
const PLAN_TOP = 24;
const ACTUAL_TOP = PLAN_TOP + BAR_HEIGHT + spacing.lg;
const HEIGHT = ACTUAL_TOP + BAR_HEIGHT + spacing.sm;
const MIN_LABELED_WIDTH = 32;

interface Props {
  stage: ReportStage;
  timeZone: string;
}

/** Joins a planned bar to its actual one, so that a delay reads as a slant. */
function getConnectorPoints(plan: Bar, actual: Bar): string {
  const top = PLAN_TOP + BAR_HEIGHT;
  return [
    [plan.left, top],
    [plan.left + plan.width, top],
    [actual.left + actual.width, ACTUAL_TOP],
    [actual.left, ACTUAL_TOP],
  ].join(" ");
}

export function Timeline({ stage, timeZone }: Props) {
  const { t } = useTranslation("report");
  const { colors } = useAppTheme();
  const formatTime = useTimeFormatter(timeZone);
  const nowMs = useNowMs(MINUTE_MS);
  const [viewportWidth, setViewportWidth] = useState(0);
  const { width, ticks, items } = layOutTimeline(
    stage.sets,
    timeZone,
    nowMs,
    viewportWidth,
  );
  const barColors = {
    plan: { fill: colors.outlineVariant, text: colors.onSurface },
    actual: { fill: colors.primary, text: colors.onPrimary },
    overrun: { fill: colors.overrun, text: colors.surface },
    live: { fill: colors.running, text: colors.surface },
  };

  function renderBar(
    kind: keyof typeof barColors,
    bar: Bar,
    artist: string,
    overrunWidth = 0,
  ) {
    const top = kind === "plan" ? PLAN_TOP : ACTUAL_TOP;
    const { fill, text } = barColors[kind];
    return (
      <View style={[styles.bar, bar, { top, backgroundColor: fill }]}>
        <View style={styles.label}>
          {bar.width - overrunWidth >= MIN_LABELED_WIDTH && (
            <AppText
              variant="labelSmall"
              numberOfLines={2}
              allowFontScaling={false}
              style={[styles.labelText, { color: text }]}
            >
              {artist}
            </AppText>
          )}
        </View>
        <View
          style={{
            backgroundColor: barColors.overrun.fill,
            width: overrunWidth,
          }}
        />
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t("timeline.label", { name: stage.name })}
    >
      <ScrollView
        horizontal
        onLayout={({ nativeEvent }) =>
          setViewportWidth(nativeEvent.layout.width)
        }
      >
        <View style={[styles.canvas, { width }]}>
          <Svg width={width} height={HEIGHT}>
            {ticks.map(({ timeMs, left }) => (
              <Line
                key={timeMs}
                x1={left + 0.5}
                x2={left + 0.5}
                y1={0}
                y2={HEIGHT}
                stroke={colors.track}
              />
            ))}
            {items.map(
              ({ set, plan, actual }) =>
                actual && (
                  <Polygon
                    key={set.setId}
                    points={getConnectorPoints(plan, actual)}
                    fill={colors.primary}
                    fillOpacity={0.12}
                  />
                ),
            )}
          </Svg>
          {ticks.map(({ timeMs, left }) => (
            <AppText
              key={timeMs}
              variant="labelMedium"
              tone="muted"
              numberOfLines={1}
              allowFontScaling={false}
              style={[timeTextStyle, styles.tick, { left }]}
            >
              {formatTime(timeMs)}
            </AppText>
          ))}
          {items.map(({ set, plan, actual, overrunWidth }) => (
            <Fragment key={set.setId}>
              {renderBar("plan", plan, set.artist)}
              {actual &&
                renderBar(
                  set.endedAt === null ? "live" : "actual",
                  actual,
                  set.artist,
                  overrunWidth,
                )}
            </Fragment>
          ))}
        </View>
      </ScrollView>
      <View style={styles.legend}>
        {(["plan", "actual", "overrun", "live"] as const).map((kind) => (
          <View key={kind} style={layoutStyles.row}>
            <View
              style={[styles.swatch, { backgroundColor: barColors[kind].fill }]}
            />
            <AppText variant="bodySmall" tone="muted">
              {t(`timeline.${kind}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { height: HEIGHT, overflow: "hidden" },
  tick: { paddingStart: spacing.xs, position: "absolute", top: 0, width: 72 },
  bar: {
    borderRadius: radius.chip / 2,
    flexDirection: "row",
    height: BAR_HEIGHT,
    overflow: "hidden",
    position: "absolute",
  },
  label: { flex: 1, justifyContent: "center", overflow: "hidden" },
  labelText: { lineHeight: 14, paddingHorizontal: spacing.xs },
  legend: {
    columnGap: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    paddingTop: spacing.sm,
  },
  swatch: { borderRadius: spacing.xxs, height: spacing.md, width: spacing.md },
});
