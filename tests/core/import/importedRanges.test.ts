import { repairSalvagedData } from "@/service/recovery/repairSalvagedData";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  buildRows,
  FRIDGE_LIMITS,
  hoursAgo,
} from "@/tests/support/core/placeFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { createLocalization } from "@/tests/support/localization";
import { formatIsoTime } from "@/tests/support/logFiles";
import { describeRecordTime } from "@/utils/chart/readingText";

registerVirtualTime();

const localization = createLocalization();
const PEAK_AT = hoursAgo(3);
const ROWS = buildRows(hoursAgo(5), hoursAgo(1));
const RANGE_LINES = [
  "Time,Avg Temp (°C),Min Temp (°C),Max Temp (°C)",
  ...ROWS.map(
    ([time]) => `${formatIsoTime(time)},5,4,${time === PEAK_AT ? 12 : 6}`,
  ),
];

let app;
let van;

async function importPlace(name, lines) {
  const [{ placeId }] = await importFile(app, lines, [{ name }]);
  return accessPlace(app, placeId);
}

beforeEach(async () => {
  app = await launchApp();
  van = await importPlace("Van", RANGE_LINES);
  await van.setLimits(FRIDGE_LIMITS);
});

describe("the cursor on a file's five-minute ranges", () => {
  const readPeakRecord = () =>
    app.facade.history.readNearestRecord(
      van.id,
      van.getOverview().span,
      PEAK_AT,
    );

  test("reaches the peak", async () => {
    expect((await readPeakRecord()).high.temperature).toBe(1200);
  });

  test("gives the row's time, with no length and no correction", async () => {
    expect(
      describeRecordTime(
        await readPeakRecord(),
        { uncertainSpans: [] },
        localization,
      ),
    ).toBe(localization.formatter.formatExactTime(PEAK_AT));
  });
});

describe("when damage takes the highest values", () => {
  async function recoverWithoutHighs() {
    await app.sql.runStatement("DELETE FROM record_high");
    await repairSalvagedData(app.core.database, ["record_high"], jest.fn());
    app = await app.restartApp();
    van = accessPlace(app, van.id);
  }

  test("a file's lowest values do not pass for its readings", async () => {
    await recoverWithoutHighs();
    expect(van.getOverview().recordCount).toBe(0);
  });

  test("a file of plain readings keeps them", async () => {
    const { id } = await importPlace("Shelf", buildLogLines(ROWS));
    await recoverWithoutHighs();
    expect(accessPlace(app, id).getOverview().recordCount).toBe(ROWS.length);
  });

  test("a backup brings the excursion back", async () => {
    const backup = await createBackup(app);
    await recoverWithoutHighs();
    await restoreText(app, backup);
    expect((await van.readVerdict()).status).toBe("outOfRange");
  });
});

test("a range whose highest value is an error does not pass for its lowest", async () => {
  const lines = RANGE_LINES.map((line) => line.replace(/,12$/, ",>70"));
  const shelf = await importPlace("Shelf", lines);
  await shelf.setLimits(FRIDGE_LIMITS);
  expect((await shelf.readVerdict()).status).toBe("incomplete");
});
