import { markContradictedLogs } from "@/service/dating/clocklessContradictions";
import { buildReading } from "@/tests/support/core/storedLogs";
import { repeatValue } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

/** Takes logs in the order in which they were read, and returns the doubt of each run. */
function markLogs(descriptions, numbering = "seconds") {
  const logs = descriptions.map(({ readAt = 0 }, sequence) => ({
    traits: { numbering },
    readings: [buildReading(0, 0, START_TIME + readAt, { sequence })],
  }));
  const runsByLog = descriptions.map(({ spans = [null], doubt = null }) =>
    spans.map((span) => ({ span, doubt })),
  );
  markContradictedLogs(logs, new Map(runsByLog.entries()));
  return runsByLog.flat().map(({ doubt }) => doubt);
}

const buildDoubt = (seconds) => ({ cause: "clocksDisagree", seconds });

function buildOverlappingLogs(seconds) {
  return [
    { spans: [{ from: 0, to: 100 }, { from: 200, to: 5000 }, null] },
    {
      spans: [
        null,
        { from: 5000 - seconds, to: 6000 },
        { from: 7000, to: 8000 },
      ],
    },
  ];
}

test.each([
  [305, null],
  [306, buildDoubt(306)],
])(
  "logs that overlap by %p s give every run the doubt %j",
  (seconds, expected) => {
    expect(markLogs(buildOverlappingLogs(seconds))).toEqual(
      repeatValue(expected, 6),
    );
  },
);

test("logs with a clock are not marked", () => {
  expect(markLogs(buildOverlappingLogs(1000), "index")).toEqual(
    repeatValue(null, 6),
  );
});

test.each([
  [
    [0, 9000],
    [null, null],
  ],
  [
    [9000, 0],
    [buildDoubt(9000), null],
  ],
  [
    [9000, 5000, 1000],
    [buildDoubt(8000), buildDoubt(4000), null],
  ],
  [
    [9000, 1000, 5000],
    [buildDoubt(8000), null, null],
  ],
])(
  "logs that were read at the phone times %j have the doubts %j",
  (times, expected) => {
    expect(markLogs(times.map((readAt) => ({ readAt })))).toEqual(expected);
  },
);

test("a contradicted run keeps a doubt that it already has", () => {
  const doubt = { cause: "invalidStamp", seconds: null };
  expect(markLogs([{ readAt: 9000, doubt }, { readAt: 0 }])).toEqual([
    doubt,
    null,
  ]);
});
