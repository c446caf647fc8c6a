import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { PickerField } from "../../../components/PickerField";
import { getZoneCity } from "../../../models/timeZones";
import { TimeZonePicker } from "./TimeZonePicker";

interface Props {
  value: string;
  onChange(timeZone: string): void;
  hint?: string;
}

export function TimeZoneField({ value, onChange, hint }: Props) {
  const { t } = useTranslation("shows");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);
  return (
    <>
      <PickerField
        label={t("form.timeZone")}
        hint={hint}
        icon="earth"
        valueText={getZoneCity(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      <Modal
        visible={isPickerOpen}
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={["portrait", "landscape"]}
        onRequestClose={closePicker}
      >
        <SafeAreaProvider>
          <TimeZonePicker
            value={value}
            onClose={closePicker}
            onSelect={(timeZone) => {
              closePicker();
              onChange(timeZone);
            }}
          />
        </SafeAreaProvider>
      </Modal>
    </>
  );
}
