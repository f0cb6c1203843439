// Random scenarios with three loggers and two phones, for the property tests of places.
import { range, sum } from "d3-array";
import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { createRandom } from "@/dev/simulator/random";
import { skipTime } from "@/tests/support/virtualTime";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { createBackup, restoreText } from "./backupFixtures";
import { buildLogLines, importFile } from "./importFixtures";
import { accessPlace, addLogger } from "./placeFixtures";
import { loadReference } from "./referencePlaces";
import { signCheck } from "./reportFixtures";
import { launchApp } from "./testApp";

const LOGGER_NAMES = ["A", "B", "C"];
const STEP_COUNT = 56;
const USUAL_VALUES = [5, 50];
/** Each is `[°C, %]`, or null for missing records. */
const EPISODE_VALUES = [
  [9, 50],
  [9, 50],
  [9, 50],
  [9, 80],
  [12, 50],
  [1, 50],
  [5, 80],
  [5, 20],
  [null, 50],
  [5, null],
  null,
];

/** Mostly 5 °C, with short and long episodes that are beyond a limit, without a value or without records. */
function generateLog(random, from, to, stepSeconds) {
  const rows = [];
  const hasHumidity = random.getNumber() < 0.8;
  const episodeChance = random.pickItem([0.001, 0.01, 0.2]);
  for (let time = from + random.pickInteger(stepSeconds); time < to;) {
    const isEpisode = random.getNumber() < episodeChance;
    const values = isEpisode ? random.pickItem(EPISODE_VALUES) : USUAL_VALUES;
    for (
      let count = isEpisode ? random.pickItem([1, 1, 1, 1, 1, 2, 2, 7, 60]) : 1;
      count > 0;
      count--, time += stepSeconds
    )
      if (values) rows.push([time, values[0], hasHumidity ? values[1] : null]);
  }
  return rows;
}

async function launchPhone(names) {
  const app = await launchApp();
  const loggers = {};
  for (const name of names)
    loggers[name] = await addLogger(app, { name, downloadedAt: null });
  return {
    ...app,
    loggers,
    /** Lists the places with a `key` that is the same on both phones. */
    listPlaces: () =>
      app.facade.places.current
        .getValue()
        .map(({ id, name }) => ({ ...accessPlace(app, id), key: name }))
        .sort((first, second) => first.key.localeCompare(second.key)),
  };
}

async function countExcursions(phone) {
  return sum(
    await Promise.all(
      phone
        .listPlaces()
        .map(async (place) => (await place.readExcursions()).length),
    ),
  );
}

/** Runs one scenario, which ends with the phones swapping backups. */
export async function runScenario(seed) {
  const getNumber = createRandom(seed);
  const pickInteger = (count) => Math.floor(getNumber() * count);
  const pickItem = (items) => items[pickInteger(items.length)];
  const random = { getNumber, pickInteger, pickItem };
  const [dayCount, stepSeconds] = pickItem([
    [6, 900],
    [6, 900],
    [20, 1800],
    [200, 7200],
  ]);
  const startTime = getCurrentTime() - dayCount * DAY_SECONDS;
  const pickPastTime = () =>
    startTime + pickInteger(getCurrentTime() - startTime);
  const logs = LOGGER_NAMES.map(() =>
    generateLog(
      random,
      startTime,
      getCurrentTime() + 10 * DAY_SECONDS,
      stepSeconds,
    ),
  );
  const phones = [
    await launchPhone(LOGGER_NAMES),
    await launchPhone(LOGGER_NAMES.toReversed()),
  ];
  const statements = [];
  const previews = [];
  const checkStarts = [];

  function createStatement(place, time) {
    statements.push({
      placeKey: place.key,
      time,
      text: `Statement ${statements.length}.`,
    });
    return statements.at(-1).text;
  }

  async function applyChange(phone, place, change, time) {
    const countBefore = await countExcursions(phone);
    const clockError = pickItem([0, 0, 0, -365 * DAY_SECONDS]);
    const reason = time === undefined ? "" : createStatement(place, time);
    skipTime(clockError);
    const { addedCount, removedCount } = await place.previewChange(change);
    await place.applyChange(change, reason);
    skipTime(-clockError);
    previews.push({
      change,
      predicted: addedCount - removedCount,
      actual: (await countExcursions(phone)) - countBefore,
    });
  }

  async function downloadLog(phone, index = pickInteger(LOGGER_NAMES.length)) {
    const logger = phone.loggers[LOGGER_NAMES[index]];
    const isComplete = getNumber() < 0.7;
    const from = isComplete ? 0 : pickPastTime();
    await logger.insertRows(
      logs[index].filter(([time]) => time >= from && time <= getCurrentTime()),
    );
    if (isComplete)
      await phone.core.registry.updateProfile(logger.id, {
        lastDownloadAt: getCurrentTime(),
      });
  }

  function changeLimit(phone, place) {
    const [kind, value] = pickItem([
      ...[800, 800, 1000, null].map((high) => ["temperatureHigh", high]),
      ["temperatureLow", 200],
      ["humidityHigh", 7000],
      ["humidityLow", pickItem([3000, null])],
    ]);
    const from = pickItem([undefined, undefined, pickPastTime()]);
    const delays = { [kind]: pickItem([0, stepSeconds, 2 * stepSeconds]) };
    return applyChange(
      phone,
      place,
      { type: "limits", limits: { [kind]: value }, delays, from },
      from,
    );
  }

  function moveSensor(phone, place) {
    const from = pickPastTime();
    const sensorId = phone.loggers[pickItem(LOGGER_NAMES)].id;
    const name = getNumber() < 0.2 ? `Place ${statements.length}` : null;
    return applyChange(
      phone,
      { ...place, key: name ?? place.key },
      {
        type: "move",
        sensorId,
        destination: name ? { name } : place.id,
        from,
        replacedSensorDestination: pickItem(["home", "standby", "swap"]),
      },
      from,
    );
  }

  async function removeSensor(phone, place) {
    const { sensorId } = place.getOverview();
    const from = pickPastTime();
    const destination = pickItem(["home", "standby"]);
    if (sensorId !== null)
      await applyChange(
        phone,
        place,
        { type: "removal", sensorId, from, destination },
        from,
      );
  }

  async function importLog(phone, place) {
    const from = pickPastTime();
    const to = Math.min(getCurrentTime(), from + 200 * stepSeconds);
    const rows = generateLog(
      random,
      from,
      to,
      stepSeconds * pickItem([0.5, 1, 2]),
    ).filter(([time, celsius]) => time <= to && celsius !== null);
    if (rows.length > 0)
      await importFile(phone, buildLogLines(rows), [place.id]);
  }

  function markNotInUse(phone, place) {
    const from = pickPastTime();
    return applyChange(
      phone,
      place,
      {
        type: "notInUse",
        from,
        to: from + pickItem([60, HOUR_SECONDS, 2 * DAY_SECONDS]),
      },
      from,
    );
  }

  function toggleUse(phone, place) {
    const { notInUseSince } = place.getOverview();
    const earliest = notInUseSince ?? getCurrentTime() - DAY_SECONDS;
    const from = earliest + pickInteger(getCurrentTime() - earliest);
    const change =
      notInUseSince === null
        ? { type: "notInUse", from, to: null }
        : { type: "backInUse", from };
    return applyChange(phone, place, change, from);
  }

  async function signChecks(phone) {
    const describePlace = await loadReference(phone.sql);
    for (const { id } of phone.listPlaces()) {
      const expected = describePlace(id).nextCheckStart;
      const { figures } = await phone.facade.history.readPendingCheck(id);
      if (expected !== null)
        checkStarts.push({ expected, actual: figures.span.from });
      await signCheck(phone, id);
    }
  }

  async function noteExcursion(_phone, place) {
    const excursion = pickItem(await place.readExcursions());
    if (excursion)
      await place.addNote(
        [excursion],
        createStatement(place, excursion.firstAt),
      );
  }

  async function withdrawEntry(phone, place) {
    const item = pickItem(
      (await place.readItems()).filter(
        ({ entry }) => entry.placeId === place.id,
      ),
    );
    if (item)
      await applyChange(
        phone,
        place,
        {
          type: "withdrawal",
          entryId: (item.withdrawals.at(-1) ?? item.entry).id,
        },
        item.entry.from ?? item.span.from,
      );
  }

  const restoreOther = async (phone) =>
    restoreText(
      phone,
      await createBackup(phones.find((other) => other !== phone)),
    );
  const downloadAny = (phone) => downloadLog(phone);
  const actions = [
    downloadAny,
    downloadAny,
    downloadAny,
    changeLimit,
    changeLimit,
    changeLimit,
    changeLimit,
    moveSensor,
    moveSensor,
    removeSensor,
    importLog,
    importLog,
    markNotInUse,
    toggleUse,
    signChecks,
    signChecks,
    signChecks,
    noteExcursion,
    noteExcursion,
    withdrawEntry,
    restoreOther,
  ];
  for (let step = 0; step < STEP_COUNT; step++) {
    skipTime(pickInteger(6 * HOUR_SECONDS));
    const phone = pickItem(phones);
    await pickItem(actions)(phone, pickItem(phone.listPlaces()));
  }
  for (const phone of phones) await restoreOther(phone);

  const periods = range(6).map(() => {
    const from = pickPastTime();
    return {
      from,
      to: Math.min(
        getCurrentTime(),
        from + pickItem([HOUR_SECONDS, DAY_SECONDS, 5 * DAY_SECONDS]),
      ),
    };
  });
  return { seed, phones, statements, previews, checkStarts, periods };
}
