import { getLatestPlaceId } from "@/service/logbook/placements";
import {
  hasSharedPlace,
  isDeviceInterlinked,
  mapSensorIds,
} from "@/service/logbook/sensorReferences";
import {
  buildLogbook,
  buildPlace,
  draftLimit,
  draftMove,
  draftRemoval,
  HOME,
  IMPORT,
  OTHER_HOME,
  STANDBY,
} from "@/tests/support/core/logbookDrafts";

test.each([
  [
    "a replaced sensor goes home",
    [draftMove(1, "van", 10), draftMove(2, "van", 20)],
    HOME,
  ],
  [
    "a replaced sensor can go on standby",
    [draftMove(1, "van", 10), draftMove(2, "van", 20, "standby")],
    STANDBY,
  ],
  [
    "a swapped sensor goes where the other came from",
    [draftMove(2, HOME, 10, "swap")],
    OTHER_HOME,
  ],
  [
    "a replaced sensor takes the home that the other leaves",
    [draftMove(1, "van", 10), draftMove(2, HOME, 20), draftMove(2, "van", 30)],
    HOME,
  ],
  [
    "a sensor that has left is not displaced",
    [draftMove(1, "van", 10), draftMove(2, HOME, 20)],
    "van",
  ],
  [
    "a move to the sensor's present place does nothing",
    [draftMove(1, HOME, 10, "standby")],
    HOME,
  ],
  [
    "of two moves with one date, the later entry applies",
    [draftMove(1, "van", 10), draftMove(1, "room", 10)],
    "room",
  ],
  [
    "a removed sensor goes home",
    [draftMove(1, "van", 10), draftRemoval("van", 20, "home")],
    HOME,
  ],
  [
    "a removed sensor can go on standby",
    [draftMove(1, "van", 10), draftRemoval("van", 20, "standby")],
    STANDBY,
  ],
  [
    "a removal from a place that the sensor has left does nothing",
    [draftMove(1, "van", 10), draftRemoval(HOME, 20, "standby")],
    "van",
  ],
  [
    "an occupied standby place is skipped",
    [draftMove(2, STANDBY, 10), draftRemoval(HOME, 20, "standby")],
    "sensor:1:2",
  ],
])("moves: %s", (_rule, drafts, expected) => {
  expect(getLatestPlaceId(buildLogbook(drafts), 1)).toBe(expected);
});

test("a sensor that was never moved is not in its standby place", () => {
  expect(buildPlace([], STANDBY).placements).toEqual([]);
});

test("a move to an empty place relocates only its own sensor", () => {
  const logbook = buildLogbook([draftMove(1, "van", 10)]);
  expect([...logbook.relocationsByEntry.values()]).toEqual([
    [{ sensorId: 1, originId: HOME, destinationId: "van" }],
  ]);
});

test.each([
  [1, draftLimit(8, 10), { isShared: false, isInterlinked: false }],
  [1, draftMove(2, "van", 10), { isShared: false, isInterlinked: false }],
  [1, draftMove(1, "van", 10), { isShared: true, isInterlinked: true }],
  [1, draftMove(2, HOME, 10), { isShared: true, isInterlinked: true }],
  [
    1,
    draftRemoval(HOME, 10, "standby"),
    { isShared: true, isInterlinked: true },
  ],
  [1, IMPORT, { isShared: true, isInterlinked: true }],
  [9, IMPORT, { isShared: true, isInterlinked: false }],
])("for sensor %p, %j gives %j", (sensorId, draft, expected) => {
  const logbook = buildLogbook([draft]);
  expect({
    isShared: hasSharedPlace(logbook, sensorId),
    isInterlinked: isDeviceInterlinked(logbook, sensorId),
  }).toEqual(expected);
});

test("mapping sensor ids keeps a standby place apart from its home", () => {
  expect(
    mapSensorIds({ placeId: STANDBY, sensorId: 2 }, (id) => id + 10),
  ).toEqual({ placeId: "sensor:11:1", sensorId: 12 });
});
