import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { armedControlAtom } from "../../../atoms/armedControlAtom";

interface Props {
  children: ReactNode;
}

/** Keeps its height while any control is armed, so that a change of `children` moves nothing below. */
export function StableHeightView({ children }: Props) {
  const isAnyControlArmed = useAtomValue(armedControlAtom) !== null;
  const [height, setHeight] = useState<number>();
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.view, isAnyControlArmed && { height }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { alignSelf: "flex-start", overflow: "hidden" },
});
