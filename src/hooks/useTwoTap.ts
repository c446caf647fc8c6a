import { atom, useAtomValue, useStore } from "jotai";
import { useCallback, useEffect, useId, useLayoutEffect, useMemo } from "react";

import { armedControlAtom } from "../atoms/armedControlAtom";
import { useAppServices } from "./useAppServices";

export const ARM_TIMEOUT_MS = 3000;

/**
 * Arms on the first `handlePress` and calls `onConfirm` on the second. Disarms
 * after the timeout, in the background, and when `targetKey` changes.
 */
export function useTwoTap(targetKey: string, onConfirm: () => void) {
  const { appActivity, clock, haptics } = useAppServices().adapters;
  const store = useStore();
  const controlId = useId();
  const armedAtAtom = useMemo(
    () =>
      atom((get) => {
        const control = get(armedControlAtom);
        return control?.controlId === controlId ? control.armedAtMs : null;
      }),
    [controlId],
  );
  const armedAtMs = useAtomValue(armedAtAtom);

  const disarm = useCallback(() => {
    if (store.get(armedAtAtom) !== null) {
      store.set(armedControlAtom, null);
    }
  }, [armedAtAtom, store]);

  useLayoutEffect(() => disarm, [disarm, targetKey]);

  useEffect(() => {
    if (armedAtMs === null) {
      return;
    }
    const timer = setTimeout(
      disarm,
      armedAtMs + ARM_TIMEOUT_MS - clock.getMonotonicTimeMs(),
    );
    const unsubscribe = appActivity.subscribe((isForeground) => {
      if (!isForeground) {
        disarm();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appActivity, armedAtMs, clock, disarm]);

  function handlePress() {
    // Read from the store: a quick second tap can arrive before the next render.
    const firstTapMs = store.get(armedAtAtom);
    const nowMs = clock.getMonotonicTimeMs();
    if (firstTapMs !== null && nowMs - firstTapMs < ARM_TIMEOUT_MS) {
      disarm();
      haptics.trigger("confirm");
      onConfirm();
    } else {
      store.set(armedControlAtom, { controlId, armedAtMs: nowMs });
      haptics.trigger("arm");
    }
  }

  return { armedAtMs, handlePress };
}
