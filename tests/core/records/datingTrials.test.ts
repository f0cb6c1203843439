import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import {
  countTrialRecords,
  abandonVisit,
  DELETE_HISTORY,
  ERASE_LOG,
  expectTrialToPass,
  interruptBattery,
  interruptVisit,
  setClock,
  setLogInterval,
  VISIT,
  waitIntervals,
} from "@/tests/soak/fixedTrials";

describe("each record is at its true time or marked", () => {
  test("when a history is deleted after the download that showed an outage", () =>
    expectTrialToPass("pvvx", "varied", 1800, [
      waitIntervals(18.93),
      VISIT,
      interruptBattery(177_972),
      VISIT,
      DELETE_HISTORY,
      waitIntervals(10.03),
      VISIT,
    ]));

  test("when a clock is set just after a retried download, and set back later", () =>
    expectTrialToPass("reference", "varied", HOUR_SECONDS, [
      waitIntervals(8.4),
      interruptVisit(2),
      setClock(1500),
      setClock(120),
      VISIT,
    ]));

  test("when a clock that is nearly five minutes fast is set along with its interval", () =>
    expectTrialToPass("reference", "varied", HOUR_SECONDS, [
      setClock(290),
      waitIntervals(4),
      VISIT,
      waitIntervals(5.9),
      setLogInterval(900),
      setClock(2 * HOUR_SECONDS),
      waitIntervals(1.4),
      VISIT,
    ]));

  test("when an outage undoes a forward setting two records later", () =>
    expectTrialToPass("pvvx", "varied", 1800, [
      waitIntervals(11.7),
      VISIT,
      waitIntervals(19.29),
      setClock(1500),
      waitIntervals(1.87),
      interruptBattery(36),
      VISIT,
    ]));

  test("when an abandoned download leaves out the setting that undid a forward one", () =>
    expectTrialToPass("xiaomi", "varied", HOUR_SECONDS, [
      waitIntervals(2.43),
      setClock(1500),
      waitIntervals(17.21),
      setClock(0),
      abandonVisit(16),
    ]));

  test("when a log that a flat battery may erase survives two", () =>
    expectTrialToPass("xiaomi", "varied", HOUR_SECONDS, [
      waitIntervals(5.4),
      VISIT,
      interruptBattery(88),
      waitIntervals(21),
      interruptBattery(28),
      VISIT,
    ]));

  test("when a restart hides behind a longer interval", () =>
    expectTrialToPass("kbeacon", "varied", 60, [
      interruptBattery(60),
      waitIntervals(4.5),
      setLogInterval(900),
      interruptBattery(HOUR_SECONDS),
      waitIntervals(9.5),
      VISIT,
    ]));

  test("when the only reading before an outage is that of an empty, deleted history", () =>
    expectTrialToPass("pvvx", "varied", 1800, [
      VISIT,
      DELETE_HISTORY,
      waitIntervals(9.23),
      interruptBattery(118),
      setClock(0),
      VISIT,
    ]));

  test("when the stamps of a deleted history come again, before the clock is put nearly right", () =>
    expectTrialToPass("kbeacon", "varied", 60, [
      waitIntervals(10),
      VISIT,
      waitIntervals(6),
      setClock(-1500),
      waitIntervals(18),
      setClock(120),
      DELETE_HISTORY,
      VISIT,
    ]));

  test("when an overwritten setting back repeats the stamps of a deleted history", () =>
    expectTrialToPass(
      "kbeacon",
      "varied",
      60,
      [
        waitIntervals(50),
        VISIT,
        waitIntervals(6),
        setClock(-1500),
        waitIntervals(40),
        setClock(0),
        DELETE_HISTORY,
        VISIT,
      ],
      40,
    ));

  test("when a short step undoes a setting among missing records", () =>
    expectTrialToPass(
      "reference",
      "varied",
      HOUR_SECONDS,
      [
        waitIntervals(12.4),
        VISIT,
        setClock(1500),
        waitIntervals(6),
        setClock(120),
        waitIntervals(22.31),
        VISIT,
      ],
      28,
    ));

  test("when a stopping clock restarts with an empty log, and then stops", () =>
    expectTrialToPass("pvvx", "varied", 600, [
      VISIT,
      interruptBattery(107),
      waitIntervals(13.35),
      interruptBattery(129_385),
      VISIT,
    ]));

  test("when a transfer is abandoned before the setting that an outage undid", () =>
    expectTrialToPass("pvvx", "varied", 1800, [
      waitIntervals(14.5),
      VISIT,
      waitIntervals(5),
      setClock(5100),
      waitIntervals(2.83),
      interruptBattery(4500),
      waitIntervals(3.43),
      VISIT,
      DELETE_HISTORY,
      waitIntervals(14.9),
      abandonVisit(19),
    ]));

  test("when a clock that is read to the nearest interval is just over five minutes slow", () =>
    expectTrialToPass("switchbot", "varied", 120, [
      waitIntervals(16.6),
      interruptBattery(330),
      waitIntervals(22.07),
      VISIT,
    ]));

  test("when the phone's clock goes back between two downloads of a flat log", () =>
    expectTrialToPass("bluemaestro", "constant", HOUR_SECONDS, [
      waitIntervals(17.8),
      { ...VISIT, phoneClockOffsetS: 86_430 },
      waitIntervals(17.5),
      VISIT,
    ]));

  test("when a clock is put right just after the download that showed its outage", () =>
    expectTrialToPass("pvvx", "varied", 1800, [
      waitIntervals(21.43),
      VISIT,
      interruptBattery(104),
      waitIntervals(16.09),
      VISIT,
      setClock(0),
      VISIT,
    ]));

  test("when a new interval imitates a setting among erased records", () =>
    expectTrialToPass("kbeacon", "varied", 60, [
      setClock(-HOUR_SECONDS),
      VISIT,
      setLogInterval(HOUR_SECONDS),
      waitIntervals(18.84),
      setClock(0),
      ERASE_LOG,
      waitIntervals(1.39),
      VISIT,
    ]));

  test("when a new interval imitates the error of a wrong phone", () =>
    expectTrialToPass("kbeacon", "varied", 900, [
      waitIntervals(7.59),
      { ...VISIT, phoneClockOffsetS: 3630 },
      setLogInterval(HOUR_SECONDS),
      waitIntervals(1.27),
      VISIT,
    ]));

  test("when the last step of an old interval imitates an outage", () =>
    expectTrialToPass(
      "pvvx",
      "varied",
      60,
      [
        waitIntervals(21.29),
        setLogInterval(1800),
        waitIntervals(16.52),
        VISIT,
        DELETE_HISTORY,
        waitIntervals(17.81),
        interruptBattery(932),
        waitIntervals(9.06),
        VISIT,
      ],
      45,
    ));

  test("when a setting just before a download hides an earlier outage", () =>
    expectTrialToPass("pvvx", "varied", 600, [
      waitIntervals(4.97),
      VISIT,
      interruptBattery(87),
      setClock(-40 * DAY_SECONDS),
      VISIT,
    ]));

  test("when a deleted history comes again from before an outage", () =>
    expectTrialToPass(
      "switchbot",
      "varied",
      60,
      [
        VISIT,
        waitIntervals(8.78),
        setClock(290),
        waitIntervals(9.3),
        interruptBattery(2660),
        VISIT,
        DELETE_HISTORY,
        waitIntervals(11.47),
        interruptBattery(28),
        waitIntervals(1.38),
        VISIT,
        waitIntervals(1340.68),
        VISIT,
      ],
      27,
    ));
});

test("nothing is marked when records of a longer interval are deleted and overwritten", () =>
  expectTrialToPass(
    "pvvx",
    "varied",
    600,
    [
      waitIntervals(5.07),
      VISIT,
      waitIntervals(23),
      setLogInterval(60),
      VISIT,
      waitIntervals(13.13),
      DELETE_HISTORY,
      waitIntervals(18.98),
      VISIT,
    ],
    34,
  ));

test("a setting just before a download marks only the record after it", async () => {
  const counts = await countTrialRecords("kbeacon", "constant", 300, [
    waitIntervals(50),
    VISIT,
    waitIntervals(200.5),
    setClock(HOUR_SECONDS),
    waitIntervals(1),
    VISIT,
  ]);
  expect(counts).toMatchObject({ recordCount: 251, markedCount: 1 });
});

test("a second download verifies a SwitchBot that is a zone behind", async () => {
  const counts = await countTrialRecords("switchbot", "varied", 120, [
    setClock(-5 * HOUR_SECONDS),
    ERASE_LOG,
    waitIntervals(20.4),
    VISIT,
    waitIntervals(20),
    VISIT,
  ]);
  expect(counts).toMatchObject({ recordCount: 40, markedCount: 0 });
});

describe("a phone is a year ahead for the second of three downloads from a Govee", () => {
  const events = [0, 365 * DAY_SECONDS, 0].flatMap((phoneClockOffsetS) => [
    waitIntervals(200.2),
    { ...VISIT, phoneClockOffsetS },
  ]);

  test("door openings identify the copies", async () => {
    const counts = await countTrialRecords(
      "govee",
      "nearlyConstant",
      60,
      events,
    );
    expect(counts).toMatchObject({ recordCount: 600, markedCount: 0 });
  });

  test("among constant values, its 400 records are marked", async () => {
    const counts = await countTrialRecords("govee", "constant", 60, events);
    expect(counts.markedCount).toBe(400);
  });
});
