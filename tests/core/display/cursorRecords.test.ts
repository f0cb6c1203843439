import { writeRecords } from "@/service/history/writeRecords";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { convertRowToRecord } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";
import { alignCursorRecords } from "@/utils/chart/cursorRecords";

registerVirtualTime();

const SPAN = { from: daysAgo(1), to: START_TIME };

describe("on a log of hourly ranges, the cursor reaches", () => {
  let app;
  let sensor;

  beforeEach(async () => {
    ({ app, sensor } = await launchFridgeDay([], { rows: [] }));
  });

  function writeRanges(timestamps) {
    const records = timestamps.map((time) => ({
      ...convertRowToRecord([time, 4, 50]),
      high: { temperature: 600, humidity: 5000 },
    }));
    return app.core.registry.updateHistory(sensor.id, (sql) =>
      writeRecords(sql, sensor.id, records),
    );
  }

  const readCursorRecord = (time) =>
    app.facade.history.readNearestRecord(sensor.placeId, SPAN, time);

  test("an hour that a drift correction has moved one second earlier", async () => {
    const timestamp = hoursAgo(2) - 1;
    await writeRanges([hoursAgo(3), timestamp]);
    expect(await readCursorRecord(timestamp)).toMatchObject({ timestamp });
  });

  test("an hour with a spot reading near its start", async () => {
    const timestamp = hoursAgo(2);
    await writeRanges([hoursAgo(3), timestamp]);
    await accessHistory(app.core, sensor.id).addSpotRows([
      [timestamp + 600, 5, 50],
    ]);
    expect(await readCursorRecord(timestamp)).toMatchObject({ timestamp });
  });
});

test("a comparison shows a spot reading that lies within its log's interval of the cursor", async () => {
  const { app, fridge } = await launchFridgeDay();
  const shelf = await addLogger(app, {
    name: "Shelf",
    rows: buildRows(SPAN.from, SPAN.to, [], { stepSeconds: 3600 }),
  });
  const time = hoursAgo(5.5);
  await accessHistory(app.core, shelf.id).addSpotRows([[time + 240, 6, 50]]);
  const places = [fridge, shelf.home];
  const views = await Promise.all(places.map((place) => place.readView(SPAN)));
  const records = await Promise.all(
    places.map(({ id }) =>
      app.facade.history.readNearestRecord(id, SPAN, time),
    ),
  );
  expect(alignCursorRecords(records, views, time).records).toMatchObject([
    { timestamp: time },
    { timestamp: time + 240 },
  ]);
});
