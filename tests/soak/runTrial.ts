import assert from "node:assert/strict";
import { Simulation } from "@/dev/simulator/Simulation";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import {
  advanceTime,
  countTimers,
  installVirtualTime,
  uninstallVirtualTime,
} from "@/tests/support/virtualTime";
import { createClimate } from "./climates";
import { FAMILY_PROFILES } from "./familyProfiles";
import { GroundTruth } from "./GroundTruth";
import { interruptBatteryVisibly, isLogAmbiguous } from "./hiddenEvents";
import { assertHistoryIsTrue } from "./oracle";
import { EMPTY_RANGE, runVisit } from "./runVisit";
import { setClockVisibly } from "./setClockVisibly";
import { SoakPhone } from "./SoakPhone";

const RECORDS_BEFORE_RING_WRAP = 20;
const TIMER_GRACE_PERIOD_MS = 2500;

const SENSOR_EVENT_HANDLERS = {
  wait: (truth, event) => truth.waitIntervals(event.intervalCount),
  outage: (truth, event) => interruptBatteryVisibly(truth, event.seconds),
  setClock: (truth, event, users) =>
    setClockVisibly(truth, users, event.offsetS),
  setInterval: (truth, event) => truth.setLogInterval(event.intervalS),
  eraseLog: (truth) => truth.eraseLog(),
  corruptStamp: (truth) => truth.logCorruptStamp(),
};

/** A user is a phone, with the visits whose evidence has reached it. */
const USER_EVENT_HANDLERS = {
  async visit(user, event, { truth }) {
    user.visits.push(await runVisit(truth, user.phone, event));
  },
  async deleteHistory(user) {
    await user.phone.deleteHistory();
    // Clock readings outlive the records.
    user.visits = user.visits.map((visit) => ({
      ...visit,
      offered: EMPTY_RANGE,
      delivered: EMPTY_RANGE,
    }));
  },
  async restoreBackup(user, event, { truth, users }) {
    const sender = users[event.fromPhone];
    await user.phone.restoreBackup(await sender.phone.createBackup());
    if (truth.profile.hidesAddress) await user.phone.joinRestoredSensor();
    user.visits = [...new Set([...user.visits, ...sender.visits])];
  },
};

/** Resolves to false when the trial ends early, before a visit that no app could get right. */
async function runEvents(events, context, onEvent) {
  const { truth, users } = context;
  for (const event of events) {
    const isUndecidable =
      event.type === "visit" &&
      users.some(({ visits }) => isLogAmbiguous(truth, visits));
    if (isUndecidable) return false;
    const user = users[event.phone];
    if (user) {
      await USER_EVENT_HANDLERS[event.type](user, event, context);
      user.storedRecords = await user.phone.readStoredRecords();
    } else SENSOR_EVENT_HANDLERS[event.type](truth, event, users);
    onEvent?.(event, truth, user);
    if (user) assertHistoryIsTrue(truth, user.visits, user.storedRecords);
  }
  return true;
}

async function createContext(trial) {
  const profile = FAMILY_PROFILES[trial.family];
  const simulation = new Simulation({
    sensors: [{ id: DEVICE_ID, family: trial.family, ...trial.sensor }],
  });
  const truth = new GroundTruth(simulation.world, profile, trial.climateName);
  truth.sensor.climate = createClimate(trial, profile);
  // Until its first record, the sensor would otherwise advertise a room's temperature.
  [truth.sensor.spec.temperatureC] = createClimate(trial, profile)();
  if (profile.ringSize)
    truth.sensor.lifetimeRecordCount =
      profile.ringSize - RECORDS_BEFORE_RING_WRAP;
  const users = [];
  for (const spec of trial.phones) {
    const phone = await SoakPhone.launchPhone(simulation.addPhone(spec));
    users.push({ phone, visits: [], storedRecords: [] });
  }
  return { truth, users };
}

/**
 * Runs a planned trial in virtual time of its own, and checks a phone after each of its events.
 * A failure's message starts with its kind and a colon.
 */
export async function runTrial(trial, onEvent = undefined) {
  installVirtualTime();
  const context = await createContext(trial);
  let isComplete;
  try {
    isComplete = await runEvents(trial.events, context, onEvent);
    await advanceTime(TIMER_GRACE_PERIOD_MS);
    for (const { phone } of context.users) phone.assertResourcesReleased();
    assert.ok(countTimers() === 0, `leak: timerCount=${countTimers()}`);
  } finally {
    for (const { phone } of context.users) await phone.closeApp();
    uninstallVirtualTime();
  }
  const records = context.users.flatMap(({ storedRecords }) => storedRecords);
  return {
    isComplete,
    recordCount: records.length,
    markedCount: records.filter(({ isMarked }) => isMarked).length,
  };
}
