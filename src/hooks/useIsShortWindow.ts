import { useWindowDimensions } from "react-native";

const MIN_TALL_WINDOW_HEIGHT = 480;

/** True on a phone in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
