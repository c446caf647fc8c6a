import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { layoutStyles } from "../../../components/layoutStyles";
import { SectionLabel } from "../../../components/SectionLabel";
import { TextField } from "../../../components/TextField";
import { useAppServices } from "../../../hooks/useAppServices";
import { MAX_SHORT_TEXT_LENGTH, MAX_STAGE_COUNT } from "../../../models/limits";
import { moveItem } from "../../../models/moveItem";
import {
  createStageDraft,
  type StageDraft,
  type StageErrors,
} from "../services/showDraft";
import { StageSettings } from "./StageSettings";

interface Props {
  stages: StageDraft[];
  errors: StageErrors[] | undefined;
  /** Adds reordering, the curfew and the changeover to each stage's name. */
  hasSettings: boolean;
  onChange(stages: StageDraft[]): void;
}

export function StageListEditor({
  stages,
  errors,
  hasSettings,
  onChange,
}: Props) {
  const { t } = useTranslation("shows");
  const { createId } = useAppServices();
  const [addedStageId, setAddedStageId] = useState<string>();

  function addStage() {
    const stage = createStageDraft(createId());
    setAddedStageId(stage.id);
    onChange([...stages, stage]);
  }

  function renderStage(stage: StageDraft, index: number) {
    const number = index + 1;
    const changeStage = (changes: Partial<StageDraft>) =>
      onChange(
        stages.map((other) =>
          other === stage ? { ...stage, ...changes } : other,
        ),
      );
    const removeButton = (
      <IconButton
        icon="trash-can-outline"
        label={t("form.removeStage", { number })}
        isDisabled={stages.length === 1}
        onPress={() => onChange(stages.filter((other) => other !== stage))}
      />
    );
    const nameField = (
      <TextField
        key={stage.id}
        isLabelHidden
        label={t("form.stageName", { number })}
        placeholder={t("form.stagePlaceholder")}
        value={stage.name}
        onChangeText={(name) => changeStage({ name })}
        error={errors?.[index]?.name}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoCapitalize="words"
        autoFocus={stage.id === addedStageId}
        accessory={
          !hasSettings &&
          stages.length > 1 && (
            <View style={layoutStyles.row}>{removeButton}</View>
          )
        }
      />
    );
    if (!hasSettings) {
      return nameField;
    }
    return (
      <Card
        key={stage.id}
        role="group"
        aria-label={t("form.stageNumber", { number })}
        style={styles.card}
      >
        <View style={styles.cardHeader}>
          <AppText variant="titleMedium" style={layoutStyles.fill}>
            {t("form.stageNumber", { number })}
          </AppText>
          <IconButton
            icon="arrow-up"
            label={t("form.moveUp", { number })}
            isDisabled={index === 0}
            onPress={() => onChange(moveItem(stages, stage, -1))}
          />
          <IconButton
            icon="arrow-down"
            label={t("form.moveDown", { number })}
            isDisabled={number === stages.length}
            onPress={() => onChange(moveItem(stages, stage, 1))}
          />
          {removeButton}
        </View>
        {nameField}
        <StageSettings
          stage={stage}
          errors={errors?.[index]}
          onChange={changeStage}
        />
      </Card>
    );
  }

  return (
    <View style={styles.list}>
      <SectionLabel role="heading">{t("form.stages")}</SectionLabel>
      {stages.map(renderStage)}
      {stages.length < MAX_STAGE_COUNT ? (
        <Button
          isCompact
          icon="plus"
          label={t("form.addStage")}
          onPress={addStage}
        />
      ) : (
        <AppText tone="muted">
          {t("form.stageLimit", { count: MAX_STAGE_COUNT })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { paddingVertical: spacing.xs },
  cardHeader: {
    alignItems: "center",
    flexDirection: "row",
    marginEnd: -spacing.md,
  },
});
