import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { ErrorState } from "../../../components/ErrorState";
import { layoutStyles } from "../../../components/layoutStyles";
import { LoadingState } from "../../../components/LoadingState";
import { Screen } from "../../../components/Screen";
import { useAppServices } from "../../../hooks/useAppServices";
import type { RootScreenProps } from "../../../navigation/types";
import { ExportButton } from "../components/ExportButton";
import { OutdatedNotice } from "../components/OutdatedNotice";
import { StageReports } from "../components/StageReports";
import { useRefetchOnShowChange } from "../hooks/useRefetchOnShowChange";

export function ReportScreen({ route }: RootScreenProps<"Report">) {
  const { showId } = route.params;
  const { t } = useTranslation("report");
  const { api } = useAppServices();
  const {
    data: report,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["report", showId],
    queryFn: () => api.getReport(showId),
  });
  useRefetchOnShowChange(refetch);
  const hasSets = report?.stages.some(({ sets }) => sets.length > 0);

  function renderContent() {
    if (!report) {
      return isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;
    }
    return hasSets ? (
      <StageReports
        report={report}
        notice={isError && <OutdatedNotice onRetry={refetch} />}
      />
    ) : (
      <EmptyState
        icon="chart-timeline"
        title={t("emptyTitle")}
        message={t("emptyMessage")}
      />
    );
  }

  return (
    <Screen
      title={t("title")}
      subtitle={report?.show.name}
      isScrollable={false}
      hasConnectionBanner
      footer={
        report &&
        hasSets && (
          <View style={layoutStyles.row}>
            <ExportButton kind="order" show={report.show} />
            <ExportButton kind="report" show={report.show} />
          </View>
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
