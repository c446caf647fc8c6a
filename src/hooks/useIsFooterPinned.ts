import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

import { useIsShortWindow } from "./useIsShortWindow";

function subscribeToKeyboard(onChange: () => void) {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", onChange),
    Keyboard.addListener("keyboardDidHide", onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** False in a short window with the keyboard open, where a pinned footer would hide every field. */
export function useIsFooterPinned(): boolean {
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible(),
  );
  return !isShortWindow || !isKeyboardVisible;
}
