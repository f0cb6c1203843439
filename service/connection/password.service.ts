import type { PreferenceService } from "@/service/preferences/PreferenceService";
import type { PasswordStore } from "@/types/platform/services.types";

export type PasswordService = ReturnType<typeof createPasswordService>;

/** Keeps remembered passwords in the secure store, and their ids in the preferences. */
export function createPasswordService(
  passwordStore: PasswordStore,
  preferences: PreferenceService,
) {
  const getRememberedIds = () =>
    preferences.current.getValue().rememberedPasswordIds;

  function setRemembered(bleId: string, isRemembered: boolean): Promise<void> {
    return preferences.transformPreferences((stored) => {
      const otherIds = (stored.rememberedPasswordIds ?? []).filter(
        (id) => id !== bleId,
      );
      return {
        ...stored,
        rememberedPasswordIds: isRemembered ? [...otherIds, bleId] : otherIds,
      };
    });
  }

  async function forgetPassword(bleId: string): Promise<void> {
    await passwordStore.deletePassword(bleId);
    await setRemembered(bleId, false);
  }

  return {
    forgetPassword,

    async readPassword(bleId: string): Promise<string | null> {
      // An iOS keychain entry can outlive an uninstall, so the id list is authoritative.
      if (!getRememberedIds().includes(bleId)) return null;
      const password = await passwordStore.readPassword(bleId);
      // On Android, an entry that can no longer be decrypted reads as null.
      if (password === null) await setRemembered(bleId, false);
      return password;
    },

    async rememberPassword(bleId: string, password: string): Promise<void> {
      // The id is stored first, so that no entry exists that "forget all" cannot find.
      await setRemembered(bleId, true);
      await passwordStore.writePassword(bleId, password);
    },

    async forgetAllPasswords(): Promise<void> {
      for (const bleId of getRememberedIds()) await forgetPassword(bleId);
    },
  };
}
