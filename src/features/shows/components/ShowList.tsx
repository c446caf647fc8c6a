import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, SectionList, StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { FLOATING_BUTTON_CLEARANCE } from "../../../components/FloatingButton";
import { layoutStyles } from "../../../components/layoutStyles";
import { SectionLabel } from "../../../components/SectionLabel";
import { openShowIdAtom } from "../../../core/state/show";
import { useAppServices } from "../../../hooks/useAppServices";
import { useNowMs } from "../../../hooks/useClockValue";
import { MINUTE_MS } from "../../../models/instant";
import type { ShowSummary } from "../../../models/protocol";
import { createShowSections } from "../services/showSections";
import { ShowCard } from "./ShowCard";

interface Props {
  shows: ShowSummary[];
  onRefresh(): Promise<void>;
}

export function ShowList({ shows, onRefresh }: Props) {
  const { t } = useTranslation("shows");
  const { colors } = useAppTheme();
  const { sync } = useAppServices();
  const navigation = useNavigation();
  const openShowId = useAtomValue(openShowIdAtom);
  const nowMs = useNowMs(MINUTE_MS);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const sections = useMemo(
    () => createShowSections(shows, nowMs),
    [nowMs, shows],
  );

  async function refreshShows() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  function openShow(showId: string) {
    sync.openShow(showId);
    navigation.navigate("MemberTabs", { screen: "Run" });
  }

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[layoutStyles.column, styles.content]}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshShows}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surfaceVariant}
          tintColor={colors.primary}
        />
      }
      renderSectionHeader={({ section }) => (
        <SectionLabel role="heading" style={styles.sectionHeader}>
          {t(`sections.${section.key}`)}
        </SectionLabel>
      )}
      renderItem={({ item: show }) => (
        <ShowCard
          show={show}
          isOpen={show.id === openShowId}
          currentYear={new Date(nowMs).getFullYear()}
          onOpen={() => openShow(show.id)}
          onOpenMenu={() => navigation.navigate("ShowMenu", { show })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  sectionHeader: { paddingVertical: spacing.md },
});
