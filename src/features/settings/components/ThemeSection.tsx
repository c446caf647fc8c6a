import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { ChoiceChips } from "../../../components/ChoiceChips";
import { themePreferenceAtom } from "../../../core/state/preferences";
import { SettingsSection } from "./SettingsSection";

const THEME_PREFERENCES = ["system", "dark", "light"] as const;

export function ThemeSection() {
  const { t } = useTranslation("settings");
  const [preference, setPreference] = useAtom(themePreferenceAtom);
  return (
    <SettingsSection title={t("sections.appearance")}>
      <ChoiceChips
        label={t("theme.label")}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`theme.${value}`),
        }))}
        value={preference}
        onChange={(value) => setPreference(value)}
      />
    </SettingsSection>
  );
}
