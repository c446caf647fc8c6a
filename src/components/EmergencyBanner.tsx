import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../app/theme";
import { emergenciesAtom } from "../core/state/show";
import { useStableWhileArmed } from "../hooks/useStableWhileArmed";
import { Banner } from "./Banner";

export function EmergencyBanner() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const emergencies = useAtomValue(emergenciesAtom).filter(
    ({ active }) => active,
  );
  if (!useStableWhileArmed(emergencies.length > 0)) {
    return null;
  }
  return (
    <Banner
      icon="alert-octagon"
      title={t("emergencyBanner.label", { count: emergencies.length })}
      message={emergencies.at(-1)?.text}
      color={colors.onEmergency}
      backgroundColor={colors.emergency}
      onPress={() => navigation.navigate("MemberTabs", { screen: "Emergency" })}
    />
  );
}
