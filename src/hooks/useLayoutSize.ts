import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

/** A view's size, for a view that fills most of the window. It is the window's until `onLayout` fires. */
export function useLayoutSize() {
  const windowSize = useWindowDimensions();
  const [layoutSize, setLayoutSize] = useState<{
    width: number;
    height: number;
  }>();
  const { width, height } = layoutSize ?? windowSize;
  return {
    size: { width, height },
    onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      setLayoutSize(nativeEvent.layout),
  };
}
