import { alignByStamps } from "@/service/log/identity/alignByStamps";
import {
  buildCount,
  buildFlatLog,
  COUNTER,
  UNFINISHED,
  RESTARTED_CLOCK,
  WRONG_CLOCK,
} from "@/tests/support/core/logDescriptions";
import { buildStamps, storeLogPair } from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;
const FLAT = buildFlatLog(0, 10);

function overrideReading(seconds, offset = 0) {
  return {
    reading: { sensorTime: T + seconds, phoneTime: T + seconds + offset },
  };
}

async function alignLogs(earlier, later, hasLogBetween = false) {
  return alignByStamps({
    ...(await storeLogPair(earlier, later)),
    hasLogBetween,
  });
}

test.each([
  [2399, null],
  [2400, 5],
  [3600, 5],
  [3601, null],
])(
  "an unfinished flat log that has gained five records in %p s has the offset %p",
  async (elapsedSeconds, expected) => {
    const later = buildFlatLog(5, 10, {
      ...UNFINISHED,
      ...overrideReading(6000 + elapsedSeconds, 200),
    });
    expect(await alignLogs({ ...FLAT, ...overrideReading(6000) }, later)).toBe(
      expected,
    );
  },
);

test.each([
  ["an unchanged record count", 0, 10],
  ["a count that does not fit the stamps", 5, 12],
])(
  "under a wrong phone, an unfinished flat log is not joined by %s",
  async (_description, firstIndex, count) => {
    const later = buildFlatLog(firstIndex, count, {
      ...WRONG_CLOCK,
      ...UNFINISHED,
    });
    expect(await alignLogs(FLAT, later)).toBeNull();
  },
);

test.each([
  [1800, 0],
  [0, -3],
])(
  "of two records with one stamp, an offset of %p s selects the alignment %p",
  async (offset, expected) => {
    const stamps = [...buildStamps(0, 3), ...buildStamps(0, 3)];
    expect(await alignLogs(buildFlatLog(0, 1), { stamps, offset })).toBe(
      expected,
    );
  },
);

test("uneven steps that only one log's computed stamps have are no evidence", async () => {
  const reading = { precisionSeconds: 60 };
  const stamps = [...buildStamps(0, 8), ...buildStamps(8, 2, T + 5)];
  const later = buildFlatLog(5, 7, { ...WRONG_CLOCK, reading });
  expect(await alignLogs({ stamps, reading }, later)).toBeNull();
});

test("a shorter flat log is not joined under a phone that is behind", async () => {
  expect(
    await alignLogs(FLAT, buildFlatLog(5, 7, { offset: -7200 })),
  ).toBeNull();
});

test("a stamp that also occurs with other values is joined where the values match", async () => {
  const later = {
    stamps: [...buildStamps(0, 3), ...buildStamps(0, 3)],
    temperatures: [900],
  };
  expect(await alignLogs(buildFlatLog(0, 1), later)).toBe(-3);
});

test("a restored log that was read earlier is joined to its continuation", async () => {
  expect(await alignLogs(buildFlatLog(0, 15), FLAT)).toBe(0);
});

test.each([
  [0, null],
  [-7200, 5],
])(
  "flat records that a log in between lacks, first read by a phone that was %p s out, have the offset %p",
  async (offset, expected) => {
    const later = buildFlatLog(5, 10, RESTARTED_CLOCK);
    expect(await alignLogs({ ...FLAT, offset }, later, true)).toBe(expected);
  },
);

test("a log that seems to lie in between does not part flat records from a wrong phone's", async () => {
  expect(await alignLogs(FLAT, buildFlatLog(5, 10, WRONG_CLOCK), true)).toBe(5);
});

test("a count from zero is new if the earlier reading already showed a restart", async () => {
  const earlier = buildCount(10, T, {
    reading: { sensorTime: 50, phoneTime: T + 9050 },
  });
  expect(await alignLogs(earlier, buildCount(15, T + 9000))).toBeNull();
});

test("flat records are a repetition if the earlier reading showed that the clock was set back", async () => {
  const earlier = { ...FLAT, ...overrideReading(2000, 3500) };
  expect(
    await alignLogs(earlier, buildFlatLog(5, 10, { offset: 3500 })),
  ).toBeNull();
});

test("a shorter count from zero that was read later is new", async () => {
  expect(
    await alignLogs(buildCount(15, T), buildCount(14, T + 1000)),
  ).toBeNull();
});

test("a count from zero that a log in between lacks is new", async () => {
  expect(
    await alignLogs(buildCount(10, T), buildCount(15, T + 1000), true),
  ).toBeNull();
});

test("a counter is compared where the two logs meet, however high it is", async () => {
  const fields = { ...COUNTER, firstPosition: 90_000 };
  expect(
    await alignLogs(buildFlatLog(0, 5, fields), buildFlatLog(20, 9, fields)),
  ).toBeNull();
});

describe("a counter", () => {
  const STORED = buildFlatLog(0, 15, COUNTER);

  test.each([
    ["is reset in a download", true, null],
    ["holds in a restore", false, 0],
  ])(
    "that has gone back over equal records %s",
    async (_rule, isNew, expected) => {
      const later = buildFlatLog(0, 1, {
        ...COUNTER,
        ...overrideReading(20_000),
        isNew,
      });
      expect(await alignLogs(STORED, later)).toBe(expected);
    },
  );

  test("joins a download that has only newer records", async () => {
    const later = buildFlatLog(20, 5, {
      ...COUNTER,
      firstPosition: 20,
      isNew: true,
    });
    expect(await alignLogs(STORED, later)).toBe(0);
  });

  test("joins a reading at which nothing new was logged", async () => {
    const later = {
      ...COUNTER,
      ...overrideReading(8600),
      stamps: [],
      firstPosition: 15,
    };
    expect(await alignLogs(STORED, later)).toBe(0);
  });
});
