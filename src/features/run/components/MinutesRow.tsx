import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { FieldError } from "../../../components/FieldError";
import { layoutStyles } from "../../../components/layoutStyles";
import { SectionLabel } from "../../../components/SectionLabel";
import { TextField } from "../../../components/TextField";

interface Props extends Pick<
  ComponentProps<typeof TextField>,
  "label" | "value" | "onChangeText" | "hint"
> {
  error: string | null;
  /** The control that sends the value. */
  children: ReactNode;
}

/** A number of minutes beside its control. Messages go below both, so the control stays level with the field. */
export function MinutesRow({
  label,
  hint,
  error,
  children,
  ...fieldProps
}: Props) {
  const { t } = useTranslation("run");
  return (
    <View style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      <View style={layoutStyles.row}>
        <TextField
          {...fieldProps}
          isLabelHidden
          label={label}
          keyboardType="number-pad"
          suffix={t("adjust.unit")}
          style={layoutStyles.fill}
        />
        <View style={layoutStyles.fill}>{children}</View>
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && <AppText tone="muted">{hint}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
