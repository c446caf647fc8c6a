import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import { runInBackground } from "../core/logError";
import { useAppServices } from "../hooks/useAppServices";
import { parseDeepLink } from "./deepLinks";
import type { RootStackParamList } from "./types";

/** Opens each link whose route exists for the current session kind. */
export function useDeepLinks(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
) {
  const { deepLinks } = useAppServices().adapters;
  useEffect(() => {
    if (!isReady) {
      return;
    }
    function openUrl(url: string | null) {
      const link = url === null ? null : parseDeepLink(url);
      if (
        link &&
        navigation.getRootState()?.routeNames.includes(link.routeName)
      ) {
        navigation.dispatch(link.action);
      }
    }
    runInBackground(
      "Opening the launch link",
      deepLinks.getInitialUrl().then(openUrl),
    );
    return deepLinks.subscribe(openUrl);
  }, [deepLinks, isReady, navigation]);
}
