import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import { urlRequestAtom } from "../atoms/urlRequestAtom";
import { combineSubscriptions } from "../core/adapters/subscription";
import { runInBackground } from "../core/logError";
import { useAppServices } from "../hooks/useAppServices";
import { parseDeepLink } from "./deepLinks";
import type { RootStackParamList } from "./types";

/** Opens each link whose route exists for the current session kind. */
export function useDeepLinks(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
) {
  const {
    adapters: { deepLinks },
    store,
  } = useAppServices();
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
    return combineSubscriptions(
      deepLinks.subscribe(openUrl),
      store.sub(urlRequestAtom, () => openUrl(store.get(urlRequestAtom).url)),
    );
  }, [deepLinks, isReady, navigation, store]);
}
