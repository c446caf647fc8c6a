import "react-native-get-random-values";

import { randomBytes } from "@noble/hashes/utils.js";

import type { RandomSource } from "../DeviceAdapters";

/** `randomBytes` calls `crypto.getRandomValues`, which the first import defines. */
export const randomSource: RandomSource = { getBytes: randomBytes };
