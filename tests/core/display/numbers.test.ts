import { range } from "d3-array";
import fc from "fast-check";
import { createLocalization } from "@/tests/support/localization";
import {
  formatDecimal,
  parseDecimal,
  toggleSign,
} from "@/utils/number/decimal";
import { convertToCelsius } from "@/utils/number/rounding";
import { computeDewPoint } from "@/utils/number/thermodynamics";
import { estimateBatteryImpact, isBatteryLow } from "@/utils/sensor/battery";
import { matchesSearch } from "@/utils/sensor/search";
import {
  normalizeName,
  validateName,
  validateText,
} from "@/utils/validation/textValidation";

describe("formatting", () => {
  test.each([
    [2315, "23.2"],
    [-2315, "−23.2"],
    [-4, "0.0"],
    [-5, "−0.1"],
    [null, "–"],
  ])("shows %p hundredths as %p", (value, expected) => {
    expect(
      createLocalization().formatter.formatValue("temperature", value),
    ).toBe(expected);
  });

  test("converts to Fahrenheit", () => {
    expect(
      createLocalization({ unit: "F" }).formatter.formatQuantity(
        "temperature",
        2000,
      ),
    ).toBe("68.0\u00a0°F");
  });

  describe("with two decimals in °F", () => {
    const { formatter } = createLocalization({ unit: "F" });
    const formatStored = (celsius) =>
      formatter.formatValue("temperature", celsius, 2);

    test("shows every stored tenth as it was entered", () => {
      const changedValues = range(-4000, 18_501, 10).filter(
        (fahrenheit) =>
          formatStored(convertToCelsius(fahrenheit, "F")) !==
          formatter.formatNumber(fahrenheit, 2),
      );
      expect(changedValues).toEqual([]);
    });

    test("tells neighbouring stored values apart", () => {
      const ambiguousValues = range(-4000, 8500).filter(
        (celsius) => formatStored(celsius) === formatStored(celsius + 1),
      );
      expect(ambiguousValues).toEqual([]);
    });

    test("does not show a mean below its lowest reading", () => {
      expect([444, 444.1].map(formatStored)).toEqual(["40.00", "40.00"]);
    });
  });

  test("uses the region's decimal separator whatever the language", () => {
    expect(
      createLocalization({ decimalSeparator: "," }).formatter.formatValue(
        "humidity",
        4620,
      ),
    ).toBe("46,2");
  });

  test("never rounds partial coverage up to 100 %", () => {
    expect(createLocalization().formatter.formatCoverage(0.99999)).toBe(
      "99.9 %",
    );
  });

  test.each([
    ["de", "2 T"],
    ["fr", "2 j"],
  ])("abbreviates days in %s as %p", (language, expected) => {
    expect(
      createLocalization({ language }).formatter.formatDuration(172_800),
    ).toBe(expected);
  });

  test.each([
    [45, "45 s"],
    [3600, "1 h"],
    [105_300, "1 d 5 h 15 min"],
  ])("shows %p seconds as %p", (seconds, expected) => {
    expect(createLocalization().formatter.formatDuration(seconds)).toBe(
      expected,
    );
  });
});

describe("parseDecimal", () => {
  test.each([
    ["21,5", 2150],
    ["21.5", 2150],
    [" 21.5 ", 2150],
    ["+4", 400],
    [",5", 50],
    ["−18", -1800],
    ["–18", -1800],
    ["-0", 0],
    ["8.", 800],
    ["２１．５", 2150],
    ["٢١٫٥", 2150],
  ])("accepts %p", (text, value) => {
    expect(parseDecimal(text)).toEqual({ value });
  });

  test.each([
    ["1,000", "grouping"],
    ["1.000,5", "grouping"],
    ["1 000", "grouping"],
    ["1e1", "notANumber"],
    ["2,5x", "notANumber"],
    ["-", "notANumber"],
    ["", "empty"],
    ["0.125", "tooManyDecimals"],
  ])("refuses %p as %s", (text, error) => {
    expect(parseDecimal(text)).toEqual({ error });
  });

  test("parses whatever formatDecimal produces", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -99_999, max: 99_999 }),
        fc.constantFrom(",", "."),
        (value, separator) => {
          expect(parseDecimal(formatDecimal(value, 2, separator))).toEqual({
            value,
          });
        },
      ),
      { seed: 1 },
    );
  });

  test("returns an integer or an error for random text", () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.string({ unit: fc.constantFrom(..."0159,.-+ e") }),
    );
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const result = parseDecimal(text);
        expect("error" in result || Number.isInteger(result.value)).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test.each([
    ["18", "-18"],
    ["−18", "18"],
    ["+4", "-4"],
  ])("toggleSign turns %p into %p", (text, expected) => {
    expect(toggleSign(text)).toBe(expected);
  });
});

test.each([
  ["Холодильник", "tooLong"],
  ["Холодильни", null],
  ["   ", "required"],
  ["a\tb", "controlCharacter"],
  ["e\u0301".repeat(10), null],
])("the name %p has error %p under a 20-byte limit", (name, expected) => {
  expect(validateText(normalizeName(name), { minBytes: 1, maxBytes: 20 })).toBe(
    expected,
  );
});

test.each([
  [2500, 1000, -877],
  [5000, 9000, 4790],
])(
  "the dew point at %p and %p hundredths is Sensirion's %p",
  (temperature, humidity, expected) => {
    expect(Math.round(computeDewPoint({ temperature, humidity }))).toBe(
      expected,
    );
  },
);

test.each([
  [250, -20, "high"],
  [5000, 4, "high"],
  [2000, -8, "low"],
  [2000, -4, "medium"],
  [1000, -8, "medium"],
  [500, 0, "medium"],
])(
  "%p ms at %p dBm has %s battery impact",
  (intervalMs, txPowerDbm, expected) => {
    expect(estimateBatteryImpact({ intervalMs, txPowerDbm })).toBe(expected);
  },
);

test.each([
  [19, false, true],
  [20, false, false],
  [90, true, true],
])(
  "battery %p with flag %p is low: %p",
  (percent, hasLowBatteryFlag, expected) => {
    expect(
      isBatteryLow({
        battery: { percent, isEstimate: false },
        hasLowBatteryFlag,
      }),
    ).toBe(expected);
  },
);

test.each([
  ["KUHL", true],
  ["c14e20", true],
  [" raum 1 ", true],
  ["4e-20", true],
  ["lab", false],
  ["fre", false],
])("the search %p matches: %p", (query, expected) => {
  expect(
    matchesSearch(
      query,
      ["Kühlraum 1", "Staff Refrigerator"],
      ["C1:4E:20:7A:31:01"],
    ),
  ).toBe(expected);
});

test.each(["\u200e-18,5", "\u061c-18.5", "\u2066−18.5\u2069"])(
  "the pasted number %j is accepted despite its direction mark",
  (text) => {
    expect(parseDecimal(text)).toEqual({ value: -1850 });
  },
);

test.each([
  ["\u200b", "required"],
  ["\u3164\ufe0f", "required"],
  ["❄️", null],
])("the name %j has the error %p", (name, expected) => {
  expect(validateName(name, { minBytes: 1, maxBytes: 20 })).toBe(expected);
});
