import { HOUR_SECONDS } from "@/constants/time";
import { describeTrial } from "@/tests/soak/describeTrial";

const waitIntervals = (intervalCount) => ({ type: "wait", intervalCount });
const interruptBattery = (seconds) => ({ type: "outage", seconds });
const setClock = (offsetS) => ({ type: "setClock", offsetS });
const setLogInterval = (intervalS) => ({ type: "setInterval", intervalS });
const DELETE_HISTORY = { type: "deleteHistory", phone: 0 };
const ERASE_LOG = { type: "eraseLog" };
const RESTORE_BACKUP = { type: "restoreBackup", phone: 0, fromPhone: 1 };
const PHONE = { platform: "android", mtu: 23, bytesPerSecond: 2000 };
const VISIT = {
  type: "visit",
  phone: 0,
  phoneClockOffsetS: 0,
  faultyAttempts: [],
  givesUp: false,
};

function interruptVisit(...recordCounts) {
  const faultyAttempts = recordCounts.map((powerOffAfterRecords) => ({
    faults: { powerOffAfterRecords },
  }));
  return { ...VISIT, faultyAttempts };
}

function abandonVisit(silenceAfterRecords) {
  const faultyAttempts = [{ faults: { silenceAfterRecords } }];
  return { ...VISIT, faultyAttempts, givesUp: true };
}

async function expectTrialToPass(
  family,
  climateName,
  logIntervalS,
  events,
  logCapacity = Infinity,
) {
  const { text } = await describeTrial({
    family,
    seed: 1,
    events,
    climateName,
    phones: events.includes(RESTORE_BACKUP) ? [PHONE, PHONE] : [PHONE],
    sensor: { logIntervalS, logCapacity, clockDriftPpm: 0 },
  });
  const visits = events.filter(({ type }) => type === "visit");
  expect(text.match(/ downloads/g)).toHaveLength(visits.length);
  expect(text).toMatch(/^Passed$/m);
}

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
});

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
