// The rules for places, written plainly over raw rows. It shares no logic with the app.
import { groups, sum } from "d3-array";
import { addDurations } from "./referenceDurations";

function isActive(entry, entries) {
  return !entries.some(
    (other) =>
      other.type === "withdrawal" &&
      other.entryId === entry.id &&
      isActive(other, entries),
  );
}

function locateSensors(entries, sensorIds, time) {
  const places = new Map(sensorIds.map((id) => [id, `sensor:${id}:0`]));
  const moves = entries.filter(
    ({ type, from }) => type === "move" && from <= time,
  );
  for (const move of moves.sort((first, second) => first.from - second.from)) {
    const replacedId = sensorIds.find(
      (id) => id !== move.sensorId && places.get(id) === move.placeId,
    );
    places.set(move.sensorId, move.placeId);
    if (replacedId === undefined) continue;
    let index = 0;
    while ([...places.values()].includes(`sensor:${replacedId}:${index}`))
      index++;
    places.set(replacedId, `sensor:${replacedId}:${index}`);
  }
  return places;
}

function findLimit(placeEntries, kind, time) {
  const changes = placeEntries.filter(
    (entry) => entry.type === "limit" && entry.kind === kind,
  );
  const firstValue = changes.find(({ value }) => value !== null);
  const change = changes.findLast(
    (entry) =>
      entry.from <= time || (entry === firstValue && entry.start !== "dated"),
  );
  return change?.value === null ? undefined : change;
}

function findRuns(readings, kind, getLimit) {
  const runs = [];
  for (const { timestamp, temperature, endAt } of readings) {
    const limit = getLimit(kind, timestamp);
    if (!limit || temperature === null) continue;
    if (
      kind === "temperatureHigh"
        ? temperature <= limit.value
        : temperature >= limit.value
    )
      continue;
    const last = runs.at(-1);
    if (last?.endAt === timestamp && last.limitValue === limit.value)
      Object.assign(last, { lastAt: timestamp, endAt });
    else
      runs.push({
        kind,
        limitValue: limit.value,
        delaySeconds: limit.delaySeconds,
        firstAt: timestamp,
        lastAt: timestamp,
        endAt,
      });
  }
  return runs.map((run) => ({
    ...run,
    durationSeconds: run.endAt - run.firstAt,
    runCount: 1,
  }));
}

function selectExcursions(runs) {
  const shortRunsByDay = groups(
    runs.filter((run) => run.durationSeconds <= run.delaySeconds),
    (run) =>
      `${new Date(run.firstAt * 1000).toDateString()} ${run.limitValue} ${run.delaySeconds}`,
  );
  const sums = shortRunsByDay.map(([, dayRuns]) => ({
    ...dayRuns.at(-1),
    firstAt: dayRuns[0].firstAt,
    durationSeconds: sum(dayRuns, (run) => run.durationSeconds),
    runCount: dayRuns.length,
  }));
  return [
    ...runs.filter((run) => run.durationSeconds > run.delaySeconds),
    ...sums.filter((run) => run.durationSeconds > 6 * run.delaySeconds),
  ];
}

function isCoveredByNote(excursion, target) {
  const noteEnd = target.from_at + target.length_seconds;
  const isSum = excursion.runCount > 1;
  const growthSeconds = isSum
    ? excursion.durationSeconds - target.summed_seconds
    : Math.max(0, target.from_at - excursion.firstAt) +
      Math.max(0, excursion.lastAt - noteEnd);
  return (
    target.kind === excursion.kind &&
    target.limit_value === excursion.limitValue &&
    isSum === (target.summed_seconds !== null) &&
    target.from_at <= excursion.lastAt &&
    noteEnd >= excursion.firstAt &&
    growthSeconds <= 3600
  );
}

/** Reads a phone's raw rows, and returns a function that works out one place from them. */
export async function loadReference(sql) {
  const rows = await sql.queryRows(
    "SELECT content FROM logbook_entry ORDER BY sequence, id",
  );
  const entries = rows
    .map(({ content }) => JSON.parse(content))
    .filter((entry, _index, all) => isActive(entry, all));
  const targets = await sql.queryRows("SELECT * FROM note_target");
  const sensorIds = (await sql.queryRows("SELECT id FROM sensor")).map(
    ({ id }) => id,
  );
  const recordRows = await sql.queryRows(
    "SELECT sensor_id AS sensorId, timestamp, temperature FROM record",
  );
  const records = groups(recordRows, (record) => record.sensorId)
    .flatMap(([, log]) => addDurations(log))
    .sort((first, second) => first.timestamp - second.timestamp);
  const eventTimes = entries
    .filter(({ type }) => type === "move" || type === "notInUse")
    .flatMap(({ from, to }) => (to ? [from, to + 1] : from))
    .sort((first, second) => first - second);
  const locations = [0, ...eventTimes].map((time) => ({
    time,
    places: locateSensors(entries, sensorIds, time),
  }));

  return function describePlace(placeId) {
    const placeEntries = entries.filter((entry) => entry.placeId === placeId);
    const getLimit = (kind, time) => findLimit(placeEntries, kind, time);
    const isInUse = (time) =>
      !placeEntries.some(
        ({ type, from, to }) =>
          type === "notInUse" && time >= from && time <= to,
      );
    const isHere = (sensorId, time) =>
      locations
        .findLast((location) => location.time <= time)
        .places.get(sensorId) === placeId;

    function findEnd({ sensorId, timestamp, duration, nextAt }, next) {
      const laterTimes = eventTimes.filter((time) => time > timestamp);
      const useEnd = laterTimes.find((time) => !isInUse(time)) ?? Infinity;
      const boundary = Math.min(
        useEnd,
        laterTimes.find((time) => !isHere(sensorId, time)) ?? Infinity,
      );
      if (nextAt && nextAt < boundary) return timestamp + duration;
      const isUnbroken =
        next &&
        next.timestamp < useEnd &&
        next.timestamp - timestamp <=
          Math.min(6 * 3600, 4 * Math.max(duration, next.duration));
      return isUnbroken
        ? next.timestamp
        : Math.min(timestamp + duration, boundary);
    }

    const placeRecords = records.filter(({ sensorId, timestamp }) =>
      isHere(sensorId, timestamp),
    );
    const readings = placeRecords
      .map((record, index) => ({
        ...record,
        endAt: findEnd(record, placeRecords[index + 1]),
      }))
      .filter(({ timestamp }) => isInUse(timestamp));
    const activeTargets = targets.filter((target) =>
      placeEntries.some(({ id }) => id === target.entry_id),
    );
    const excursions = ["temperatureHigh", "temperatureLow"]
      .flatMap((kind) => selectExcursions(findRuns(readings, kind, getLimit)))
      .sort((first, second) => first.firstAt - second.firstAt)
      .map((excursion) => ({
        ...excursion,
        needsNote: !activeTargets.some((target) =>
          isCoveredByNote(excursion, target),
        ),
      }));
    return {
      recordCount: placeRecords.length,
      readings,
      excursions,
      isInUse,
      /** True when a reading of the sensor that is here stands, even one taken before use began. */
      isLogged: (time) =>
        records.some(
          ({ sensorId, timestamp, duration, temperature }) =>
            time >= timestamp &&
            time < timestamp + duration &&
            temperature !== null &&
            isHere(sensorId, time),
        ),
      getLimit,
    };
  };
}
