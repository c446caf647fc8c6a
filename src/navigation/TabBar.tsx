import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, sizes, spacing } from "../app/spacing";
import { type AppColors, useAppTheme } from "../app/theme";
import { fontFamilies } from "../app/typography";
import { AppText } from "../components/AppText";
import { Icon, type IconName } from "../components/Icon";
import { Touchable } from "../components/Touchable";
import { useIsShortWindow } from "../hooks/useIsShortWindow";
import type { MemberTabParamList } from "./types";

type TabName = keyof MemberTabParamList;

const TABS: { name: TabName; icon: IconName }[] = [
  { name: "Shows", icon: "calendar-blank-outline" },
  { name: "Run", icon: "timer-outline" },
  { name: "Order", icon: "format-list-numbered" },
  { name: "Screens", icon: "monitor-multiple" },
  { name: "Emergency", icon: "alert-octagon" },
];

function getTabColors(colors: AppColors, name: TabName, isSelected: boolean) {
  if (name === "Emergency") {
    return {
      indicator: colors.emergency,
      icon: isSelected ? colors.onEmergency : colors.overrun,
      label: colors.overrun,
    };
  }
  return {
    indicator: colors.primaryContainer,
    icon: isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant,
    label: isSelected ? colors.onSurface : colors.onSurfaceVariant,
  };
}

/**
 * Material 3's navigation bar, or its rail in a short window. Paper's bar has one
 * indicator color for all tabs.
 */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isRail = useIsShortWindow();
  return (
    <View
      role="tablist"
      style={[
        {
          backgroundColor: colors.surface,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
        isRail
          ? {
              paddingTop: insets.top,
              width: sizes.navigationRail + insets.left,
            }
          : [styles.bar, { paddingRight: insets.right }],
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const tabColors = getTabColors(colors, name, isSelected);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            style={[
              styles.tab,
              !isRail && styles.barTab,
              name === "Emergency" && styles.widestTab,
            ]}
          >
            <View
              style={[
                styles.indicator,
                isSelected && { backgroundColor: tabColors.indicator },
              ]}
            >
              <Icon name={icon} color={tabColors.icon} />
            </View>
            <AppText
              variant="labelSmall"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
              style={[
                { color: tabColors.label },
                isSelected && styles.selectedLabel,
              ]}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  tab: {
    alignItems: "center",
    flex: 1,
    gap: spacing.xs,
    justifyContent: "center",
  },
  barTab: { paddingVertical: spacing.sm },
  // An equal share of a 320-point window leaves its label no margin.
  widestTab: { minWidth: 76 },
  indicator: {
    alignItems: "center",
    borderRadius: radius.button,
    overflow: "hidden",
    paddingVertical: spacing.xs,
    width: 60,
  },
  selectedLabel: { fontFamily: fontFamilies.semiBold },
});
