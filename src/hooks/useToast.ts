import { useSetAtom } from "jotai";

import { type Toast, toastAtom } from "../atoms/toastAtom";

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  return useSetAtom(toastAtom);
}
