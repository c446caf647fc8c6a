import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { ChoiceChips } from "../../../components/ChoiceChips";
import { themePreferenceAtom } from "../../../core/state/preferences";
import { SettingsSection } from "./SettingsSection";

const THEME_CHOICES = [
  { value: "system", icon: "theme-light-dark" },
  { value: "dark", icon: "weather-night" },
  { value: "light", icon: "white-balance-sunny" },
] as const;

export function ThemeSection() {
  const { t } = useTranslation("settings");
  const [preference, setPreference] = useAtom(themePreferenceAtom);
  return (
    <SettingsSection title={t("sections.appearance")}>
      <ChoiceChips
        label={t("theme.label")}
        options={THEME_CHOICES.map((choice) => ({
          ...choice,
          label: t(`theme.${choice.value}`),
        }))}
        value={preference}
        onChange={(value) => setPreference(value)}
      />
    </SettingsSection>
  );
}
