import { Linking } from "react-native";

import type { DeepLinks } from "../DeviceAdapters";

/** Merges the URLs that the OS opens with those of pressed notifications. */
export function createDeepLinks(notificationLinks: DeepLinks): DeepLinks {
  return {
    getInitialUrl: async () =>
      (await Linking.getInitialURL()) ?? notificationLinks.getInitialUrl(),
    subscribe(listener) {
      const subscription = Linking.addEventListener("url", ({ url }) =>
        listener(url),
      );
      const unsubscribe = notificationLinks.subscribe(listener);
      return () => {
        subscription.remove();
        unsubscribe();
      };
    },
  };
}
