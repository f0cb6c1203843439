import { max, min, range, sum, union } from "d3-array";
import { ALL_TIME, DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { runScenario } from "@/tests/support/core/placeScenarios";
import { loadReference } from "@/tests/support/core/referencePlaces";
import { printReport } from "@/tests/support/core/reportFixtures";
import {
  installVirtualTime,
  uninstallVirtualTime,
} from "@/tests/support/virtualTime";
import { getCurrentTime } from "@/utils/time/timeSpan";

const SEEDS = range(1, 9);

/** Lists the quantities that have both a value and a limit at some reading of the period. */
function listLimitedQuantities({ readings, hasLimit }, { from, to }) {
  return ["temperature", "humidity"].filter((quantity) =>
    readings.some(
      ({ timestamp, [quantity]: value }) =>
        timestamp >= from &&
        timestamp <= to &&
        value !== null &&
        hasLimit(quantity, timestamp),
    ),
  );
}

/** Tests the period's edges, the end of every reading, and every fourth minute. Only two hours after the last download are excused. */
function findUnjudgedTimes(
  { readings, isInUse, isLogged, hasLimit },
  { from, to },
  quantity,
  lastDownloadAt,
) {
  const nearby = readings.filter(
    ({ timestamp, endAt }) => endAt > from && timestamp <= to,
  );
  const isMeasured = (time) => {
    const reading = nearby.find(
      ({ timestamp, endAt }) => time >= timestamp && time < endAt,
    );
    return reading ? reading[quantity] !== null : isLogged(quantity, time);
  };
  const isExcused = (time) =>
    time >= readings.at(-1).endAt && time <= lastDownloadAt + 2 * HOUR_SECONDS;
  return [
    ...range(from, to, 240),
    ...nearby.map(({ endAt }) => endAt),
    to,
  ].filter(
    (time) =>
      time <= to &&
      isInUse(time) &&
      !(hasLimit(quantity, time) && (isMeasured(time) || isExcused(time))),
  );
}

describe.each(SEEDS)("the scenario with seed %i", (seed) => {
  let scenario;
  let cases;

  beforeAll(async () => {
    installVirtualTime();
    scenario = await runScenario(seed);
    const [phone] = scenario.phones;
    const describePlace = await loadReference(phone.sql);
    cases = phone
      .listPlaces()
      .map((place) => ({ place, reference: describePlace(place.id) }));
  });

  afterAll(async () => {
    uninstallVirtualTime();
    for (const phone of scenario.phones) await phone.sql.close();
  });

  const readVerdict = (phone, place, period) =>
    phone.facade.history.readVerdict(place.id, period);

  test("has the excursions and notes of the reference", async () => {
    for (const { place, reference } of cases)
      expect(await place.readExcursions()).toMatchObject(reference.excursions);
  });

  test("has the overview of the reference", () => {
    for (const { place, reference } of cases)
      expect(place.getOverview()).toMatchObject({
        recordCount: reference.recordCount,
        unnotedExcursionCount: reference.excursions.filter(
          ({ needsNote }) => needsNote,
        ).length,
      });
  });

  test("has the statistics of the reference", async () => {
    for (const { place, reference } of cases) {
      const readings = reference.readings.filter(
        ({ temperature }) => temperature !== null,
      );
      const getSeconds = ({ timestamp, endAt }) => endAt - timestamp;
      const expected = {
        min: min(readings, ({ temperature }) => temperature),
        max: max(readings, ({ temperature }) => temperature),
        mean:
          sum(
            readings,
            (reading) => reading.temperature * getSeconds(reading),
          ) / sum(readings, getSeconds),
      };
      expect((await place.readView(ALL_TIME)).statistics).toMatchObject({
        temperature: readings.length > 0 ? expected : null,
      });
    }
  });

  test("is out of range exactly when the period has an excursion", async () => {
    for (const { place, reference } of cases)
      for (const period of scenario.periods) {
        const hasExcursion = reference.excursionRuns.some(
          ({ firstAt, endAt }) => firstAt <= period.to && endAt > period.from,
        );
        const { status, noVerdictCause } = await readVerdict(
          scenario.phones[0],
          place,
          period,
        );
        if (noVerdictCause !== "notInUse")
          expect({ period, isOutOfRange: status === "outOfRange" }).toEqual({
            period,
            isOutOfRange: hasExcursion,
          });
      }
  });

  test("is never in range unless every moment in use was measured and judged", async () => {
    const unjudgedTimes = [];
    for (const { place, reference } of cases)
      for (const period of scenario.periods) {
        const verdict = await readVerdict(scenario.phones[0], place, period);
        if (verdict.status !== "inRange") continue;
        for (const quantity of union(
          verdict.judgedQuantities,
          listLimitedQuantities(reference, period),
        ))
          unjudgedTimes.push(
            ...findUnjudgedTimes(
              reference,
              period,
              quantity,
              place.getOverview().lastDownloadAt,
            ),
          );
      }
    expect(unjudgedTimes).toEqual([]);
  });

  test("prints everything that a person wrote in its period's report", async () => {
    for (const { placeKey, time, text } of scenario.statements) {
      const { place } = cases.find(
        (candidate) => candidate.place.key === placeKey,
      );
      const report = await printReport(scenario.phones[0], {
        placeIds: [place.id],
        period: { from: time, to: time + HOUR_SECONDS },
      });
      expect(report.text).toContain(text);
    }
  });

  test("prints everything that a person wrote in the site's report", async () => {
    const report = await printReport(scenario.phones[0], {
      period: {
        from: getCurrentTime() - 220 * DAY_SECONDS,
        to: getCurrentTime(),
      },
    });
    expect(
      scenario.statements.filter(({ text }) => !report.text.includes(text)),
    ).toEqual([]);
  });

  test("had each change's effect on the excursions predicted", () => {
    expect(
      scenario.previews.filter(({ predicted, actual }) => predicted !== actual),
    ).toEqual([]);
  });

  test("started each check after the last, or at the oldest excursion that none had shown", () => {
    expect(
      scenario.checkStarts.filter(
        ({ expected, actual }) => expected !== actual,
      ),
    ).toEqual([]);
  });

  test("ends the same on both phones", async () => {
    const describePhone = (phone) =>
      Promise.all(
        phone.listPlaces().map(async (place) => ({
          name: place.key,
          limits: place.getOverview().limits,
          excursions: await place.readExcursions(),
          entryIds: (await place.readItems()).map(({ entry }) => entry.id),
          verdicts: await Promise.all(
            scenario.periods.map((period) => readVerdict(phone, place, period)),
          ),
        })),
      );
    const omitLocalIds = (value) =>
      JSON.parse(
        JSON.stringify(value, (key, item) =>
          key === "placeId" ? undefined : item,
        ),
      );
    expect(omitLocalIds(await describePhone(scenario.phones[1]))).toEqual(
      omitLocalIds(await describePhone(scenario.phones[0])),
    );
  });
});
