import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import type { ImportPreview, Snapshot } from "../../../models/protocol";

interface Props {
  preview: ImportPreview;
  snapshot: Snapshot;
  onSelect(stageId: string): void;
  onStartOver(): void;
}

export function StageStep({ preview, snapshot, onSelect, onStartOver }: Props) {
  const { t } = useTranslation("importer");
  return (
    <Screen
      title={t("title")}
      subtitle={snapshot.show.name}
      footer={
        <Button
          label={t("preview.startOverLabel")}
          variant="text"
          onPress={onStartOver}
        />
      }
    >
      <View style={styles.text}>
        <AppText role="heading" variant="headlineSmall">
          {t("stage.title")}
        </AppText>
        <AppText variant="bodyLarge" tone="muted">
          {t("stage.message", { count: preview.rows.length })}
        </AppText>
      </View>
      <View style={styles.stages}>
        {snapshot.stages.map((stage) => (
          <Card key={stage.id} style={styles.stage}>
            <ListRow
              title={stage.name}
              description={t("stage.setCount", { count: stage.sets.length })}
              trailing={<Icon name="chevron-right" />}
              onPress={() => onSelect(stage.id)}
            />
          </Card>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
  stages: { gap: spacing.sm },
  stage: { paddingVertical: spacing.xs },
});
