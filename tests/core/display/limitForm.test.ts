import { NO_DELAYS, NO_LIMITS, PHONE_ALARM_RULE } from "@/constants/limits";
import { createLocalization } from "@/tests/support/localization";
import { mapLimitKinds } from "@/utils/sensor/limits";
import {
  createLimitField,
  validateLimitFields,
} from "@/utils/validation/limitForm";
import {
  createLimitFormValues,
  parseLimitFormValues,
} from "@/utils/validation/limitFormValues";

const SENSOR_ALARM_RULE = { ...PHONE_ALARM_RULE, temperatureRange: undefined };

function validateTexts(texts, unit = "C", rule = SENSOR_ALARM_RULE) {
  return validateLimitFields(
    mapLimitKinds((kind) => ({
      isEnabled: kind in texts,
      text: texts[kind] ?? "",
      exactValue: null,
    })),
    rule,
    unit,
  );
}

describe("limit validation", () => {
  test("accepts a difference of exactly 0.5", () => {
    expect(
      validateTexts({ temperatureLow: "1.8", temperatureHigh: "2.3" }),
    ).toEqual({
      errors: {},
      limits: { ...NO_LIMITS, temperatureLow: 180, temperatureHigh: 230 },
    });
  });

  test.each([
    ["C", "1.8", "2.29"],
    ["C", "10", "5"],
    ["F", "40", "40.8"],
  ])(
    "refuses °%s limits %s and %s",
    (unit, temperatureLow, temperatureHigh) => {
      expect(
        validateTexts({ temperatureLow, temperatureHigh }, unit).errors,
      ).toEqual({ temperatureHigh: { code: "lowNotBelowHigh" } });
    },
  );

  test.each([
    ["temperatureLow", "-40.01"],
    ["temperatureHigh", "85.01"],
    ["humidityLow", "-1"],
    ["humidityHigh", "100.01"],
  ])("refuses %s = %s instead of clamping", (kind, text) => {
    expect(validateTexts({ [kind]: text }).errors).toEqual({
      [kind]: { code: "outOfRange" },
    });
  });

  test("refuses 2.5 on a sensor with whole-degree limits", () => {
    const { errors } = validateTexts({ temperatureLow: "2.5" }, "C", {
      ...PHONE_ALARM_RULE,
      step: 100,
    });
    expect(errors.temperatureLow).toEqual({
      code: "wholeUnits",
      nearestValue: 300,
    });
  });

  test("every tenth from −40 to 185 °F survives saving and reopening", () => {
    for (let tenths = -400; tenths <= 1850; tenths++) {
      const text = (tenths / 10).toFixed(1);
      const { temperatureLow } = validateTexts(
        { temperatureLow: text },
        "F",
      ).limits;
      expect(
        createLimitField("temperatureLow", temperatureLow, {
          unit: "F",
          decimalSeparator: ".",
        }).text,
      ).toBe(text);
    }
  });

  test("every pair of tenths 0.9 °F apart is accepted", () => {
    for (let tenths = -400; tenths <= 1841; tenths++) {
      expect(
        validateTexts(
          {
            temperatureLow: String(tenths / 10),
            temperatureHigh: String((tenths + 9) / 10),
          },
          "F",
        ).errors,
      ).toEqual({});
    }
  });

  test("an unedited limit keeps its exact value", () => {
    const fields = mapLimitKinds((kind) =>
      createLimitField(kind, kind === "temperatureLow" ? 237 : null, {
        unit: "F",
        decimalSeparator: ",",
      }),
    );
    expect(
      validateLimitFields(fields, PHONE_ALARM_RULE, "F").limits.temperatureLow,
    ).toBe(237);
  });
});

describe("a delay", () => {
  function parseDelay(text) {
    const values = createLimitFormValues(
      { limits: { ...NO_LIMITS, temperatureHigh: 800 }, delays: NO_DELAYS },
      createLocalization().formatter,
    );
    values.hasDelay.temperature = true;
    values.delayMinutes.temperatureHigh = text;
    return parseLimitFormValues(values, PHONE_ALARM_RULE, "C");
  }

  test.each([
    ["", 0],
    ["\u200e30", 1800],
    ["٣٠", 1800],
    ["1440", 86_400],
  ])("of %j is %p s", (text, seconds) => {
    expect(parseDelay(text)).toMatchObject({
      isValid: true,
      settings: { delays: { temperatureHigh: seconds } },
    });
  });

  test.each(["1.5", "-1", "1441", "1e1"])("of %j is refused", (text) => {
    expect(parseDelay(text).invalidDelayKinds).toEqual(["temperatureHigh"]);
  });
});
