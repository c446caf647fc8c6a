import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { ChoiceChips } from "../../../components/ChoiceChips";
import { TextField } from "../../../components/TextField";

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  error: string | null;
  presets: number[];
}

export function MinutesField({
  label,
  value,
  onChange,
  error,
  presets,
}: Props) {
  const { t } = useTranslation("runningOrder");
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={value}
        onChangeText={onChange}
        error={error}
        inputMode="numeric"
        selectTextOnFocus
        suffix={t("form.minutesUnit")}
      />
      <ChoiceChips
        isScrollable
        label={t("presets")}
        options={presets.map((count) => ({
          value: String(count),
          label: t("row.duration", { count }),
        }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
