import { useTranslation } from "react-i18next";
import {
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { layoutStyles } from "../../../components/layoutStyles";
import { SectionLabel } from "../../../components/SectionLabel";
import type { useCueHistory } from "../hooks/useCueHistory";
import { CueHistoryRow } from "./CueHistoryRow";

const MIN_LIST_HEIGHT = 140;
const LIST_HEIGHT_RATIO = 0.22;

interface Props {
  history: ReturnType<typeof useCueHistory>;
  activeCueId: string | undefined;
}

/** Its height is fixed, because a sheet that grew would move the controls above it. */
export function CueHistoryList({
  history: { cues, query },
  activeCueId,
}: Props) {
  const { t } = useTranslation(["cues", "common"]);
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();

  function renderListEnd() {
    if (query.isError) {
      return (
        <View style={layoutStyles.row}>
          <AppText tone="muted" style={layoutStyles.fill}>
            {t("history.failed")}
          </AppText>
          <Button
            isCompact
            variant="text"
            label={t("common:actions.retry")}
            isLoading={query.isFetching}
            onPress={query.refetch}
          />
        </View>
      );
    }
    if (query.isPending) {
      return (
        <ActivityIndicator
          aria-label={t("common:loading")}
          color={colors.primary}
          style={styles.note}
        />
      );
    }
    if (query.hasNextPage) {
      return (
        <Button
          isCompact
          variant="text"
          label={t("history.loadMore")}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      );
    }
    return cues.length === 0 ? (
      <AppText tone="muted" style={styles.note}>
        {t("history.empty")}
      </AppText>
    ) : null;
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{t("history.title")}</SectionLabel>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={{
          height: Math.max(MIN_LIST_HEIGHT, height * LIST_HEIGHT_RATIO),
        }}
      >
        <View role="list" aria-label={t("history.title")}>
          {cues.map((cue) => (
            <CueHistoryRow
              key={cue.id}
              cue={cue}
              isInForce={cue.id === activeCueId}
            />
          ))}
        </View>
        {renderListEnd()}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  note: { paddingVertical: spacing.sm },
});
