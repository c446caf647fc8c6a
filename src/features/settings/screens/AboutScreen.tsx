import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { version } from "../../../../package.json";
import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Logo } from "../../../components/Logo";
import { Screen } from "../../../components/Screen";
import { LicenseRow } from "../components/LicenseRow";
import { SettingsSection } from "../components/SettingsSection";
import licenses from "../licenses.generated.json";

export function AboutScreen() {
  const { t } = useTranslation(["settings", "common"]);
  return (
    <Screen title={t("about.title")}>
      <View style={styles.brand}>
        <Logo size={72} />
        <AppText variant="headlineLarge">{t("common:appName")}</AppText>
        <AppText selectable tone="muted">
          {t("about.version", { version })}
        </AppText>
      </View>
      <SettingsSection title={t("about.licenses")}>
        {licenses.map((entry) => (
          <LicenseRow key={entry.name} {...entry} />
        ))}
      </SettingsSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: spacing.xs, padding: spacing.base },
});
