import type { PreferenceService } from "@/service/preferences/PreferenceService";
import type { PasswordStore } from "@/types/platform/services.types";

/** Passwords come from single-line fields, so none contains it. */
const SEPARATOR = "\n";

/** Keeps each device's passwords in one entry of the secure store, and its id in the preferences. */
export function createRememberedPasswords(
  passwordStore: PasswordStore,
  preferences: PreferenceService,
) {
  const listDeviceIds = () =>
    preferences.current.getValue().rememberedPasswordIds;

  function setListed(deviceId: string, isListed: boolean): Promise<void> {
    return preferences.transformPreferences((stored) => {
      const otherIds = (stored.rememberedPasswordIds ?? []).filter(
        (id) => id !== deviceId,
      );
      return {
        ...stored,
        rememberedPasswordIds: isListed ? [...otherIds, deviceId] : otherIds,
      };
    });
  }

  return {
    listDeviceIds,

    async readPasswords(deviceId: string): Promise<string[]> {
      // An iOS keychain entry can outlive an uninstall, so the id list is authoritative.
      if (!listDeviceIds().includes(deviceId)) return [];
      const value = await passwordStore.readPassword(deviceId);
      // On Android, an entry that can no longer be decrypted reads as null.
      if (value === null) await setListed(deviceId, false);
      return value?.split(SEPARATOR) ?? [];
    },

    async writePasswords(deviceId: string, passwords: string[]): Promise<void> {
      // The id is stored first, so that no entry exists that "forget all" cannot find.
      await setListed(deviceId, true);
      await passwordStore.writePassword(deviceId, passwords.join(SEPARATOR));
    },

    async deletePasswords(deviceId: string): Promise<void> {
      if (!listDeviceIds().includes(deviceId)) return;
      await passwordStore.deletePassword(deviceId);
      await setListed(deviceId, false);
    },
  };
}
