import * as v from "valibot";
import { NO_DELAYS, NO_LIMITS, PHONE_ALARM_RULE } from "@/constants/limits";
import { createLocalization } from "@/tests/support/localization";
import { labelPlaces, labelSensors } from "@/utils/place/distinctNames";
import { CALIBRATION_SCHEMA } from "@/utils/validation/calibrationForm";
import {
  createLimitFormValues,
  parseLimitFormValues,
} from "@/utils/validation/limitFormValues";
import { PLACE_USE_SCHEMA } from "@/utils/validation/placeChangeForms";
import { createSiteSchema } from "@/utils/validation/siteForm";

function findErrorKey(schema, values) {
  return v.safeParse(schema, values).issues?.[0].message;
}

test.each([
  ["30", 1800],
  [" 1440 ", 86_400],
  ["", 0],
  ["1441", null],
  ["1.5", null],
  ["-5", null],
  ["1e1", null],
])("a delay typed as %p is %p seconds", (text, expected) => {
  const values = createLimitFormValues(
    {
      limits: { ...NO_LIMITS, temperatureHigh: 800 },
      delays: { ...NO_DELAYS, temperatureHigh: 60 },
    },
    createLocalization().formatter,
  );
  values.delayMinutes.temperatureHigh = text;
  const { isValid, settings } = parseLimitFormValues(
    values,
    PHONE_ALARM_RULE,
    "C",
  );
  expect(isValid ? settings.delays.temperatureHigh : null).toBe(expected);
});

test.each([
  [{}, undefined],
  [{ currentName: " Bakery " }, "site.nameTaken"],
  [{ site: null, newName: "Bakery" }, "site.nameTaken"],
  [{ site: null, newName: "\u200b" }, "textError.required"],
  [{ site: "Bakery", currentName: "Bakery" }, undefined],
])("the site form with %j gives the error %p", (changes, expected) => {
  const schema = createSiteSchema("", ["", "Bakery"]);
  expect(
    findErrorKey(schema, {
      site: "",
      currentName: "",
      newName: "",
      ...changes,
    }),
  ).toBe(expected);
});

test.each([
  ["2999-01-01", null, "placeChange.futureTime"],
  ["2020-01-02", new Date("2020-01-01"), "placeChange.endNotAfterStart"],
])("a span not in use from %p to %p is refused", (from, endAt, expected) => {
  expect(findErrorKey(PLACE_USE_SCHEMA, { from: new Date(from), endAt })).toBe(
    expected,
  );
});

test.each([
  [null, null, "calibration.empty"],
  [new Date("2026-03-02"), new Date("2026-03-01"), "calibration.dueTooEarly"],
])(
  "a calibration of %p that is due on %p is refused",
  (calibratedAt, dueAt, expected) => {
    expect(
      findErrorKey(CALIBRATION_SCHEMA, {
        serialNumber: " ",
        certificateNumber: "",
        calibratedAt,
        dueAt,
      }),
    ).toBe(expected);
  },
);

test.each([
  [["49:42:08:00:2B:7E"], ["sps"]],
  [
    ["49:42:08:00:2B:7E", "49:42:08:00:11:01"],
    ["sps · 2B7E", "sps · 1101"],
  ],
  [
    ["AA:2B:7E#1", "AA:2B:7E#2"],
    ["sps · 2B7E#1", "sps · 2B7E#2"],
  ],
  [
    ["AA:2B:7E", "BB:2B:7E"],
    ["sps · AA:2B:7E", "sps · BB:2B:7E"],
  ],
])(
  "sensors of one name with the ids %j are labelled %j",
  (deviceIds, expected) => {
    const labels = labelSensors(
      deviceIds.map((deviceId) => ({ name: "sps", deviceId })),
    );
    expect([...labels.values()]).toEqual(expected);
  },
);

test("places that differ in nothing else are numbered", () => {
  const places = ["a", "b"].map((id) => ({
    id,
    name: "Fridge",
    site: "",
    sensorId: null,
  }));
  expect([...labelPlaces(places, []).values()]).toEqual([
    "Fridge · 1",
    "Fridge · 2",
  ]);
});
