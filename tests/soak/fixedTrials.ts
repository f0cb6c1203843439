// Builds trials by hand, for the cases that random ones reach too seldom.
import { describeTrial } from "./describeTrial";
import { runTrial } from "./runTrial";

export const waitIntervals = (intervalCount) => ({
  type: "wait",
  intervalCount,
});
export const interruptBattery = (seconds) => ({ type: "outage", seconds });
export const setClock = (offsetS) => ({ type: "setClock", offsetS });
export const setLogInterval = (intervalS) => ({
  type: "setInterval",
  intervalS,
});
export const DELETE_HISTORY = { type: "deleteHistory", phone: 0 };
export const ERASE_LOG = { type: "eraseLog" };
export const RESTORE_BACKUP = { type: "restoreBackup", phone: 0, fromPhone: 1 };
const PHONE = { platform: "android", mtu: 23, bytesPerSecond: 2000 };
export const VISIT = {
  type: "visit",
  phone: 0,
  phoneClockOffsetS: 0,
  faultyAttempts: [],
  givesUp: false,
};

export function interruptVisit(...recordCounts) {
  const faultyAttempts = recordCounts.map((powerOffAfterRecords) => ({
    faults: { powerOffAfterRecords },
  }));
  return { ...VISIT, faultyAttempts };
}

export function abandonVisit(silenceAfterRecords) {
  const faultyAttempts = [{ faults: { silenceAfterRecords } }];
  return { ...VISIT, faultyAttempts, givesUp: true };
}

function buildTrial(
  family,
  climateName,
  logIntervalS,
  events,
  logCapacity = Infinity,
) {
  return {
    family,
    seed: 1,
    events,
    climateName,
    phones: events.some(({ phone }) => phone === 1) ? [PHONE, PHONE] : [PHONE],
    sensor: { logIntervalS, logCapacity, clockDriftPpm: 0 },
  };
}

export async function expectTrialToPass(...parameters) {
  const trial = buildTrial(...parameters);
  const { text } = await describeTrial(trial);
  const visits = trial.events.filter(({ type }) => type === "visit");
  expect(text.match(/ downloads/g)).toHaveLength(visits.length);
  expect(text).toMatch(/^Passed$/m);
}

/** For cases in which the oracle would accept more copies or marks than the evidence requires. */
export function countTrialRecords(...parameters) {
  return runTrial(buildTrial(...parameters));
}
