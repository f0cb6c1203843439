import { assertRecordsMatch } from "@/tests/soak/matchRecords";

const EXPECTED_RECORDS = [1000, 2000, 3000].map((trueTime) => ({
  trueTime,
  values: "5/50",
  isRequired: true,
  from: trueTime - 300,
  to: trueTime + 300,
}));

function matchStoredTimes(unmarkedTimes, markedTimes) {
  const buildRecord = (isMarked) => (timestamp) => ({
    timestamp,
    temperature: 500,
    humidity: 5000,
    isMarked,
  });
  assertRecordsMatch(EXPECTED_RECORDS, [
    ...unmarkedTimes.map(buildRecord(false)),
    ...markedTimes.map(buildRecord(true)),
  ]);
}

describe("the soak's oracle, on three records with equal values,", () => {
  test.each([
    ["times within the tolerance", [700, 2000, 3300], []],
    ["a wrong time that is marked", [1000, 3000], [9000]],
  ])("accepts %s", (_name, unmarkedTimes, markedTimes) => {
    expect(() => matchStoredTimes(unmarkedTimes, markedTimes)).not.toThrow();
  });

  test("rejects a delivered record that lacks its humidity", () => {
    const stored = { timestamp: 1000, temperature: 500, humidity: null };
    expect(() =>
      assertRecordsMatch(EXPECTED_RECORDS.slice(0, 1), [stored]),
    ).toThrow();
  });

  test.each([
    ["a missing record", [1000, 3000], [], "lost"],
    ["a marked copy", [1000, 2000, 3000], [2000], "duplicated"],
    ["a time beyond the tolerance", [1000, 2000, 3301], [], "misdated"],
    ["a copy that hides a loss", [1000, 1001, 3000], [], "misdated"],
  ])("rejects %s", (_name, unmarkedTimes, markedTimes, failureKind) => {
    expect(() => matchStoredTimes(unmarkedTimes, markedTimes)).toThrow(
      failureKind,
    );
  });
});
