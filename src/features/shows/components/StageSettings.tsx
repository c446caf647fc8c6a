import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Button } from "../../../components/Button";
import { TextField } from "../../../components/TextField";
import { TimeField } from "../../../components/TimeField";
import type { StageDraft, StageErrors } from "../services/showDraft";

const DEFAULT_CURFEW = { hours: 23, minutes: 0 };

interface Props {
  stage: StageDraft;
  errors: StageErrors | undefined;
  onChange(changes: Partial<StageDraft>): void;
}

export function StageSettings({ stage, errors, onChange }: Props) {
  const { t } = useTranslation("shows");
  const { curfew } = stage;
  return (
    <View style={styles.settings}>
      <View style={styles.fields}>
        <TextField
          label={t("form.changeover")}
          value={stage.changeoverText}
          onChangeText={(changeoverText) => onChange({ changeoverText })}
          error={errors?.changeover}
          inputMode="numeric"
          selectTextOnFocus
          suffix={t("form.minutesUnit")}
          style={styles.field}
        />
        {curfew !== undefined && (
          <TimeField
            label={t("form.curfew")}
            value={curfew}
            onChange={(time) => onChange({ curfew: time })}
            error={errors?.curfew}
            style={styles.field}
          />
        )}
      </View>
      <Button
        isCompact
        variant="text"
        icon={curfew === undefined ? "weather-night" : "close"}
        label={t(curfew === undefined ? "form.addCurfew" : "form.removeCurfew")}
        onPress={() =>
          onChange({
            curfew: curfew === undefined ? DEFAULT_CURFEW : undefined,
          })
        }
        style={styles.curfewButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  settings: { gap: spacing.xs, marginTop: spacing.base },
  fields: { flexDirection: "row", flexWrap: "wrap", gap: spacing.base },
  field: { flexBasis: 200, flexGrow: 1 },
  curfewButton: { alignSelf: "flex-start", paddingHorizontal: 0 },
});
