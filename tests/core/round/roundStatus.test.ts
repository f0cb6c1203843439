import { HOUR_SECONDS } from "@/constants/time";
import { describeRound } from "@/service/round/describeRound";
import { completeVisit, createVisit } from "@/service/round/visits";
import { START_TIME } from "@/tests/support/virtualTime";

const SITE = "Store";
const RUN = {
  site: SITE,
  startedAt: START_TIME - 60,
  activePlaceId: null,
  isInterrupted: false,
};
const SIGNATURE = { initials: "AB" };
const PENDING = {};
const FAILED = { status: "failed", cause: "error" };
const READ = {
  status: "read",
  readout: { source: "spot", readAt: START_TIME, reading: null },
  check: {
    figures: { status: "inRange" },
    exceededLimit: null,
    hasLimits: true,
    doubts: { uncertainSpans: [], setAsideSpans: [] },
  },
};
const SIGNED = { ...READ, signature: SIGNATURE };

function buildReadVisit(ageSeconds) {
  return {
    ...READ,
    readout: { ...READ.readout, readAt: START_TIME - ageSeconds },
  };
}

const LAPSED = buildReadVisit(3 * HOUR_SECONDS);

/** Each description holds a visit's fields and, as `place`, those of its place. Place ids are indexes. */
function describeVisits(descriptions, run = null) {
  const visits = {};
  const members = descriptions.map(
    ({ place: placeFields, ...visitFields }, index) => {
      const place = {
        id: index,
        sensorId: index,
        notInUseSince: null,
        refreshProgress: null,
        ...placeFields,
      };
      visits[place.id] = { ...createVisit(place, START_TIME), ...visitFields };
      return { place };
    },
  );
  return describeRound(
    { visits, run },
    { site: SITE, members, now: START_TIME },
  );
}

const listPlaceIds = (entries) => entries.map(({ place }) => place.id).sort();

test.each([
  [
    "notInUse",
    "it is out of use",
    { ...READ, place: { notInUseSince: 1 } },
    null,
  ],
  ["reading", "the round is at it", PENDING, { ...RUN, activePlaceId: 0 }],
  ["waiting", "the round has not reached it", PENDING, RUN],
  ["notRead", "its visit has failed", FAILED, RUN],
  [
    "notRead",
    "the round runs at another site",
    PENDING,
    { ...RUN, site: "Van" },
  ],
  [
    "idle",
    "its sensor has been replaced since its visit",
    { ...READ, sensorId: 7 },
    null,
  ],
  ["reading", "its check is not ready", { ...READ, check: null }, null],
  [
    "reading",
    "its excursions are being refreshed",
    { ...READ, place: { refreshProgress: 0.5 } },
    null,
  ],
  [
    "inRange",
    "it was signed before a refresh",
    { ...SIGNED, place: { refreshProgress: 0.5 } },
    null,
  ],
  ["inRange", "it was read two hours ago", buildReadVisit(7200), null],
  ["notRead", "it was read over two hours ago", buildReadVisit(7201), null],
  [
    "notRead",
    "it was read over two hours ahead of the clock",
    buildReadVisit(-7201),
    null,
  ],
  [
    "inRange",
    "it was signed three hours ago",
    { ...LAPSED, signature: SIGNATURE },
    null,
  ],
])("a place is %s when %s", (expected, _condition, description, run) => {
  expect(describeVisits([description], run).entries[0].status).toBe(expected);
});

test.each([
  ["interrupted", "its run is", [READ], { ...RUN, isInterrupted: true }],
  ["idle", "no place is in use", [{ place: { notInUseSince: 1 } }], null],
  ["signed", "every place is", [SIGNED, SIGNED], null],
  ["finished", "one place is not signed", [SIGNED, READ], null],
  ["finished", "a place has failed", [READ, FAILED], null],
  [
    "finished",
    "a place has no sensor",
    [READ, { place: { sensorId: null } }],
    null,
  ],
  ["stopped", "a place is pending", [READ, PENDING], null],
])("a round is %s when %s", (expected, _condition, descriptions, run) => {
  expect(describeVisits(descriptions, run).status).toBe(expected);
});

test.each([
  ["those without a signature", [SIGNED, READ, FAILED], null, [1, 2]],
  ["all if none could be read", [FAILED, FAILED], null, [0, 1]],
  ["none while the round runs", [READ], RUN, []],
  ["none if every readout has lapsed", [LAPSED, FAILED], null, []],
  ["all if one readout is still valid", [LAPSED, READ], null, [0, 1]],
])("the places to sign are %s", (_rule, descriptions, run, expected) => {
  expect(
    listPlaceIds(describeVisits(descriptions, run).unsignedEntries),
  ).toEqual(expected);
});

describe("of places that are read, failed, without a sensor and out of use", () => {
  const DESCRIPTIONS = [
    READ,
    FAILED,
    { place: { sensorId: null } },
    { place: { notInUseSince: 1 } },
  ];

  test("only the failed one can be read again", () => {
    expect(listPlaceIds(describeVisits(DESCRIPTIONS).unreadEntries)).toEqual([
      1,
    ]);
  });

  test("one of three counts as read", () => {
    expect(describeVisits(DESCRIPTIONS)).toMatchObject({
      readCount: 1,
      totalCount: 3,
    });
  });
});

test.each([
  ["its run", RUN, START_TIME - 60],
  ["its latest visit", null, START_TIME - 600],
])("a round starts with %s", (_description, run, expected) => {
  const descriptions = [900, 600].map((seconds) => ({
    startedAt: START_TIME - seconds,
  }));
  expect(describeVisits(descriptions, run).startedAt).toBe(expected);
});

test("a place that is read after it was signed has to be checked and signed again", () => {
  expect(completeVisit({ ...SIGNED, ...FAILED }, READ.readout)).toMatchObject({
    status: "read",
    cause: null,
    check: null,
    signature: null,
  });
});
