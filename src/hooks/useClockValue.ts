import { useCallback, useSyncExternalStore } from "react";

import { SECOND_MS } from "../models/instant";
import { useAppServices } from "./useAppServices";

type Primitive = string | number | boolean | null | undefined;

interface ClockValueOptions {
  /** Any instant at which the value changes, such as a countdown's end. Checks fall on its second. */
  phaseMs?: number | null;
  /** Reads the device's wall clock, as the free timer does, and not the server's. */
  isDeviceClock?: boolean;
}

/** Evaluates `select` once a second, and re-renders only when its result changes. */
export function useClockValue<Value extends Primitive>(
  select: (nowMs: number) => Value,
  { phaseMs, isDeviceClock = false }: ClockValueOptions = {},
): Value {
  const { adapters, clock } = useAppServices();
  const getNowMs = useCallback(
    () => (isDeviceClock ? adapters.clock.getWallTimeMs() : clock.getNowMs()),
    [adapters, clock, isDeviceClock],
  );

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function checkAndSchedule(): void {
        clearTimeout(timeout);
        const sinceBoundaryMs =
          (((getNowMs() - (phaseMs ?? 0)) % SECOND_MS) + SECOND_MS) % SECOND_MS;
        timeout = setTimeout(checkAndSchedule, SECOND_MS - sinceBoundaryMs);
        onChange();
      }
      checkAndSchedule();
      const unsubscribeFunctions = [
        clock.subscribe(checkAndSchedule),
        adapters.appActivity.subscribe(checkAndSchedule),
      ];
      return () => {
        clearTimeout(timeout);
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      };
    },
    [adapters, clock, getNowMs, phaseMs],
  );

  return useSyncExternalStore(subscribe, () => select(getNowMs()));
}

/** The server's time, rounded down to `stepMs`. The component re-renders once a step. */
export function useNowMs(stepMs: number): number {
  return useClockValue((nowMs) => nowMs - (nowMs % stepMs));
}
