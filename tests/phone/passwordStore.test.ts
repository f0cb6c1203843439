import { securePasswordStore } from "@/service/platform/passwordStore.service";

const mockEntries = new Map();

// Only the native module is replaced, so the library's own key validation runs.
jest.mock("expo-secure-store/build/ExpoSecureStore", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "thisDeviceOnly",
  setValueWithKeyAsync: async (value, key, options) =>
    mockEntries.set(key, { value, options }),
  getValueWithKeyAsync: async (key) => mockEntries.get(key)?.value ?? null,
  deleteValueWithKeyAsync: async (key) => mockEntries.delete(key),
}));

const MAC_ADDRESS = "C1:00:00:00:00:01";

beforeEach(() => securePasswordStore.writePassword(MAC_ADDRESS, "secret"));

test("a password is stored under an id with colons", async () => {
  expect(await securePasswordStore.readPassword(MAC_ADDRESS)).toBe("secret");
});

test("a password is kept on this device only", () => {
  expect([...mockEntries.values()]).toMatchObject([
    { options: { keychainAccessible: "thisDeviceOnly" } },
  ]);
});

test("a deleted password reads as null", async () => {
  await securePasswordStore.deletePassword(MAC_ADDRESS);
  expect(await securePasswordStore.readPassword(MAC_ADDRESS)).toBeNull();
});
