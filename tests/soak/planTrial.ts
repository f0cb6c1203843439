import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { CLIMATES } from "./climates";
import { FAMILY_PROFILES } from "./familyProfiles";
import { planPhoneClocks } from "./planPhoneClocks";
import { planVisit } from "./planVisit";
import { createSampler } from "./sampler";

/** Where other apps leave a clock: right, nearly right, on local time, or plainly wrong. */
const CLOCK_OFFSETS_S = [
  ...[0, 0, 0, 120, 290],
  ...[1, -1, 2, -5].map((hours) => hours * HOUR_SECONDS),
  ...[1500, -1500, 40 * DAY_SECONDS, -40 * DAY_SECONDS],
];
const MAX_OUTAGES_S = [120, 3 * HOUR_SECONDS, 3 * DAY_SECONDS];
const ABSENCE_RECORD_COUNT = 3000;

function planSensorFault({ pickInteger, pickItem }, profile) {
  const outage = {
    type: "outage",
    seconds: pickInteger(10, pickItem(MAX_OUTAGES_S)),
  };
  const setClock = { type: "setClock", offsetS: pickItem(CLOCK_OFFSETS_S) };
  return pickItem([
    ...new Array(4).fill(outage),
    ...new Array(profile.dating === "stamps" ? 4 : 0).fill(setClock),
    ...(profile.hasIndependentStamps ? [{ type: "corruptStamp" }] : []),
    ...(profile.canBeErased ? [{ type: "eraseLog" }] : []),
  ]);
}

/** Yields what happens to the sensor between two visits. */
function* planLogging(sampler, profile, traits) {
  const { pickInteger, pickItem, pickChance } = sampler;
  const planWait = (minCount, maxCount = traits.maxRecordCount) => ({
    type: "wait",
    intervalCount: pickInteger(minCount * 100, maxCount * 100) / 100,
  });
  // Drift needs months to matter. A small log keeps the download after them short.
  const isLongAbsence = traits.hasSmallLog && pickChance(0.1);
  yield isLongAbsence ? planWait(1, ABSENCE_RECORD_COUNT) : planWait(1);
  if (profile.intervalsS.length > 1 && pickChance(0.1)) {
    yield { type: "setInterval", intervalS: pickItem(profile.intervalsS) };
    yield planWait(0);
  }
  const faultCount =
    traits.faultSource === "sensorAndPhone" ? pickItem([0, 0, 0, 1, 1, 2]) : 0;
  for (let count = 0; count < faultCount; count++) {
    yield planSensorFault(sampler, profile);
    yield pickChance(0.15) ? planWait(0, 2) : planWait(0);
  }
}

/** Yields what users do with their phones after a visit. */
function* planPhoneEvents({ pickInteger, pickChance }, { phoneCount }) {
  const phone = pickInteger(0, phoneCount - 1);
  if (pickChance(0.07)) yield { type: "deleteHistory", phone };
  if (phoneCount === 1 || !pickChance(0.35)) return;
  yield { type: "restoreBackup", phone, fromPhone: 1 - phone };
  if (pickChance(0.4))
    yield { type: "restoreBackup", phone: 1 - phone, fromPhone: phone };
}

/** Returns a trial's sensor, phones and events as plain data, so that it can be printed and shrunk. */
export function planTrial(family, seed) {
  const profile = FAMILY_PROFILES[family];
  const sampler = createSampler(seed);
  const { pickInteger, pickItem, pickChance } = sampler;
  const traits = {
    phoneCount: pickChance(0.25) ? 2 : 1,
    faultSource: pickChance(0.67)
      ? "sensorAndPhone"
      : pickItem(["phone", "none", "none"]),
    hasSmallLog: pickChance(0.3),
    maxRecordCount: pickChance(0.01) ? 400 : 24,
  };
  const events = Array.from({ length: pickItem([2, 2, 2, 3, 4, 5]) }, () => [
    ...planLogging(sampler, profile, traits),
    planVisit(sampler, traits),
    ...planPhoneEvents(sampler, traits),
  ]).flat();
  const visits = events.filter(({ type }) => type === "visit");
  planPhoneClocks(sampler, visits, traits.faultSource, profile);
  return {
    family,
    seed,
    events,
    climateName: pickItem(Object.keys(CLIMATES)),
    phones: Array.from({ length: traits.phoneCount }, () => ({
      platform: pickItem(["android", "ios"]),
      mtu: pickItem([23, 517, pickInteger(23, 517)]),
      bytesPerSecond: 2000,
    })),
    sensor: {
      logIntervalS: pickItem(profile.intervalsS),
      logCapacity: traits.hasSmallLog
        ? pickInteger(traits.maxRecordCount, 2 * traits.maxRecordCount)
        : Infinity,
      clockDriftPpm: pickItem([0, pickInteger(-50, 50)]),
      ...pickItem(profile.variants ?? [{}]),
    },
  };
}
