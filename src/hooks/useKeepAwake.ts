import { atom, useStore } from "jotai";
import { useEffect } from "react";

import { useAppServices } from "./useAppServices";

const referenceCountAtom = atom(0);

/** Keeps the display lit while at least one mounted caller has `isEnabled`. */
export function useKeepAwake(isEnabled = true) {
  const { keepAwake } = useAppServices().adapters;
  const store = useStore();
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    function addReferences(count: number) {
      const referenceCount = store.get(referenceCountAtom) + count;
      store.set(referenceCountAtom, referenceCount);
      keepAwake.setEnabled(referenceCount > 0);
    }
    addReferences(1);
    return () => addReferences(-1);
  }, [isEnabled, keepAwake, store]);
}
