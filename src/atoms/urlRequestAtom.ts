import { atom } from "jotai";

/** Set a new object to open a `setcall://` URL from outside React. */
export const urlRequestAtom = atom<{ url: string | null }>({ url: null });
