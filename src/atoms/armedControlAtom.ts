import { atom } from "jotai";

interface ArmedControl {
  controlId: string;
  /** On the device's monotonic clock. */
  armedAtMs: number;
}

/** The one control that is waiting for its second tap. */
export const armedControlAtom = atom<ArmedControl | null>(null);
