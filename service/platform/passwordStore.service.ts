import { bytesToHex } from "@noble/hashes/utils.js";
import * as SecureStore from "expo-secure-store";
import type { PasswordStore } from "@/types/platform/services.types";
import { encodeUtf8 } from "@/utils/binary/bytes";

const OPTIONS = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

/** Keys cannot contain the colons of a MAC address. */
function buildKey(bleId: string): string {
  return `password.${bytesToHex(encodeUtf8(bleId))}`;
}

export const securePasswordStore: PasswordStore = {
  readPassword: (bleId) => SecureStore.getItemAsync(buildKey(bleId), OPTIONS),
  writePassword: (bleId, password) =>
    SecureStore.setItemAsync(buildKey(bleId), password, OPTIONS),
  deletePassword: (bleId) =>
    SecureStore.deleteItemAsync(buildKey(bleId), OPTIONS),
};
