import { runTrial } from "./runTrial";
import { getFailureKind } from "./soakCase";

function* generateSimplerEvents(event) {
  if (event.type !== "visit") return;
  if (event.faultyAttempts.length > 0)
    yield { ...event, faultyAttempts: [], givesUp: false };
  if (event.phoneClockOffsetS !== 0) yield { ...event, phoneClockOffsetS: 0 };
}

function* generateSimplerTrials(trial) {
  const { events, sensor } = trial;
  for (let index = events.length - 1; index >= 0; index--) {
    yield { ...trial, events: events.toSpliced(index, 1) };
    for (const event of generateSimplerEvents(events[index]))
      yield { ...trial, events: events.with(index, event) };
  }
  if (sensor.clockDriftPpm !== 0)
    yield { ...trial, sensor: { ...sensor, clockDriftPpm: 0 } };
  if (sensor.logCapacity !== Infinity)
    yield { ...trial, sensor: { ...sensor, logCapacity: Infinity } };
  if (trial.climateName !== "varied") yield { ...trial, climateName: "varied" };
}

const findFailureKind = (trial) =>
  runTrial(trial).then(() => null, getFailureKind);

/** Simplifies a failing trial for as long as it fails in the same way. A passing trial is returned as it is. */
export async function shrinkTrial(trial) {
  const failureKind = await findFailureKind(trial);
  if (failureKind === null) return trial;
  for (const simplerTrial of generateSimplerTrials(trial)) {
    if ((await findFailureKind(simplerTrial)) === failureKind)
      return shrinkTrial(simplerTrial);
  }
  return trial;
}
