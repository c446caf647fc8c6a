import { useWindowDimensions } from "react-native";

/** Material 3's bound for the compact height class. */
const MAX_SHORT_HEIGHT = 480;

/** Whether the window is as short as a phone in landscape. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MAX_SHORT_HEIGHT && width > height;
}
