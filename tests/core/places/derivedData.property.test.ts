import { greatest, least, sum } from "d3-array";
import fc from "fast-check";
import { createRandom } from "@/dev/simulator/random";
import {
  launchWithHistory,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { addDurations } from "@/tests/support/core/referenceDurations";
import { START_TIME } from "@/tests/support/virtualTime";
import { unionSpans } from "@/utils/time/spanSet";

registerVirtualTime();

const DAY_SECONDS = 86_400;
const timeArbitrary = fc
  .oneof(fc.nat(3 * DAY_SECONDS), fc.nat(400 * DAY_SECONDS))
  .map((ageSeconds) => START_TIME - ageSeconds);
const limitArbitrary = fc.constantFrom(null, 400, 500, 800);

const operationArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant("insert"),
      endTime: timeArbitrary,
      stepSeconds: fc.constantFrom(20, 60, 300, 1800, 7200),
      recordCount: fc.integer({ min: 1, max: 400 }),
      seed: fc.nat(),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant("limit"),
      from: timeArbitrary,
      temperatureHigh: limitArbitrary,
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("delete") }) },
);

/** A random walk with holes and missing values. */
function generateRows({ endTime, stepSeconds, recordCount, seed }) {
  const getRandom = createRandom(seed);
  let celsius = 5;
  return Array.from({ length: recordCount }, (_row, index) => {
    celsius += Math.round(getRandom() * 4 - 2) / 4;
    return [
      endTime - index * stepSeconds,
      getRandom() < 0.02 ? null : celsius,
      50,
    ];
  }).filter(() => getRandom() > 0.03);
}

function computeExpectedExcursions(records, limitPeriods) {
  const excursions = [];
  let current = null;
  for (const {
    timestamp,
    temperature,
    duration,
    precedesGap,
    nextAt,
  } of records) {
    const limitValue =
      limitPeriods.find(({ from, to }) => timestamp >= from && timestamp <= to)
        ?.value ?? null;
    const isOutside =
      limitValue !== null && temperature !== null && temperature > limitValue;
    if (isOutside && current?.limitValue !== limitValue) {
      current = {
        firstAt: timestamp,
        limitValue,
        readingCount: 0,
        peakValue: temperature,
      };
      excursions.push(current);
    }
    if (isOutside) {
      Object.assign(current, {
        endAt: timestamp + duration,
        readingCount: current.readingCount + 1,
        peakValue: Math.max(current.peakValue, temperature),
        isOpen: !nextAt,
      });
    }
    if (!isOutside || precedesGap) current = null;
  }
  return excursions;
}

/** Applies random downloads, limit changes and deletions, then calls `checkResult` with a random span. */
function assertAfterRandomOperations(checkResult) {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 1, maxLength: 7 }),
    timeArbitrary,
    timeArbitrary,
    async (operations, firstTime, secondTime) => {
      const { app, sensor } = await launchWithHistory({
        limits: { temperatureHigh: 600 },
      });
      for (const operation of operations) {
        if (operation.type === "insert")
          await sensor.insertRows(generateRows(operation));
        if (operation.type === "limit")
          await sensor.setLimits(
            { temperatureHigh: operation.temperatureHigh },
            { from: operation.from, reason: "test" },
          );
        if (operation.type === "delete")
          await app.core.sensors.deleteHistory(sensor.id);
      }
      const span = {
        from: Math.min(firstTime, secondTime),
        to: Math.max(firstTime, secondTime),
      };
      await checkResult(sensor, addDurations(await app.readRecords()), span);
      await app.sql.close();
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 120 });
}

test("statistics from summaries equal those from the rows", () =>
  assertAfterRandomOperations(async (sensor, records, span) => {
    const { statistics } = await sensor.readView(span);
    const readings = records.filter(
      ({ timestamp, temperature }) =>
        timestamp >= span.from && timestamp <= span.to && temperature !== null,
    );
    if (readings.length === 0) return expect(statistics.temperature).toBeNull();

    const computeMean = (getValue) =>
      sum(
        readings,
        (record) => record.duration * getValue(record.temperature),
      ) / sum(readings, (record) => record.duration);
    const lowest = least(readings, (record) => record.temperature);
    const highest = greatest(readings, (record) => record.temperature);
    const kineticCelsius =
      10_000 /
        -Math.log(
          computeMean((value) => Math.exp(-10_000 / (value / 100 + 273.15))),
        ) -
      273.15;
    expect(statistics.temperature).toMatchObject({
      min: lowest.temperature,
      minAt: lowest.timestamp,
      max: highest.temperature,
      maxAt: highest.timestamp,
      mean: computeMean((value) => value),
    });
    expect(statistics.meanKineticTemperature / 100).toBeCloseTo(
      kineticCelsius,
      3,
    );
  }));

test("coverage from summaries equals that from the rows", () =>
  assertAfterRandomOperations(async (sensor, records, span) => {
    const { coverage, statistics } = await sensor.readView(span);
    if (!statistics.temperature) return;
    const knownSeconds = sum(records, ({ timestamp, temperature, duration }) =>
      temperature === null
        ? 0
        : Math.max(
            0,
            Math.min(timestamp + duration, span.to + 1) -
              Math.max(timestamp, span.from),
          ),
    );
    expect(coverage).toBe(knownSeconds / (span.to + 1 - span.from));
  }));

test("gaps from summaries equal those from the rows", () =>
  assertAfterRandomOperations(async (sensor, records) => {
    if (records.length === 0) return;
    const expectedGaps = records
      .filter((record) => record.precedesGap)
      .map(({ timestamp, duration, nextAt }) => ({
        from: timestamp + duration,
        to: nextAt - 1,
      }));
    const { reasons } = (await sensor.readReport()).verdict;
    const gaps = reasons.filter(({ type }) =>
      ["gap", "deleted"].includes(type),
    );
    expect(unionSpans(gaps)).toEqual(expectedGaps);
  }));

test("stored excursions equal those from the rows", () =>
  assertAfterRandomOperations(async (sensor, records) => {
    if (records.length === 0) return;
    const expected = computeExpectedExcursions(
      records,
      (await sensor.readView()).limitPeriods,
    );
    expect(await sensor.readExcursions()).toMatchObject(expected);
    expect(sensor.getPlace().unnotedExcursionCount).toBe(expected.length);
  }));
