import {
  isPlaceNameTaken,
  suggestDestination,
} from "@/utils/place/importDestinations";

const FRIDGE = { id: "fridge", name: "Fridge", site: "Bakery" };

/** Each item of `deviceLabels` is one channel. */
function suggestDestinations(
  deviceLabels,
  { places = [FRIDGE], origin, earlierPlaceIds = {} } = {},
) {
  const channels = deviceLabels.map((labels, id) => ({
    id,
    deviceLabels: labels,
  }));
  const context = {
    fileName: "Cold_room.csv",
    preview: { channels, earlierPlaceIds },
    places,
    origin,
  };
  return channels.map((channel) => suggestDestination(channel, context));
}

test("a file without device names is a new place with the file's name", () => {
  expect(suggestDestinations([[]])).toEqual([
    { name: "Cold room", site: "Bakery" },
  ]);
});

test("only a device's main column goes into the place that was open", () => {
  expect(suggestDestinations([[], []], { origin: FRIDGE })).toEqual([
    "fridge",
    null,
  ]);
});

test("none of several devices is assumed to belong to the place that was open", () => {
  expect(suggestDestinations([["A"], ["B"]], { origin: FRIDGE })).toEqual([
    null,
    null,
  ]);
});

test("two devices with one name get different places", () => {
  expect(
    suggestDestinations([
      ["Van", "A1"],
      ["Van", "B2"],
    ]),
  ).toMatchObject([{ name: "Van · A1" }, { name: "Van · B2" }]);
});

test("a second import goes to the place of the first", () => {
  expect(
    suggestDestinations([[]], { earlierPlaceIds: { 0: "fridge" } }),
  ).toEqual(["fridge"]);
});

test("the user must choose when a place has the device's name", () => {
  expect(suggestDestinations([["Fridge"]])).toEqual([undefined]);
});

test("the user must choose when there are several sites", () => {
  const places = [FRIDGE, { id: "lab", name: "Lab", site: "Clinic" }];
  expect(suggestDestinations([[]], { places })).toEqual([undefined]);
});

test("devices with different names are named without their ids", () => {
  expect(
    suggestDestinations([
      ["Van", "A1"],
      ["Truck", "B2"],
    ]),
  ).toMatchObject([{ name: "Van" }, { name: "Truck" }]);
});

test("an empty id adds nothing to a name", () => {
  expect(
    suggestDestinations([
      ["Van", "A1"],
      ["Van", ""],
    ]),
  ).toMatchObject([{ name: "Van · A1" }, { name: "Van" }]);
});

test("a name with a trailing space is recognized as a place's", () => {
  expect(suggestDestinations([["Fridge "]])).toEqual([undefined]);
});

test("a place's name is free in another site", () => {
  expect(isPlaceNameTaken([FRIDGE], { name: "Fridge", site: "Clinic" })).toBe(
    false,
  );
});
