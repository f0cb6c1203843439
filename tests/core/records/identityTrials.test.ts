import { HOUR_SECONDS } from "@/constants/time";
import {
  abandonVisit,
  DELETE_HISTORY,
  ERASE_LOG,
  expectTrialToPass,
  interruptBattery,
  interruptVisit,
  RESTORE_BACKUP,
  setClock,
  setLogInterval,
  VISIT,
  waitIntervals,
} from "@/tests/soak/fixedTrials";

describe("each record is stored once", () => {
  test("when a download that needs repeats follows that of a wrong phone", () =>
    expectTrialToPass(
      "govee",
      "varied",
      60,
      [
        waitIntervals(1239.49),
        { ...VISIT, phoneClockOffsetS: -86_430 },
        {
          ...VISIT,
          faultyAttempts: [
            {
              faults: {
                truncateFrames: [3],
                dropFrames: [11],
                repeatFrames: [2],
              },
            },
          ],
        },
      ],
      35,
    ));

  test("when a flat log is set back, erased, and shorter than before", () =>
    expectTrialToPass("kbeacon", "constant", 300, [
      waitIntervals(22.5),
      VISIT,
      setClock(-HOUR_SECONDS),
      waitIntervals(6),
      ERASE_LOG,
      waitIntervals(17),
      VISIT,
    ]));

  test("when a flat log is erased, and set back to before its old start", () =>
    expectTrialToPass("pvvx", "constant", 600, [
      waitIntervals(16.5),
      VISIT,
      setClock(-5 * HOUR_SECONDS),
      ERASE_LOG,
      waitIntervals(10),
      VISIT,
      waitIntervals(15),
      VISIT,
    ]));

  test("when a transfer breaks off before the jump that would show a repetition", () =>
    expectTrialToPass("pvvx", "constant", 600, [
      waitIntervals(10),
      setClock(2 * HOUR_SECONDS),
      waitIntervals(5.5),
      VISIT,
      waitIntervals(1),
      setClock(0),
      waitIntervals(26),
      interruptVisit(16),
    ]));

  test("when a transfer breaks off in a second count from zero, which has been set since", () =>
    expectTrialToPass("kbeacon", "constant", HOUR_SECONDS, [
      interruptBattery(104),
      waitIntervals(21.4),
      interruptBattery(23),
      waitIntervals(19.2),
      VISIT,
      waitIntervals(14),
      setClock(-1500),
      interruptVisit(15, 10),
    ]));

  test("when a count from zero and its counter start again, and repeat a cycle of values", () =>
    expectTrialToPass("xiaomi", "periodic", HOUR_SECONDS, [
      interruptBattery(60),
      waitIntervals(5.5),
      VISIT,
      ERASE_LOG,
      interruptBattery(60),
      waitIntervals(7.5),
      interruptVisit(0),
    ]));

  test("when a second count from zero holds a corrupt stamp", () =>
    expectTrialToPass("kbeacon", "constant", 300, [
      interruptBattery(60),
      waitIntervals(11.5),
      VISIT,
      ERASE_LOG,
      interruptBattery(60),
      waitIntervals(17.5),
      { type: "corruptStamp" },
      VISIT,
    ]));

  test("when a phone that is an hour ahead contradicts the counter of a flat log", () =>
    expectTrialToPass("thermobeacon", "constant", 600, [
      waitIntervals(1.06),
      { ...VISIT, phoneClockOffsetS: 3630 },
      waitIntervals(10.97),
      VISIT,
    ]));

  test("when a phone that is a day ahead puts the start of a flat log among later records", () =>
    expectTrialToPass("ruuvi", "constant", 300, [
      waitIntervals(11),
      { ...VISIT, phoneClockOffsetS: 86_430 },
      waitIntervals(200),
      interruptBattery(30),
      waitIntervals(100),
      VISIT,
    ]));

  test("when a transfer from a full log is abandoned after a change of interval", () =>
    expectTrialToPass(
      "kbeacon",
      "constant",
      60,
      [
        waitIntervals(60.03),
        VISIT,
        setLogInterval(300),
        waitIntervals(75.78),
        abandonVisit(100),
      ],
      130,
    ));

  test("when a count from zero is set along with its interval", () =>
    expectTrialToPass("kbeacon", "varied", 60, [
      interruptBattery(60),
      waitIntervals(2.5),
      VISIT,
      setLogInterval(HOUR_SECONDS),
      setClock(290),
      waitIntervals(8.98),
      VISIT,
    ]));

  test("when a phone that is a day ahead reverses the order of two downloads", () =>
    expectTrialToPass("reference", "constant", 300, [
      waitIntervals(22.68),
      { ...abandonVisit(9), phoneClockOffsetS: 86_430 },
      waitIntervals(19.9),
      { ...VISIT, phone: 1 },
      RESTORE_BACKUP,
    ]));

  test("when a wrong phone suggests a restart of a clock that has been set", () =>
    expectTrialToPass("xiaomi", "varied", HOUR_SECONDS, [
      interruptBattery(60),
      setClock(120),
      { ...VISIT, phoneClockOffsetS: 864_030 },
      VISIT,
    ]));

  test("when a count from zero repeats an erased one, and restarts before it is read", () =>
    expectTrialToPass("kbeacon", "constant", 60, [
      waitIntervals(23.83),
      interruptBattery(2856),
      VISIT,
      waitIntervals(23.9),
      VISIT,
      interruptBattery(45_541),
      ERASE_LOG,
      waitIntervals(18.8),
      VISIT,
      waitIntervals(17.35),
      interruptBattery(49),
      VISIT,
    ]));

  test.each([
    ["govee", 60],
    ["thermobeacon", 600],
  ])("when two short transfers from a %s are abandoned", (family, intervalS) =>
    expectTrialToPass(family, "varied", intervalS, [
      waitIntervals(23.5),
      { ...interruptVisit(8, 9), givesUp: true },
    ]),
  );

  test.each([
    ["switchbot", 39, { repeatFrames: [2], dropFrames: [7] }],
    ["pvvx", 3, { dropFrames: [2], repeatFrames: [3] }],
  ])(
    "when a repeated frame of a %s stands in for a lost one",
    (family, recordCount, faults) =>
      expectTrialToPass(family, "varied", 60, [
        waitIntervals(recordCount + 0.23),
        { ...VISIT, faultyAttempts: [{ faults }] },
      ]),
  );

  test("when a RuuviTag loses a value that is three seconds old", () =>
    expectTrialToPass("ruuvi", "varied", 300, [
      waitIntervals(1.01),
      { ...VISIT, faultyAttempts: [{ faults: { dropFrames: [0] } }] },
    ]));

  test("when a log drops its oldest section, and keeps one known record", () =>
    expectTrialToPass("switchbot", "varied", 120, [
      waitIntervals(40.4),
      interruptBattery(5565),
      waitIntervals(1.6),
      VISIT,
      ...[900, 900, 900, 900].flatMap((seconds) => [
        interruptBattery(seconds),
        waitIntervals(3.5),
      ]),
      VISIT,
    ]));

  test("when a log without ages is deleted, downloaded again and restored", () =>
    expectTrialToPass("govee", "varied", 60, [
      waitIntervals(8.44),
      { ...VISIT, phone: 1 },
      RESTORE_BACKUP,
      { ...DELETE_HISTORY, phone: 1 },
      waitIntervals(2.77),
      { ...VISIT, phone: 1 },
      RESTORE_BACKUP,
    ]));

  test("when a count from zero runs past the point at which an overwritten one restarted", () =>
    expectTrialToPass(
      "kbeacon",
      "constant",
      60,
      [
        interruptBattery(1000),
        waitIntervals(16.32),
        interruptBattery(75),
        VISIT,
        waitIntervals(41.41),
        interruptBattery(48),
        VISIT,
      ],
      30,
    ));

  test("when a flat log is set back and erased, and ends before the stored one", () =>
    expectTrialToPass("switchbot", "constant", 60, [
      waitIntervals(15.11),
      VISIT,
      setClock(-1500),
      ERASE_LOG,
      waitIntervals(14.15),
      VISIT,
    ]));

  test("when a backup brings a part of a stored log, and a separate log that overlaps its end", () =>
    expectTrialToPass(
      "xiaomi",
      "varied",
      HOUR_SECONDS,
      [
        waitIntervals(3.06),
        { ...VISIT, phone: 1 },
        RESTORE_BACKUP,
        waitIntervals(16.12),
        { ...VISIT, phone: 1 },
        waitIntervals(13.74),
        VISIT,
        waitIntervals(19.51),
        { ...VISIT, phone: 1 },
        RESTORE_BACKUP,
      ],
      33,
    ));

  test("when an abandoned transfer has lost the frame with the newest stored record", () =>
    expectTrialToPass("sensirion", "varied", 60, [
      waitIntervals(9.08),
      VISIT,
      waitIntervals(10.5),
      {
        ...VISIT,
        faultyAttempts: [
          {
            faults: { dropFrames: [3], silenceAfterRecords: 16 },
            interruption: "cancel",
            interruptAfterMs: 200,
          },
        ],
        givesUp: true,
      },
    ]));
});
