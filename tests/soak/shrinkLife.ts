import { runLife } from "./runLife";
import { getFailureKind } from "./soakCase";

function* generateSimplerEvents(event) {
  if (event.type !== "visit") return;
  if (event.faultyAttempts.length > 0)
    yield { ...event, faultyAttempts: [], givesUp: false };
  if (event.phoneClockOffsetS !== 0) yield { ...event, phoneClockOffsetS: 0 };
}

function* generateSimplerLives(life) {
  const { events, sensor } = life;
  for (let index = events.length - 1; index >= 0; index--) {
    yield { ...life, events: events.toSpliced(index, 1) };
    for (const event of generateSimplerEvents(events[index]))
      yield { ...life, events: events.with(index, event) };
  }
  if (sensor.clockDriftPpm !== 0)
    yield { ...life, sensor: { ...sensor, clockDriftPpm: 0 } };
  if (sensor.logCapacity !== Infinity)
    yield { ...life, sensor: { ...sensor, logCapacity: Infinity } };
  if (life.climateName !== "varied") yield { ...life, climateName: "varied" };
}

const findFailureKind = (life) =>
  runLife(life).then(() => null, getFailureKind);

/** Simplifies a failing life for as long as it fails in the same way. A passing life is returned as it is. */
export async function shrinkLife(life) {
  const failureKind = await findFailureKind(life);
  if (failureKind === null) return life;
  for (const simplerLife of generateSimplerLives(life)) {
    if ((await findFailureKind(simplerLife)) === failureKind)
      return shrinkLife(simplerLife);
  }
  return life;
}
