import { install } from "@sinonjs/fake-timers";

/** 2027-01-07T18:50:00Z */
export const START_TIME = 1_799_347_800;

const MAX_VIRTUAL_WAIT_MS = 3_600_000;

let clock;

export function installVirtualTime() {
  clock = install({
    now: START_TIME * 1000,
    toFake: [
      "Date",
      "setTimeout",
      "clearTimeout",
      "setInterval",
      "clearInterval",
    ],
  });
}

export function uninstallVirtualTime() {
  clock.uninstall();
}

export function countTimers() {
  return clock.countTimers();
}

/** Moves the clock without firing timers, as when the app is suspended. */
export function skipTime(seconds) {
  clock.setSystemTime(Date.now() + seconds * 1000);
}

/** Passes time with the timers stopped. Those that are overdue then fire together, as on a return from the background. */
export function suspendTimers(durationMs) {
  clock.jump(durationMs);
}

function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Fires timers one at a time until `isSatisfied` returns true. */
export async function waitUntil(isSatisfied) {
  const deadlineMs = Date.now() + MAX_VIRTUAL_WAIT_MS;
  await flushMicrotasks();
  while (!isSatisfied()) {
    if (clock.countTimers() === 0 || Date.now() > deadlineMs)
      throw new Error("waitUntil: the condition never became true");
    clock.next();
    await flushMicrotasks();
  }
}

export async function runUntilSettled(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await waitUntil(() => isSettled);
  return promise;
}

export function advanceTime(durationMs) {
  return runUntilSettled(
    new Promise((resolve) => setTimeout(resolve, durationMs)),
  );
}
