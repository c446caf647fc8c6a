import { format, parseISO } from "date-fns";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, sizes, spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { timeTextStyle } from "../../../app/typography";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { layoutStyles } from "../../../components/layoutStyles";
import { SectionLabel } from "../../../components/SectionLabel";
import { StateChip } from "../../../components/StateChip";
import { Touchable } from "../../../components/Touchable";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { useZoneLabel } from "../../../hooks/useZoneLabel";
import type { ShowSummary } from "../../../models/protocol";

const MAX_TILE_FONT_SCALE = 1.3;

interface Props {
  show: ShowSummary;
  isOpen: boolean;
  /** The show's year appears only if it is another one. */
  currentYear: number;
  onOpen(): void;
  onOpenMenu(): void;
}

export function ShowCard({
  show,
  isOpen,
  currentYear,
  onOpen,
  onOpenMenu,
}: Props) {
  const { t } = useTranslation("shows");
  const { colors } = useAppTheme();
  const zoneLabel = useZoneLabel(show.timeZone);
  const isLargeText = useIsLargeText();
  const date = parseISO(show.date);
  const details = [
    format(date, date.getFullYear() === currentYear ? "EEE" : "EEE, yyyy"),
    t("card.stages", { count: show.stageNames.length }),
    t("card.sets", { count: show.setCount }),
    zoneLabel,
  ];
  // No-break spaces keep each detail on one line, unless large text makes one wider than the card.
  const space = isLargeText ? " " : "\u00a0";
  const detailsText = details
    .flatMap((detail) => detail?.replace(/ /g, space) ?? [])
    .join(" · ");
  const tileText = isOpen && { color: colors.onPrimaryContainer };
  return (
    <Card style={styles.card}>
      <Touchable onPress={onOpen} style={styles.body}>
        <View
          style={[
            styles.dateTile,
            {
              backgroundColor: isOpen
                ? colors.primaryContainer
                : colors.surfaceVariant,
            },
          ]}
        >
          <AppText
            variant="headlineMedium"
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            style={[timeTextStyle, tileText]}
          >
            {format(date, "d")}
          </AppText>
          <SectionLabel
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            style={tileText}
          >
            {format(date, "MMM")}
          </SectionLabel>
        </View>
        <View style={styles.text}>
          <AppText
            variant="titleMedium"
            numberOfLines={isLargeText ? 4 : 2}
            style={styles.name}
          >
            {show.name}
          </AppText>
          <AppText tone="muted">{detailsText}</AppText>
          {(show.isLive || isOpen) && (
            <View style={[layoutStyles.row, styles.chips]}>
              {show.isLive && (
                <StateChip
                  icon="access-point"
                  tone="running"
                  label={t("card.live")}
                />
              )}
              {isOpen && (
                <StateChip icon="check" tone="primary" label={t("card.open")} />
              )}
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={t("card.menu", { name: show.name })}
        color={colors.onSurfaceVariant}
        onPress={onOpenMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    flexDirection: "row",
    marginBottom: spacing.sm,
    padding: 0,
  },
  body: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.md,
    paddingEnd: 0,
  },
  dateTile: {
    alignItems: "center",
    borderRadius: radius.field,
    minWidth: sizes.control + spacing.xs,
    padding: spacing.sm,
    paddingTop: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xxs },
  name: { fontSize: 19, lineHeight: 24 },
  chips: { flexWrap: "wrap", marginTop: spacing.xs },
});
