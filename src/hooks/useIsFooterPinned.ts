import { useSyncExternalStore } from "react";
import { Keyboard, useWindowDimensions } from "react-native";

const MIN_WINDOW_HEIGHT = 480;

function subscribeToKeyboard(onChange: () => void) {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", onChange),
    Keyboard.addListener("keyboardDidHide", onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** False in a short window with the keyboard open, where a pinned footer would hide every field. */
export function useIsFooterPinned(): boolean {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible(),
  );
  return height >= MIN_WINDOW_HEIGHT || !isKeyboardVisible;
}
