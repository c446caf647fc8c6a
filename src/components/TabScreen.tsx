import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { openHelpRequestCountAtom } from "../atoms/openHelpRequestCountAtom";
import { useIsShortWindow } from "../hooks/useIsShortWindow";
import { AppBar, type AppBarProps } from "./AppBar";
import { ConnectionBanner } from "./ConnectionBanner";
import { EmergencyBanner } from "./EmergencyBanner";
import { IconButton } from "./IconButton";
import { KeyboardSafeView } from "./KeyboardSafeView";
import { layoutStyles } from "./layoutStyles";

interface Props extends AppBarProps {
  /** False on the tab that lists the emergencies itself. */
  hasEmergencyBanner?: boolean;
  children: ReactNode;
}

/** The frame of a tab. Children fill the space below the banners, unpadded. */
export function TabScreen({
  actions,
  hasEmergencyBanner = true,
  children,
  ...appBarProps
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const helpRequestCount = useAtomValue(openHelpRequestCountAtom);
  // The rail pads the left edge, and the tab bar the bottom one.
  const freeEdge = useIsShortWindow() ? "bottom" : "left";
  return (
    <KeyboardSafeView>
      <SafeAreaView
        edges={["top", "right", freeEdge]}
        style={layoutStyles.fill}
      >
        <AppBar
          {...appBarProps}
          actions={
            <>
              {actions}
              <IconButton
                icon="hand-back-right-outline"
                label={
                  helpRequestCount > 0
                    ? t("appBar.helpInboxOpen", { count: helpRequestCount })
                    : t("appBar.helpInbox")
                }
                badgeCount={helpRequestCount}
                onPress={() => navigation.navigate("HelpInbox")}
              />
              <IconButton
                icon="cog-outline"
                label={t("appBar.settings")}
                onPress={() => navigation.navigate("Settings")}
              />
            </>
          }
        />
        {hasEmergencyBanner && <EmergencyBanner />}
        <ConnectionBanner />
        <View style={layoutStyles.fill}>{children}</View>
      </SafeAreaView>
    </KeyboardSafeView>
  );
}
