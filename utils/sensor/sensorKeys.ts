import { isMacAddress } from "./deviceId";

/** A serial number or address of one repeated character, as a factory leaves it unset. */
const PLACEHOLDER_PATTERN = /^(?:[a-z]{3,}:)?(.)(?:\1|:)*$/i;

/** Tells whether a key is a MAC address, with or without a probe's channel. */
export function isAddressKey(key: string): boolean {
  return isMacAddress(key.split("#")[0]);
}

export function isPlaceholderKey(key: string): boolean {
  return PLACEHOLDER_PATTERN.test(key);
}
