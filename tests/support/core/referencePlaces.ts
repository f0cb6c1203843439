// The rules for places, written plainly over raw rows. It shares no logic with the app.
import { greatest, groups, min, sort, sum } from "d3-array";
import { addDurations } from "./referenceDurations";

const LIMIT_KINDS = [
  "humidityHigh",
  "humidityLow",
  "temperatureHigh",
  "temperatureLow",
];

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
  function findFreeOwnPlace(sensorId, kind) {
    let index = kind === "home" ? 0 : 1;
    while ([...places.values()].includes(`sensor:${sensorId}:${index}`))
      index++;
    return `sensor:${sensorId}:${index}`;
  }
  const moves = entries.filter(
    ({ type, from }) => (type === "move" || type === "removal") && from <= time,
  );
  for (const move of moves.sort((first, second) => first.from - second.from)) {
    const { sensorId, placeId } = move;
    const originId = places.get(sensorId);
    if (move.type === "removal") {
      if (originId === placeId)
        places.set(sensorId, findFreeOwnPlace(sensorId, move.destination));
      continue;
    }
    const replacedId = sensorIds.find(
      (id) => id !== sensorId && places.get(id) === placeId,
    );
    places.set(sensorId, placeId);
    if (replacedId === undefined) continue;
    const kind = move.replacedSensorDestination;
    places.set(
      replacedId,
      kind === "swap" ? originId : findFreeOwnPlace(replacedId, kind),
    );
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
  const quantity = kind.replace(/High|Low/, "");
  for (const { timestamp, endAt, [quantity]: value } of readings) {
    const limit = getLimit(kind, timestamp);
    if (!limit || value === null) continue;
    if (kind.endsWith("High") ? value <= limit.value : value >= limit.value)
      continue;
    const last = runs.at(-1);
    if (last?.endAt === timestamp && last.limitValue === limit.value)
      Object.assign(last, {
        lastAt: timestamp,
        endAt,
        delaySeconds: Math.min(last.delaySeconds, limit.delaySeconds),
      });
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
    runs: [run],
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
    runs: dayRuns,
  }));
  return [
    ...runs.filter((run) => run.durationSeconds > run.delaySeconds),
    ...sums.filter((run) => run.durationSeconds > 6 * run.delaySeconds),
  ];
}

/** Returns the first of the excursion's readings that lie farthest beyond its limit. */
function findPeak(kind, runs, readings) {
  const quantity = kind.replace(/High|Low/, "");
  const sign = kind.endsWith("High") ? 1 : -1;
  const peak = greatest(
    readings.filter(({ timestamp }) =>
      runs.some((run) => timestamp >= run.firstAt && timestamp <= run.lastAt),
    ),
    (reading) => sign * reading[quantity],
  );
  return { peakValue: peak[quantity], peakAt: peak.timestamp };
}

function isCoveredByNote(excursion, target) {
  const noteEnd = target.from_at + target.length_seconds;
  const isSum = excursion.runCount > 1;
  const growthSeconds = isSum
    ? excursion.durationSeconds - target.summed_seconds
    : Math.max(0, target.from_at - excursion.firstAt) +
      Math.max(0, excursion.lastAt - noteEnd);
  const sign = excursion.kind.endsWith("High") ? 1 : -1;
  const hasWorsePeak =
    excursion.peakAt <= noteEnd &&
    sign * (excursion.peakValue - target.peak_value) > 50;
  return (
    target.kind === excursion.kind &&
    target.limit_value === excursion.limitValue &&
    isSum === (target.summed_seconds !== null) &&
    target.from_at <= excursion.lastAt &&
    noteEnd >= excursion.firstAt &&
    growthSeconds <= 3600 &&
    !hasWorsePeak
  );
}

/** Gives an open span not in use the end that later returns state. A wrong clock can date the next return before its start. */
function endOpenSpan(entry, index, entries) {
  if (entry.type !== "notInUse" || entry.to !== null) return entry;
  const returns = entries
    .slice(index)
    .filter(
      ({ type, placeId }) => type === "backInUse" && placeId === entry.placeId,
    );
  const endTimes = returns
    .map(({ from }) => from)
    .filter((from) => from >= entry.from);
  if (returns[0]?.enteredAt < entry.from) endTimes.push(returns[0].from);
  return { ...entry, to: Math.min(...endTimes) - 1 };
}

/** Returns null unless a check has covered a record. */
function findNextCheckStart(placeEntries, excursions) {
  const checks = placeEntries
    .filter(({ type }) => type === "check")
    .map(({ figures }) => figures);
  const checkedUntil = checks.at(-1)?.newestRecordAt;
  if (!checkedUntil) return null;
  const signedFrom = min(checks, ({ span }) => span.from);
  const isShown = ({ kind, firstAt, lastAt, peakValue }) =>
    checks.some((check) => {
      const extremes = check[kind.replace(/High|Low/, "")];
      return (
        check.excursionCount > 0 &&
        check.span.from <= lastAt &&
        check.newestRecordAt >= firstAt &&
        extremes?.min <= peakValue &&
        extremes?.max >= peakValue
      );
    });
  const unshown = excursions.find(
    (excursion) =>
      excursion.peakAt >= signedFrom &&
      excursion.peakAt <= checkedUntil &&
      !isShown(excursion),
  );
  return unshown?.firstAt ?? checkedUntil + 1;
}

/** Adds the file's records that lie outside the unbroken parts of `records`. A record's source is in the place until `sourceEnd`. */
function addFileRecords(records, fileRecords) {
  const isCovered = (time) =>
    records.some(
      ({ timestamp, duration, nextAt, sourceEnd }) =>
        time === timestamp ||
        (nextAt === timestamp + duration &&
          time > timestamp &&
          time < Math.min(nextAt, sourceEnd)),
    );
  const added = fileRecords
    .filter(({ timestamp }) => !isCovered(timestamp))
    .map((record) => ({
      ...record,
      sourceStart: fileRecords[0].timestamp,
      sourceEnd:
        records.find(({ timestamp }) => timestamp > record.timestamp)
          ?.timestamp ?? Infinity,
    }));
  return sort([...records, ...added], ({ timestamp }) => timestamp);
}

/** Reads a phone's raw rows, and returns a function that works out one place from them. */
export async function loadReference(sql) {
  const rows = await sql.queryRows(
    "SELECT content FROM logbook_entry ORDER BY sequence, id",
  );
  const entries = rows
    .map(({ content }) => JSON.parse(content))
    .filter((entry, _index, all) => isActive(entry, all))
    .map(endOpenSpan);
  const targets = await sql.queryRows("SELECT * FROM note_target");
  const sensorIds = (
    await sql.queryRows("SELECT id FROM sensor WHERE kind = 'device'")
  ).map(({ id }) => id);
  const recordRows = await sql.queryRows(
    "SELECT sensor_id AS sensorId, timestamp, temperature, humidity FROM record",
  );
  const records = groups(recordRows, (record) => record.sensorId)
    .flatMap(([, log]) => addDurations(log))
    .sort((first, second) => first.timestamp - second.timestamp);
  const eventTimes = entries
    .filter(({ type }) => ["move", "removal", "notInUse"].includes(type))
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

    const findEventAfter = (timestamp, isMatch) =>
      eventTimes.find((time) => time > timestamp && isMatch(time)) ?? Infinity;

    function findEnd({ timestamp, duration, nextAt, sourceEnd }, next) {
      const useEnd = findEventAfter(timestamp, (time) => !isInUse(time));
      const boundary = Math.min(useEnd, sourceEnd);
      if (next && nextAt === next.timestamp && nextAt < boundary)
        return timestamp + duration;
      const isUnbroken =
        next &&
        next.timestamp < useEnd &&
        Math.max(next.sourceStart, next.timestamp - next.duration) -
          timestamp <=
          Math.min(
            4 * duration,
            Math.min(duration, sourceEnd - timestamp) + 900,
          ) &&
        next.timestamp - timestamp <=
          Math.min(6 * 3600, 4 * Math.max(duration, next.duration));
      return isUnbroken
        ? next.timestamp
        : Math.min(timestamp + duration, boundary);
    }

    const logRecords = records
      .filter(({ sensorId, timestamp }) => isHere(sensorId, timestamp))
      .map((record) => ({
        ...record,
        sourceStart:
          eventTimes.findLast(
            (time) =>
              time <= record.timestamp && !isHere(record.sensorId, time - 1),
          ) ?? 0,
        sourceEnd: findEventAfter(
          record.timestamp,
          (time) => !isHere(record.sensorId, time),
        ),
      }));
    const imports = placeEntries.filter(({ type }) => type === "import");
    const placeRecords = imports
      .map((entry) =>
        records.filter(({ sensorId }) => sensorId === entry.sensorId),
      )
      .reduce(addFileRecords, logRecords);
    const isImported = (sensorId) =>
      imports.some((entry) => entry.sensorId === sensorId);
    const readings = placeRecords
      .map((record, index) => ({
        ...record,
        endAt: findEnd(record, placeRecords[index + 1]),
      }))
      .filter(({ timestamp }) => isInUse(timestamp));
    const activeTargets = targets.filter((target) =>
      placeEntries.some(({ id }) => id === target.entry_id),
    );
    const isSourceOf = ({ firstAt, lastAt }, sensorId) =>
      imports.some(
        (entry) =>
          entry.sensorId === sensorId &&
          entry.from <= lastAt &&
          entry.to >= firstAt,
      ) ||
      readings.some(
        ({ timestamp }) =>
          timestamp >= firstAt &&
          timestamp <= lastAt &&
          isHere(sensorId, timestamp),
      );
    const detectedExcursions = LIMIT_KINDS.flatMap((kind) =>
      selectExcursions(findRuns(readings, kind, getLimit)),
    );
    const excursions = detectedExcursions
      .sort((first, second) => first.firstAt - second.firstAt)
      .map(({ runs, ...excursion }) => ({
        ...excursion,
        ...findPeak(excursion.kind, runs, readings),
        needsNote: !activeTargets.some(
          (target) =>
            isCoveredByNote(excursion, target) &&
            isSourceOf(excursion, target.sensor_id),
        ),
      }));
    return {
      recordCount: placeRecords.length,
      readings,
      excursions,
      excursionRuns: detectedExcursions.flatMap(({ runs }) => runs),
      nextCheckStart: findNextCheckStart(placeEntries, excursions),
      isInUse,
      /** True when a reading of a file or of the sensor that is here stands, even one taken before use began. */
      isLogged: (quantity, time) =>
        records.some(
          ({ sensorId, timestamp, duration, [quantity]: value }) =>
            time >= timestamp &&
            time < timestamp + duration &&
            value !== null &&
            (isHere(sensorId, time) || isImported(sensorId)),
        ),
      hasLimit: (quantity, time) =>
        Boolean(
          getLimit(`${quantity}High`, time) ?? getLimit(`${quantity}Low`, time),
        ),
    };
  };
}
