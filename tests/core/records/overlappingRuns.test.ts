import { resolveOverlaps } from "@/service/dating/resolveOverlaps";

describe("runs whose times overlap", () => {
  const DOUBT = { cause: "clockChanged", seconds: 3600 };
  const LATEST_TIME = 1000;

  test.each([
    [
      "rounding is absorbed",
      [
        [100, 200],
        [195, 300],
      ],
      { span: { from: 201, to: 300 }, doubt: null },
    ],
    [
      "a larger overlap is a doubt",
      [
        [100, 200],
        [180, 300],
      ],
      {
        span: { from: 201, to: 300 },
        doubt: { cause: "clocksDisagree", seconds: 21 },
      },
    ],
    [
      "a run that loses over half its time is set aside",
      [
        [100, 200],
        [140, 240],
      ],
      {
        span: { from: 201, to: LATEST_TIME },
        doubt: { cause: "conflict" },
        isSetAside: true,
      },
    ],
    [
      "a run inside another is set aside",
      [
        [100, 200],
        [150, 150],
      ],
      { isSetAside: true },
    ],
    [
      "an uncertain run moves after the one before",
      [
        [100, 200],
        [150, 250, DOUBT],
      ],
      { span: { from: 201, to: 301 }, doubt: DOUBT },
    ],
    [
      "an uncertain run moves before the next",
      [
        [0, 10],
        [100, 200, DOUBT],
        [150, 250],
      ],
      { span: { from: 49, to: 149 } },
    ],
    [
      "an uncertain run is compressed between verified ones",
      [
        [100, 200],
        [150, 250, DOUBT],
        [281, 400],
      ],
      { span: { from: 201, to: 280 }, doubt: DOUBT, isSetAside: false },
    ],
    [
      "without room it is set aside between them",
      [
        [100, 200],
        [150, 250, DOUBT],
        [231, 400],
      ],
      { span: { from: 201, to: 230 }, doubt: DOUBT, isSetAside: true },
    ],
    [
      "uncertain runs do not bound one that has no date",
      [
        [100, 200, DOUBT],
        [null, null, DOUBT],
        [300, 400, DOUBT],
        [500, 600],
      ],
      { span: { from: 0, to: 499 }, isSetAside: true },
    ],
    [
      "ten seconds count as rounding",
      [
        [100, 200],
        [191, 300],
      ],
      { doubt: null },
    ],
    [
      "a run ends before an earlier record's time, and 11 s are a doubt",
      [
        [200, 300],
        [100, 210],
      ],
      { span: { from: 100, to: 199 }, doubt: { seconds: 11 } },
    ],
    [
      "an uncertain run shares no second with the one before",
      [
        [100, 200],
        [200, 250, DOUBT],
      ],
      { span: { from: 201, to: 251 } },
    ],
    [
      "an uncertain run shares no second with the next",
      [
        [0, 10],
        [100, 150, DOUBT],
        [150, 250],
      ],
      { span: { from: 99, to: 149 } },
    ],
    [
      "a run without a date lies between neighbours that are out of order",
      [
        [500, 600],
        [null, null, DOUBT],
        [100, 200],
      ],
      { span: { from: 99, to: 601 } },
    ],
  ])("%s", (_rule, runs, expectedSecond) => {
    const estimates = runs.map(([from, to, doubt = null], position) => ({
      first: { position },
      span: from === null ? null : { from, to },
      doubt,
    }));
    expect(resolveOverlaps(estimates, LATEST_TIME)[1]).toMatchObject(
      expectedSecond,
    );
  });
});
