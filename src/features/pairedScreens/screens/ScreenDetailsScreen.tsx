import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { pairedScreensAtom } from "../../../core/state/screens";
import { useToast } from "../../../hooks/useToast";
import type { RootScreenProps } from "../../../navigation/types";
import { ScreenDetails } from "../components/ScreenDetails";

export function ScreenDetailsScreen({
  navigation,
  route,
}: RootScreenProps<"ScreenDetails">) {
  const { t } = useTranslation("pairedScreens");
  const showToast = useToast();
  const screen = useAtomValue(pairedScreensAtom).find(
    ({ id }) => id === route.params.screenId,
  );
  const isUnpaired = screen === undefined;

  // By this operator, by another, or on the device itself.
  useEffect(() => {
    if (!isUnpaired || !navigation.isFocused()) return;
    showToast({ message: t("unpaired") });
    navigation.goBack();
  }, [isUnpaired, navigation, showToast, t]);

  return screen ? <ScreenDetails screen={screen} /> : null;
}
