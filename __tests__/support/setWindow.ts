import { Dimensions, type ScaledSize } from "react-native";

/** Sets the window for the next render. The default is a phone held upright, at the default text size. */
export function setWindow(overrides: Partial<ScaledSize> = {}) {
  const size = {
    width: 390,
    height: 844,
    scale: 3,
    fontScale: 1,
    ...overrides,
  };
  Dimensions.set({ window: size, screen: size });
}
