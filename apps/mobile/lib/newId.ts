import { getRandomBytes } from "expo-crypto";
import { bytesToHex } from "@noble/hashes/utils.js";

/** Not randomUUID, which browsers withhold from a plain-http address. */
export function newId(): string {
  return bytesToHex(getRandomBytes(16));
}
