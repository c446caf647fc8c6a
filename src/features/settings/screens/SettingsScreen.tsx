import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { version } from "../../../../package.json";
import { useAppTheme } from "../../../app/theme";
import { startedLocalTimerAtom } from "../../../atoms/startedLocalTimerAtom";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import { StartedTimerRow } from "../../../components/StartedTimerRow";
import { sessionAtom } from "../../../core/state/session";
import { AlertsSection } from "../components/AlertsSection";
import { LocalFallbackSection } from "../components/LocalFallbackSection";
import { MemberCard } from "../components/MemberCard";
import { SettingsSection } from "../components/SettingsSection";
import { SignOutOthersRow } from "../components/SignOutOthersRow";
import { SignOutRow } from "../components/SignOutRow";
import { ThemeSection } from "../components/ThemeSection";

export function SettingsScreen() {
  const { t } = useTranslation("settings");
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const session = useAtomValue(sessionAtom);
  const startedTimer = useAtomValue(startedLocalTimerAtom);
  if (session.kind !== "member") {
    return null;
  }
  const chevron = <Icon name="chevron-right" color={colors.onSurfaceVariant} />;
  return (
    <Screen title={t("title")}>
      <MemberCard member={session.member} />
      <AlertsSection />
      <LocalFallbackSection />
      <ThemeSection />
      <SettingsSection title={t("sections.more")}>
        {startedTimer ? (
          <StartedTimerRow timer={startedTimer} />
        ) : (
          <ListRow
            icon="timer-outline"
            title={t("freeTimer.title")}
            description={t("freeTimer.description")}
            trailing={chevron}
            onPress={() => navigation.navigate("FreeTimer")}
          />
        )}
        <ListRow
          icon="information-outline"
          title={t("about.title")}
          description={t("about.version", { version })}
          trailing={chevron}
          onPress={() => navigation.navigate("About")}
        />
      </SettingsSection>
      <SettingsSection title={t("sections.account")}>
        <SignOutOthersRow />
        <SignOutRow />
      </SettingsSection>
    </Screen>
  );
}
