import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { TimePickerModal } from "react-native-paper-dates";

import { useAppTheme } from "../app/theme";
import { useAppServices } from "../hooks/useAppServices";
import { formatLocalTime, type LocalTime } from "../models/showTime";
import { Button } from "./Button";
import type { FieldProps } from "./FieldFrame";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";
import { maskTimeInput, parseTimeInput } from "./timeInput";

/** The width of the dial's dialog, which does not shrink. */
const MIN_DIAL_WINDOW_WIDTH = 328;

interface Props extends FieldProps {
  value: LocalTime | null;
  /** `time` is null while the text is empty or is not a time. */
  onChange(time: LocalTime | null): void;
}

/** A wall-clock time in the device's style, typed on a keypad or set on a dial. */
export function TimeField({ value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const uses24HourClock = useAppServices().adapters.locale.uses24HourClock();
  const hasDial = useWindowDimensions().width >= MIN_DIAL_WINDOW_WIDTH;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const [typedText, setTypedText] = useState("");
  const [wasPm, setWasPm] = useState(true);
  const isPm = value ? value.hours >= 12 : wasPm;
  const meridiem = t(isPm ? "picker.pm" : "picker.am");

  function handleChangeText(text: string) {
    const maskedText = maskTimeInput(text);
    // Partial input such as "0" must not flip AM and PM for the digits that follow.
    const wasPmBeforeEdit = isEditing ? wasPm : isPm;
    setWasPm(wasPmBeforeEdit);
    setIsEditing(true);
    setTypedText(maskedText);
    onChange(
      parseTimeInput(maskedText, uses24HourClock ? null : wasPmBeforeEdit),
    );
  }

  function selectTime(time: LocalTime | null) {
    setIsEditing(false);
    setIsPickerOpen(false);
    onChange(time);
  }

  function switchMeridiem() {
    setWasPm(!isPm);
    selectTime(value && { ...value, hours: (value.hours + 12) % 24 });
  }

  return (
    <>
      <TextField
        {...field}
        value={
          value && !isEditing
            ? maskTimeInput(formatLocalTime(value, uses24HourClock))
            : typedText
        }
        inputMode="numeric"
        placeholder="––:––"
        selectTextOnFocus
        onChangeText={handleChangeText}
        onBlur={() => setIsEditing(false)}
        accessory={
          <View style={styles.accessory}>
            {!uses24HourClock && (
              <Button
                isCompact
                variant="text"
                label={meridiem}
                accessibilityLabel={t("picker.switchMeridiem", { meridiem })}
                onPress={switchMeridiem}
              />
            )}
            {hasDial && (
              <IconButton
                icon="clock-outline"
                label={t("picker.chooseTime", { label: field.label })}
                color={colors.onSurfaceVariant}
                onPress={() => setIsPickerOpen(true)}
              />
            )}
          </View>
        }
      />
      {isPickerOpen && hasDial && (
        <TimePickerModal
          visible
          locale="en"
          label={field.label}
          cancelLabel={t("actions.cancel")}
          confirmLabel={t("picker.confirm")}
          use24HourClock={uses24HourClock}
          hours={value?.hours}
          minutes={value?.minutes}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={selectTime}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  accessory: { alignItems: "center", flexDirection: "row" },
});
