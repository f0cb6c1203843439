import { range } from "d3-array";
import { importLogFile } from "@/service/import/importLogFile";
import {
  createTaskControl,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import {
  buildLogLines,
  importFile,
  previewFile,
} from "@/tests/support/core/importFixtures";
import {
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { createLogFile, formatIsoTime } from "@/tests/support/logFiles";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

test("cancelling the picker gives no file", async () => {
  const app = await launchApp();
  expect(await app.facade.imports.pickLogFile()).toBeNull();
});

test("rows up to five minutes ahead of the phone are read", async () => {
  const lines = buildLogLines(
    [300, 301].map((seconds) => [START_TIME + seconds, 5, 50]),
  );
  const { preview } = await previewFile(await launchApp(), lines);
  expect(preview.channels).toMatchObject([
    {
      span: { to: START_TIME + 300 },
      skipped: [{ cause: "futureTime", count: 1 }],
    },
  ]);
});

test("an import that is cancelled after its last batch is not committed", async () => {
  const app = await launchApp();
  const lines = buildLogLines([[START_TIME, 5, 50]]);
  const { preview } = await previewFile(app, lines);
  const request = {
    file: { ...createLogFile(lines), name: "export.csv" },
    preview,
    targets: [
      { channelId: preview.channels[0].id, destination: { name: "Van" } },
    ],
  };
  const control = createTaskControl((_fraction, controller) =>
    controller.abort(),
  );
  await expect(importLogFile(app.core, request, control)).rejects.toMatchObject(
    { code: "cancelled" },
  );
});

describe("of a file's two columns", () => {
  const buildLines = (...cells) => [
    "Time,Temp 1 (°C),Temp 2 (°C)",
    ...cells.map(
      (values, index) => `${formatIsoTime(daysAgo(9 - index))},${values}`,
    ),
  ];

  test("the second is imported although the first adds nothing", async () => {
    const app = await launchApp();
    const lines = buildLines("4.5,", ",5.5");
    const [{ placeId }] = await importFile(app, lines, [{ name: "Van" }, null]);
    expect(await importFile(app, lines, [placeId, placeId])).toEqual([
      { placeId, recordCount: 2, addedRecordCount: 1 },
    ]);
  });

  test("one with equal figures at another time does not count as imported", async () => {
    const app = await launchApp();
    const lines = buildLines("4.5,", ",4.5");
    const [{ placeId }] = await importFile(app, lines, [{ name: "Van" }, null]);
    const { preview } = await previewFile(app, lines);
    expect(Object.values(preview.earlierPlaceIds)).toEqual([
      placeId,
      undefined,
    ]);
  });
});

test.each([
  ["starts earlier", [0, 2, 3, 5]],
  ["has fewer readings", [1, 3, 5]],
])(
  "a column that %s than an imported one does not count as imported",
  async (_difference, hours) => {
    const app = await launchApp();
    const formatCell = (hour, filledHours) =>
      filledHours.includes(hour) ? "4.5" : "";
    const lines = [
      "Time,Temp 1 (°C),Temp 2 (°C)",
      ...range(6).map((hour) =>
        [
          formatIsoTime(hoursAgo(9 - hour)),
          formatCell(hour, [1, 2, 3, 5]),
          formatCell(hour, hours),
        ].join(),
      ),
    ];
    const [{ placeId }] = await importFile(app, lines, [{ name: "Van" }, null]);
    const { preview } = await previewFile(app, lines);
    expect(Object.values(preview.earlierPlaceIds)).toEqual([
      placeId,
      undefined,
    ]);
  },
);

test("a file adds its readings in each gap of a log", async () => {
  const { app, fridge } = await launchFridgeDay([
    [hoursAgo(9), hoursAgo(8), undefined],
    [hoursAgo(5), hoursAgo(4), undefined],
  ]);
  const lines = buildLogLines(buildRows(hoursAgo(10), hoursAgo(3)));
  expect(await importFile(app, lines, [fridge.id])).toMatchObject([
    { addedRecordCount: 24 },
  ]);
});
