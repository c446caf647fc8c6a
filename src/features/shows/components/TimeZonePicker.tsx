import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { AppBar } from "../../../components/AppBar";
import { EmptyState } from "../../../components/EmptyState";
import { Icon } from "../../../components/Icon";
import { KeyboardSafeView } from "../../../components/KeyboardSafeView";
import { layoutStyles } from "../../../components/layoutStyles";
import { ListRow } from "../../../components/ListRow";
import { TextField } from "../../../components/TextField";
import { getZoneCity } from "../../../models/timeZones";
import {
  createTimeZoneOptions,
  filterTimeZoneOptions,
} from "../services/timeZoneOptions";

interface Props {
  value: string;
  onSelect(timeZone: string): void;
  onClose(): void;
}

export function TimeZonePicker({ value, onSelect, onClose }: Props) {
  const { t } = useTranslation("shows");
  const { colors } = useAppTheme();
  const [query, setQuery] = useState("");
  const allOptions = useMemo(() => createTimeZoneOptions(value), [value]);
  const options = filterTimeZoneOptions(allOptions, query);
  return (
    <KeyboardSafeView style={{ backgroundColor: colors.background }}>
      <SafeAreaView style={layoutStyles.fill}>
        <AppBar title={t("form.timeZone")} onBack={onClose} />
        <TextField
          isLabelHidden
          label={t("timeZone.search")}
          placeholder={t("timeZone.search")}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          inputMode="search"
          style={[layoutStyles.column, styles.search]}
        />
        {options.length === 0 ? (
          <EmptyState
            icon="earth-off"
            title={t("timeZone.noMatch.title")}
            message={t("timeZone.noMatch.message")}
          />
        ) : (
          <FlatList
            data={options}
            keyExtractor={({ timeZone }) => timeZone}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layoutStyles.column}
            renderItem={({ item: { timeZone, description } }) => (
              <ListRow
                title={getZoneCity(timeZone)}
                description={description}
                isSelected={timeZone === value}
                trailing={
                  timeZone === value && (
                    <Icon name="check" color={colors.primary} />
                  )
                }
                onPress={() => onSelect(timeZone)}
              />
            )}
          />
        )}
      </SafeAreaView>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: spacing.sm },
});
