import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { launchFridge } from "@/tests/support/core/placeFixtures";
import { skipTime } from "@/tests/support/virtualTime";

registerVirtualTime();

const YEAR_SECONDS = 365 * DAY_SECONDS;

let first;
let second;

beforeEach(async () => {
  first = await launchFridge([], { rows: [] });
  second = await launchFridge([], { rows: [] });
});

/** Each edit is an hour after the one before. */
async function setHighLimit({ fridge }, temperatureHigh, clockError = 0) {
  skipTime(HOUR_SECONDS + clockError);
  await fridge.setLimits({ temperatureHigh });
  skipTime(-clockError);
}

function restoreWithConfirmedClock({ app }, backup) {
  return restoreText(app, backup, undefined, { isClockConfirmed: true });
}

async function sendBackup(source, target) {
  await restoreWithConfirmedClock(target, await createBackup(source.app));
}

async function crossBackups() {
  const backup = await createBackup(second.app);
  await sendBackup(first, second);
  await restoreWithConfirmedClock(first, backup);
}

function listHighLimits() {
  return [first, second].map(
    ({ fridge }) => fridge.getOverview().limits.temperatureHigh,
  );
}

describe.each([
  ["at the same time", crossBackups],
  [
    "starting with its own",
    () => sendBackup(first, second).then(() => sendBackup(second, first)),
  ],
  [
    "starting with the other's",
    () => sendBackup(second, first).then(() => sendBackup(first, second)),
  ],
])(
  "when a phone whose date was a year ahead swaps backups %s",
  (_order, exchangeBackups) => {
    test("that entry yields to the other phone's later edit", async () => {
      await setHighLimit(first, 600, YEAR_SECONDS);
      await setHighLimit(second, 700);
      await exchangeBackups();
      expect(listHighLimits()).toEqual([700, 700]);
    });

    test("its next entry yields to the other phone's later edit", async () => {
      await setHighLimit(first, 600, YEAR_SECONDS);
      await setHighLimit(first, 650);
      await setHighLimit(second, 700);
      await exchangeBackups();
      expect(listHighLimits()).toEqual([700, 700]);
    });

    test("its next entry outranks the other phone's earlier edit", async () => {
      await setHighLimit(first, 600, YEAR_SECONDS);
      await setHighLimit(second, 700);
      await setHighLimit(first, 650);
      await exchangeBackups();
      expect(listHighLimits()).toEqual([650, 650]);
    });

    test("its entries keep their order", async () => {
      await setHighLimit(first, 600, 2 * YEAR_SECONDS);
      await setHighLimit(first, 650);
      await setHighLimit(first, 700, YEAR_SECONDS);
      await exchangeBackups();
      expect(
        (await second.fridge.readItems())
          .slice(0, 3)
          .map(({ entry }) => entry.value),
      ).toEqual([700, 650, 600]);
    });
  },
);

describe("a phone whose date is a year behind leaves the order alone", () => {
  beforeEach(async () => {
    await setHighLimit(second, 600);
    await setHighLimit(second, 650);
    await setHighLimit(first, 700);
  });

  test("when it writes a backup", async () => {
    skipTime(-YEAR_SECONDS);
    const backup = await createBackup(first.app);
    skipTime(YEAR_SECONDS);
    await restoreText(second.app, backup);
    expect(listHighLimits()).toEqual([700, 700]);
  });

  test("when it restores one", async () => {
    const backup = await createBackup(first.app);
    skipTime(-YEAR_SECONDS);
    await restoreText(second.app, backup);
    expect(listHighLimits()).toEqual([700, 700]);
  });
});

test("entries that are saved together get consecutive sequences", async () => {
  await first.fridge.setLimits({ temperatureLow: 100, temperatureHigh: 700 });
  const [later, earlier] = await first.fridge.readItems();
  expect(later.entry.sequence).toBe(earlier.entry.sequence + 1);
});
