import { expect } from "@playwright/test";
import { sum } from "d3-array";
import { test } from "@/tests/support/browser/AppPage";
import { launchWithHistory } from "@/tests/support/core/coreFixtures";
import { parseCsvRows } from "@/tests/support/logs";
import { buildFreezer } from "@/tests/support/scenarios";
import { readDataLines, readVectors } from "./dataFiles";

function readLog(fileName) {
  const cellRows = readDataLines(fileName)
    .slice(1)
    .map((line) => line.split(","));
  return {
    cellRows,
    rows: cellRows.map(([isoTime, celsius, humidity]) => [
      Date.parse(isoTime) / 1000,
      Number(celsius),
      Number(humidity),
    ]),
  };
}

for (const fileName of ["office_1min.csv", "outdoor_irregular.csv"]) {
  test(`${fileName} goes through the screens and exports equal in every row`, async ({
    app,
  }) => {
    const { cellRows, rows } = readLog(fileName);
    const sensor = buildFreezer({ log: rows });
    await app.launchApp({ sensors: [sensor] });
    await app.downloadSensor(sensor.name);
    await app.pressButtons("Charts");
    await expect(app.getText(rows.length.toLocaleString("en"))).toBeVisible();
    await app.pressButtons("Export");
    const expectedLines = cellRows.map(([isoTime, ...values]) =>
      [isoTime, sensor.name, sensor.id, ...values, ""].join(),
    );
    expect((await app.shareFile()).lines.slice(1)).toEqual(expectedLines);
  });
}

test("the report of the office log has the published figures", async ({
  app,
}) => {
  await app.launchApp({
    sensors: [
      buildFreezer({
        log: readLog("office_1min.csv").rows,
        alarms: { tempLowC: 20 },
      }),
    ],
  });
  await app.downloadSensor("Freezer A");
  await app.pressButtons("Export");
  const report = await app.openReport();
  await expect(report.getByRole("row", { name: /^Temperature/ })).toHaveText(
    /19\.00\u00a0°C.*24\.41\u00a0°C.*20\.91\u00a0°C20\.97\u00a0°C/,
  );
  await expect(report.getByRole("row", { name: /^Humidity/ })).toHaveText(
    /16\.75\u00a0%.*39\.50\u00a0%/,
  );
  await expect(
    report.getByRole("heading", { name: "Excursions (55)" }).first(),
  ).toBeVisible();
  // The report runs to the download, so the time since the last record is a third gap.
  await expect(report.getByText("Gap in the log.")).toHaveText([
    /· 7\sh\s7\smin ·/,
    /· 1\sd\s5\sh\s14\smin ·/,
    /^18 Feb 2015, 10:20/,
  ]);
});

test("the excursions of the office log hold 3,480 readings", async () => {
  const { sensor } = await launchWithHistory({
    rows: readLog("office_1min.csv").rows,
    limits: { temperatureLow: 2000 },
  });
  expect(
    sum(await sensor.readExcursions(), (excursion) => excursion.readingCount),
  ).toBe(3480);
});

for (const [fileName, expectedMinutes] of [
  ["office_1min.csv", [427, 1754]],
  ["outdoor_irregular.csv", []],
]) {
  test(`${fileName} has gaps of [${expectedMinutes}] unknown minutes`, async () => {
    const { verdict } = await (
      await launchWithHistory({ rows: readLog(fileName).rows })
    ).sensor.readReport();
    expect(
      verdict.reasons.map(({ from, to }) => Math.round((to - from) / 60)),
    ).toEqual(expectedMinutes);
  });
}

test("Ruuvi's captured traffic downloads through the screens", async ({
  app,
}) => {
  const captured = readVectors("ruuvi").filter(
    ({ id, kind }) => id.startsWith("capture") && kind !== "log-request",
  );
  const values = captured
    .filter(({ kind }) => kind === "log")
    .map(({ expected }) => expected);
  const expectedRows = values
    .filter((value) => "temperatureC" in value)
    .map(({ time, temperatureC }) => [
      time,
      temperatureC,
      values.find((value) => value.time === time && "humidityPct" in value)
        .humidityPct,
    ]);

  await app.launchApp({
    sensors: [
      buildFreezer({ family: "ruuvi", replay: captured.map(({ hex }) => hex) }),
    ],
  });
  await app.downloadSensor("Freezer A", { hasPassword: false });
  await app.pressButtons("Export");
  expect(parseCsvRows((await app.shareFile()).lines)).toEqual(expectedRows);
});
