import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/AppText";
import { ChoiceChips } from "../../../components/ChoiceChips";
import { SectionLabel } from "../../../components/SectionLabel";
import { TextField } from "../../../components/TextField";
import { MAX_SHORT_TEXT_LENGTH } from "../../../models/limits";
import type { PairedScreen } from "../../../models/protocol";

export type ScreenValues = Pick<PairedScreen, "name" | "role" | "stageId">;

interface Props {
  values: ScreenValues;
  onChange(changes: Partial<ScreenValues>): void;
  stageOptions: { value: string | null; label: string }[];
  nameError: string | null;
}

export function ScreenFields({
  values,
  onChange,
  stageOptions,
  nameError,
}: Props) {
  const { t } = useTranslation("pairedScreens");
  return (
    <>
      <TextField
        label={t("field.name")}
        value={values.name}
        onChangeText={(name) => onChange({ name })}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        error={nameError}
        returnKeyType="done"
      />
      <View>
        <SectionLabel>{t("field.stage")}</SectionLabel>
        <ChoiceChips
          label={t("field.stage")}
          options={stageOptions}
          value={values.stageId}
          onChange={(stageId) => onChange({ stageId })}
        />
      </View>
      <View>
        <SectionLabel>{t("field.role")}</SectionLabel>
        <ChoiceChips
          label={t("field.role")}
          options={[
            {
              value: "monitor",
              label: t("role.monitor"),
              icon: "timer-outline",
            },
            {
              value: "board",
              label: t("role.board"),
              icon: "format-list-bulleted",
            },
          ]}
          value={values.role}
          onChange={(role) => onChange({ role })}
        />
        <AppText tone="muted">{t(`roleHint.${values.role}`)}</AppText>
      </View>
    </>
  );
}
