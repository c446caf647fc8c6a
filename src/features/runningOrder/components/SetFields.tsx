import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { TextField } from "../../../components/TextField";
import { TimeField } from "../../../components/TimeField";
import { useAppServices } from "../../../hooks/useAppServices";
import { MAX_SHORT_TEXT_LENGTH } from "../../../models/limits";
import type { SetEdits, SetFormState } from "../services/setForm";
import { MinutesField } from "./MinutesField";

interface Props {
  form: SetFormState;
  isNew: boolean;
  /** Errors of unfinished input wait for an attempt to save. */
  showsAllErrors: boolean;
  onEdit(edits: SetEdits): void;
}

export function SetFields({ form, isNew, showsAllErrors, onEdit }: Props) {
  const { t } = useTranslation("runningOrder");
  const { locale } = useAppServices().adapters;
  const { fontScale } = useWindowDimensions();
  const { values, errors } = form;
  // The two times share a row where they fit. A 12-hour field also holds AM or PM.
  const timeStyle = [
    styles.time,
    { flexBasis: (locale.uses24HourClock() ? 136 : 172) * fontScale },
  ];
  return (
    <>
      <TextField
        label={t("form.artist")}
        value={values.artist}
        onChangeText={(artist) => onEdit({ artist })}
        error={showsAllErrors ? errors.artist : null}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isNew}
      />
      <View style={styles.times}>
        <TimeField
          label={t("form.start")}
          value={values.start}
          onChange={(start) => onEdit({ start })}
          error={showsAllErrors ? errors.start : null}
          style={timeStyle}
        />
        <TimeField
          label={t("form.end")}
          value={values.end}
          onChange={(end) => onEdit({ length: { end } })}
          error={showsAllErrors ? errors.end : null}
          style={timeStyle}
        />
      </View>
      <MinutesField
        label={t("form.duration")}
        value={values.minutesText}
        onChange={(minutesText) => onEdit({ length: { minutesText } })}
        error={showsAllErrors || values.minutesText ? errors.duration : null}
        presets={[30, 45, 60, 90]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  times: {
    columnGap: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.base,
  },
  time: { flexGrow: 1, flexShrink: 1 },
});
