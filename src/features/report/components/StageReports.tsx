import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Card } from "../../../components/Card";
import { ChoiceChips } from "../../../components/ChoiceChips";
import { Figures } from "../../../components/Figures";
import { layoutStyles } from "../../../components/layoutStyles";
import type { ReportStage, ShowReport } from "../../../models/protocol";
import { formatDuration, summarizeSets } from "../reportFigures";
import { ReportSetRow } from "./ReportSetRow";
import { Timeline } from "./Timeline";

interface Props {
  /** At least one of its stages has a set. */
  report: ShowReport;
  notice: ReactNode;
}

export function StageReports({ report, notice }: Props) {
  const { t } = useTranslation("report");
  const [stageId, setStageId] = useState<string>();
  const stages = report.stages.filter(({ sets }) => sets.length > 0);
  const stage = stages.find(({ id }) => id === stageId) ?? stages[0]!;
  const { timeZone } = report.show;
  const { playedCount, overCount, totalOverrunSeconds } = summarizeSets(
    stage.sets,
  );
  const overTone = overCount > 0 ? "overrun" : "default";

  function getStageLabel({ name, sets }: ReportStage): string {
    const count = summarizeSets(sets).overCount;
    return count > 0 ? t("overStage", { name, count }) : name;
  }

  const header = (
    <View style={styles.header}>
      {notice}
      <ChoiceChips
        label={t("stages")}
        options={stages.map((option) => ({
          value: option.id,
          label: getStageLabel(option),
        }))}
        value={stage.id}
        onChange={setStageId}
        isScrollable
      />
      <Card style={styles.card}>
        <Timeline key={stage.id} stage={stage} timeZone={timeZone} />
        <Figures
          figures={[
            {
              label: t("figures.played"),
              value: t("figures.playedValue", {
                playedCount,
                setCount: stage.sets.length,
              }),
            },
            { label: t("figures.over"), value: overCount, tone: overTone },
            {
              label: t("figures.overrun"),
              value: formatDuration(totalOverrunSeconds),
              tone: overTone,
            },
          ]}
        />
      </Card>
    </View>
  );

  return (
    <FlatList
      data={stage.sets}
      keyExtractor={(set) => set.setId}
      renderItem={({ item }) => <ReportSetRow set={item} timeZone={timeZone} />}
      ListHeaderComponent={header}
      contentContainerStyle={layoutStyles.column}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  card: { gap: spacing.base },
});
