import { readLogbookLosses } from "@/service/database/places/logbookLoss.queries";
import { readSetting, writeSetting } from "@/service/database/setting.queries";
import {
  mergeLogbookLoss,
  narrowLogbookLosses,
  readLostSpans,
  recordLogbookLoss,
  remapLossSensorIds,
} from "@/service/logbook/logbookLoss";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildPlace,
  draftMove,
  HOME,
} from "@/tests/support/core/logbookDrafts";
import { openEmptyHistory } from "@/tests/support/core/storageFixtures";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const LOSS = { from: 0, to: 1000, installationId: "phone", sensorIds: [1] };

let sql;
beforeEach(async () => {
  ({ sql } = await openEmptyHistory());
  await mergeLogbookLoss(sql, LOSS);
});

test.each([
  [{ sensorIds: [2] }, [{ sensorIds: [1, 2] }]],
  [{ sensorIds: null }, [{ sensorIds: null }]],
  [{ from: 500 }, [{ from: 500 }]],
  [{ to: 2000 }, [{ to: 1000 }, { to: 2000 }]],
  [
    { installationId: "tablet" },
    [{ installationId: "phone" }, { installationId: "tablet" }],
  ],
])(
  "a second loss that differs by %j leaves %j",
  async (difference, expected) => {
    await mergeLogbookLoss(sql, { ...LOSS, ...difference });
    expect(await readLogbookLosses(sql)).toMatchObject(expected);
  },
);

test.each([
  ["phone", 500, 501],
  ["phone", 1001, 0],
  ["tablet", 500, 0],
])(
  "after a backup that the %s made at %p, the loss starts at %p",
  async (installationId, createdAt, from) => {
    await narrowLogbookLosses(sql, { installationId, createdAt });
    expect(await readLogbookLosses(sql)).toMatchObject([{ from }]);
  },
);

test("an older backup does not widen a loss that a later one has narrowed", async () => {
  for (const createdAt of [500, 300])
    await narrowLogbookLosses(sql, { installationId: "phone", createdAt });
  expect(await readLogbookLosses(sql)).toMatchObject([{ from: 501 }]);
});

test("a loss follows its sensor into a merged entry", async () => {
  await remapLossSensorIds(sql, () => 7);
  expect(await readLogbookLosses(sql)).toMatchObject([{ sensorIds: [7] }]);
});

test("a loss concerns a place that has had another sensor too", async () => {
  expect(
    await readLostSpans(sql, buildPlace([draftMove(2, HOME, 10)])),
  ).toEqual([{ from: 0, to: 1000 }]);
});

describe("a recovery", () => {
  beforeEach(async () => {
    await writeSetting(sql, "installationId", "phone");
    await recordLogbookLoss(sql);
  });

  test("records a loss of all earlier time under this installation", async () => {
    expect(await readLogbookLosses(sql)).toContainEqual({
      from: 0,
      to: START_TIME - 1,
      installationId: "phone",
      sensorIds: null,
    });
  });

  test("ends the installation's id", async () => {
    expect(await readSetting(sql, "installationId")).toBeNull();
  });
});
