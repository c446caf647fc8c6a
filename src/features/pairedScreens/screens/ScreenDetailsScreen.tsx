import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "../../../hooks/useToast";
import type { RootScreenProps } from "../../../navigation/types";
import { ScreenDetails } from "../components/ScreenDetails";
import { usePairedScreen } from "../hooks/usePairedScreen";

export function ScreenDetailsScreen({
  navigation,
  route,
}: RootScreenProps<"ScreenDetails">) {
  const { t } = useTranslation("pairedScreens");
  const showToast = useToast();
  const screen = usePairedScreen(route.params.screenId);
  const isUnpaired = screen === undefined;

  // By this operator, by another, or on the device itself.
  useEffect(() => {
    if (!isUnpaired || !navigation.isFocused()) return;
    showToast({ message: t("unpaired") });
    navigation.goBack();
  }, [isUnpaired, navigation, showToast, t]);

  return screen ? <ScreenDetails screen={screen} /> : null;
}
