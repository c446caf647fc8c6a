import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "../../../app/spacing";
import { ChoiceChips } from "../../../components/ChoiceChips";
import { FieldError } from "../../../components/FieldError";
import { SectionLabel } from "../../../components/SectionLabel";
import { TextField } from "../../../components/TextField";
import { useIsShortWindow } from "../../../hooks/useIsShortWindow";
import { MAX_EMERGENCY_TEXT_LENGTH } from "../../../models/limits";
import type { Stage } from "../../../models/protocol";
import type { EmergencyForm } from "../hooks/useEmergencyForm";
import { StarterChips } from "./StarterChips";

/** With more stages than this, wrapped chips would push the message off the screen. */
const MAX_WRAPPED_STAGE_COUNT = 6;

interface Props {
  form: EmergencyForm;
  stages: Stage[];
  onLayout: ViewProps["onLayout"];
}

export function EmergencyFields({ form, stages, onLayout }: Props) {
  const { t } = useTranslation("emergency");
  const isShortWindow = useIsShortWindow();
  const targets = [{ id: null, name: t("allStages") }, ...stages];
  return (
    <View onLayout={onLayout} style={styles.fields}>
      <View>
        <SectionLabel>{t("form.sendTo")}</SectionLabel>
        <ChoiceChips
          label={t("form.sendTo")}
          isScrollable={
            isShortWindow || stages.length > MAX_WRAPPED_STAGE_COUNT
          }
          options={targets.map(({ id, name }) => ({
            value: id,
            label: name,
            icon: id === form.stageId ? "check" : undefined,
          }))}
          value={form.stageId}
          onChange={form.setStageId}
        />
        {form.stageError && <FieldError message={form.stageError} />}
      </View>
      <View style={styles.message}>
        <TextField
          multiline
          hasCounter
          disableFullscreenUI
          isLabelHidden={isShortWindow}
          label={t("form.message")}
          placeholder={t("form.placeholder")}
          maxLength={MAX_EMERGENCY_TEXT_LENGTH}
          value={form.text}
          onChangeText={form.setText}
          error={form.textError}
        />
        <StarterChips text={form.text} onChangeText={form.setText} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  message: { gap: spacing.xs },
});
