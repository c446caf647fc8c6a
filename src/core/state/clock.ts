import { atom } from "jotai";

export interface ClockOffset {
  /** Server time minus the device's wall time. */
  offsetMs: number;
  /** The server time of the server sample that the offset is derived from. Null if there never was one. */
  sampledAtMs: number | null;
}

export const clockOffsetAtom = atom<ClockOffset>({
  offsetMs: 0,
  sampledAtMs: null,
});
