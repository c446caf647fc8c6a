import { format, parseISO } from "date-fns";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  DatePickerModal,
  en,
  registerTranslation,
} from "react-native-paper-dates";

import type { FieldProps } from "./FieldFrame";
import { PickerField } from "./PickerField";

registerTranslation("en", en);

interface Props extends FieldProps {
  /** `YYYY-MM-DD` */
  value: string;
  onChange(date: string): void;
}

export function DateField({ value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedDate = parseISO(value);
  return (
    <>
      <PickerField
        {...field}
        icon="calendar-blank-outline"
        valueText={format(selectedDate, "EEE d MMMM yyyy")}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerModal
          visible
          mode="single"
          locale="en"
          label={field.label}
          saveLabel={t("picker.confirm")}
          date={selectedDate}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={({ date = selectedDate }) => {
            setIsPickerOpen(false);
            onChange(format(date, "yyyy-MM-dd"));
          }}
        />
      )}
    </>
  );
}
