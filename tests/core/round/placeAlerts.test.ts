import { NO_LIMITS } from "@/constants/limits";
import { DAY_SECONDS } from "@/constants/time";
import { findAlerts } from "@/service/round/placeAlerts";
import { FRIDGE_LIMITS } from "@/tests/support/core/placeFixtures";
import { START_TIME } from "@/tests/support/virtualTime";

const SCAN_TIME = START_TIME - 600;

function buildMember(id, { place, ...fields } = {}) {
  return {
    deviceId: id,
    downloadDueAt: null,
    hasLowBattery: false,
    ...fields,
    place: {
      id,
      site: "Store",
      limits: { ...NO_LIMITS, ...FRIDGE_LIMITS },
      notInUseSince: null,
      calibration: null,
      ...place,
    },
  };
}

function buildAdvert(deviceId, fields = {}) {
  return {
    deviceId,
    lastSeenAt: START_TIME,
    temperature: 500,
    humidity: null,
    ...fields,
  };
}

function listAlerts(members, nearbySensors, radio = {}) {
  return findAlerts(
    members,
    {
      nearbySensors,
      lastFullScanAt: SCAN_TIME,
      connectedDeviceId: null,
      defaultSite: "Store",
      ...radio,
    },
    START_TIME,
  );
}

test.each([
  [60, []],
  [61, ["notHeard"]],
])(
  "a sensor last heard %p s before a full scan has the alerts %j",
  (seconds, expected) => {
    const advert = buildAdvert("a", { lastSeenAt: SCAN_TIME - seconds });
    expect(listAlerts([buildMember("a")], [advert]).a).toEqual(expected);
  },
);

test.each([
  ["faulty", ["noReading"], START_TIME, false],
  ["not advertised yet", [], 0, false],
  ["encrypted", [], START_TIME, true],
])(
  "a sensor whose temperature is %s has the alerts %j",
  (_state, expected, measuredAt, isEncrypted) => {
    const advert = buildAdvert("a", {
      temperature: null,
      measuredAt: { temperature: measuredAt },
      isEncrypted,
    });
    expect(listAlerts([buildMember("a")], [advert]).a).toEqual(expected);
  },
);

test("a faulty probe raises no alert in a place that is not in use", () => {
  const member = buildMember("a", { place: { notInUseSince: SCAN_TIME } });
  const advert = buildAdvert("a", {
    temperature: null,
    measuredAt: { temperature: START_TIME },
  });
  expect(listAlerts([member], [advert]).a).toEqual([]);
});

test("a connected sensor is not missed", () => {
  expect(
    listAlerts([buildMember("a")], [], { connectedDeviceId: "a" }).a,
  ).toEqual([]);
});

test("a place without a sensor is not missed", () => {
  expect(
    listAlerts([buildMember("a", { deviceId: null })], [], {
      connectedDeviceId: "b",
    }).a,
  ).toEqual([]);
});

describe("with two sites", () => {
  const IN_VAN = { place: { site: "Van" } };
  const MEMBERS = [
    buildMember("a"),
    buildMember("b", IN_VAN),
    buildMember("c", IN_VAN),
    buildMember("d", { ...IN_VAN, deviceId: null }),
  ];

  test("sensors are missed only at the site where one is heard", () => {
    expect(listAlerts(MEMBERS, [buildAdvert("b")])).toEqual({
      a: [],
      b: [],
      c: ["notHeard"],
      d: [],
    });
  });

  test("sensors are missed at the default site while none is heard", () => {
    expect(listAlerts(MEMBERS, [])).toEqual({
      a: ["notHeard"],
      b: [],
      c: [],
      d: [],
    });
  });
});

test.each([
  [null, [{ temperature: 900 }], ["temperatureHigh", "unnoted", "lowBattery"]],
  [1, [{ temperature: 900 }], ["unnoted"]],
  [1, [], ["unnoted"]],
])(
  "out of use since %p, with the adverts %j, an unnoted excursion and a low battery give %j",
  (notInUseSince, adverts, expected) => {
    const member = buildMember("a", {
      hasLowBattery: true,
      place: { notInUseSince, unnotedExcursionCount: 1 },
    });
    expect(
      listAlerts(
        [member],
        adverts.map((fields) => buildAdvert("a", fields)),
      ).a,
    ).toEqual(expected);
  },
);

test.each([
  [8, 2 * DAY_SECONDS, ["downloadDue"]],
  [8, 2 * DAY_SECONDS + 1, []],
  [100, 7 * DAY_SECONDS, ["downloadDue"]],
  [100, 7 * DAY_SECONDS + 1, []],
])(
  "a log of %p days that overflows in %p s has the alerts %j",
  (dayCount, seconds, expected) => {
    const downloadDueAt = START_TIME + seconds;
    const member = buildMember("a", {
      downloadDueAt,
      lastDownloadAt: downloadDueAt - dayCount * DAY_SECONDS,
      // The sensor that it replaced was downloaded just now.
      place: { lastDownloadAt: START_TIME },
    });
    expect(listAlerts([member], [buildAdvert("a")]).a).toEqual(expected);
  },
);
