import { useAtomValue } from "jotai";
import { useState } from "react";

import { armedControlAtom } from "../atoms/armedControlAtom";

/** Defers a change of `value` while a control is armed, so that no layout shift moves it. */
export function useStableWhileArmed(value: boolean): boolean {
  const isAnyControlArmed = useAtomValue(armedControlAtom) !== null;
  const [stableValue, setStableValue] = useState(value);
  if (!isAnyControlArmed && stableValue !== value) {
    setStableValue(value);
  }
  return stableValue;
}
