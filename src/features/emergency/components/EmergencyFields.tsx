import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Chip } from "../../../components/Chip";
import { ChoiceChips } from "../../../components/ChoiceChips";
import { FieldError } from "../../../components/FieldError";
import { SectionLabel } from "../../../components/SectionLabel";
import { TextField } from "../../../components/TextField";
import { MAX_EMERGENCY_TEXT_LENGTH } from "../../../models/limits";
import type { Stage } from "../../../models/protocol";
import type { EmergencyForm } from "../hooks/useEmergencyForm";

const STARTER_NAMES = ["stop", "weather", "medical", "evacuate"] as const;
/** With more stages than this, wrapped chips would push the message off the screen. */
const MAX_WRAPPED_STAGE_COUNT = 6;

interface Props {
  form: EmergencyForm;
  stages: Stage[];
}

export function EmergencyFields({ form, stages }: Props) {
  const { t } = useTranslation("emergency");
  const targets = [{ id: null, name: t("allStages") }, ...stages];
  return (
    <>
      <View>
        <SectionLabel>{t("form.sendTo")}</SectionLabel>
        <ChoiceChips
          label={t("form.sendTo")}
          isScrollable={stages.length > MAX_WRAPPED_STAGE_COUNT}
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
          label={t("form.message")}
          placeholder={t("form.placeholder")}
          maxLength={MAX_EMERGENCY_TEXT_LENGTH}
          value={form.text}
          onChangeText={form.setText}
          error={form.textError}
        />
        <View style={styles.starters}>
          {STARTER_NAMES.map((name) => (
            <Chip
              key={name}
              label={t(`starter.${name}.label`)}
              onPress={() => form.setText(t(`starter.${name}.text`))}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.xs },
  starters: { columnGap: spacing.sm, flexDirection: "row", flexWrap: "wrap" },
});
