import { Mutex } from "async-mutex";
import { union } from "d3-array";
import type { PreferenceService } from "@/service/preferences/PreferenceService";
import type { PasswordStore } from "@/types/platform/services.types";
import type {
  PasswordLifetime,
  PasswordStatus,
} from "@/types/sensor/password.types";
import { createObservable, exposeReadOnly } from "@/utils/async/observable";
import { createRememberedPasswords } from "./rememberedPasswords";

const LIFETIME_RANKS: Record<PasswordLifetime, number> = {
  session: 0,
  launch: 1,
  remembered: 2,
};

interface PasswordEntry {
  /** The passwords that the sensor may have, oldest first. A login leaves one. */
  candidates: string[];
  lifetime: PasswordLifetime;
}

export type PasswordService = ReturnType<typeof createPasswordService>;

/** The only holder of sensor passwords, in memory and in the secure store. */
export function createPasswordService(
  passwordStore: PasswordStore,
  preferences: PreferenceService,
) {
  const remembered = createRememberedPasswords(passwordStore, preferences);
  const entries = new Map<string, PasswordEntry>();
  const statuses = createObservable<Partial<Record<string, PasswordStatus>>>(
    {},
  );
  const mutex = new Mutex();

  function publishStatuses(): void {
    const statusEntries = [...entries].map(
      ([deviceId, { candidates, lifetime }]) => [
        deviceId,
        { lifetime, isUnconfirmed: candidates.length > 1 },
      ],
    );
    statuses.setValue(Object.fromEntries(statusEntries));
  }

  function setEntry(deviceId: string, entry: PasswordEntry): PasswordEntry {
    entries.set(deviceId, entry);
    publishStatuses();
    return entry;
  }

  async function loadEntry(deviceId: string): Promise<PasswordEntry> {
    const entry = entries.get(deviceId);
    if (entry) return entry;
    const candidates = await remembered.readPasswords(deviceId);
    return candidates.length > 0
      ? setEntry(deviceId, { candidates, lifetime: "remembered" })
      : { candidates, lifetime: "session" };
  }

  async function deleteEntry(deviceId: string): Promise<void> {
    if (entries.delete(deviceId)) publishStatuses();
    await remembered.deletePasswords(deviceId);
  }

  /** An entry's lifetime never shortens, so a remembered password's successor is remembered too. */
  function updateCandidates(
    deviceId: string,
    transform: (candidates: string[]) => string[],
    minLifetime: PasswordLifetime = "session",
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      const previous = await loadEntry(deviceId);
      const candidates = transform(previous.candidates);
      if (candidates.length === 0) return deleteEntry(deviceId);
      const lifetime =
        LIFETIME_RANKS[minLifetime] > LIFETIME_RANKS[previous.lifetime]
          ? minLifetime
          : previous.lifetime;
      // A locked iPhone refuses the write, which would fail a reconnection.
      const isUnchanged =
        lifetime === previous.lifetime &&
        JSON.stringify(candidates) === JSON.stringify(previous.candidates);
      if (lifetime === "remembered" && !isUnchanged)
        await remembered.writePasswords(deviceId, candidates);
      setEntry(deviceId, { candidates, lifetime });
    });
  }

  return {
    /** A remembered password has a status once it has been read. */
    statuses: exposeReadOnly(statuses),

    readCandidates: (deviceId: string) =>
      mutex.runExclusive(async () => (await loadEntry(deviceId)).candidates),

    /** Adds a password that the sensor has not accepted yet. It displaces none. */
    addCandidate: (
      deviceId: string,
      password: string,
      lifetime: PasswordLifetime,
    ) =>
      updateCandidates(
        deviceId,
        (candidates) => [...union(candidates, [password])],
        lifetime,
      ),

    /** Removes a password that the sensor does not have. */
    removeCandidate: (deviceId: string, password: string) =>
      updateCandidates(deviceId, (candidates) =>
        candidates.filter((candidate) => candidate !== password),
      ),

    /** Keeps only the accepted candidate. One that was forgotten during its login stays forgotten. */
    confirmCandidate: (
      deviceId: string,
      password: string,
      shouldRemember = false,
    ) =>
      updateCandidates(
        deviceId,
        (candidates) =>
          candidates.filter((candidate) => candidate === password),
        shouldRemember ? "remembered" : "session",
      ),

    /** Replaces all candidates with a typed password that the sensor has accepted. */
    storePassword: (
      deviceId: string,
      password: string,
      lifetime: PasswordLifetime,
    ) => updateCandidates(deviceId, () => [password], lifetime),

    endSession: (deviceId: string) =>
      mutex.runExclusive(async () => {
        if (entries.get(deviceId)?.lifetime === "session")
          await deleteEntry(deviceId);
      }),

    forgetPassword: (deviceId: string) =>
      mutex.runExclusive(() => deleteEntry(deviceId)),

    forgetAllPasswords: () =>
      mutex.runExclusive(async () => {
        for (const deviceId of union(
          entries.keys(),
          remembered.listDeviceIds(),
        ))
          await deleteEntry(deviceId);
      }),
  };
}
