import { resolveLanguage, TRANSLATION_LOADERS } from "@/config/i18n";
import { createLocalization } from "@/tests/support/localization";
import { START_TIME } from "@/tests/support/virtualTime";

/** Replaces each message by its sorted placeholders. An empty message becomes null. */
function extractPlaceholders(messages) {
  if (typeof messages === "string")
    return messages.trim() ? (messages.match(/{{.*?}}/g) ?? []).sort() : null;
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [
      key,
      extractPlaceholders(value),
    ]),
  );
}

test.each(["de", "fr", "es"])(
  "%s has every English key, with the same placeholders",
  (language) => {
    expect(extractPlaceholders(TRANSLATION_LOADERS[language]())).toEqual(
      extractPlaceholders(TRANSLATION_LOADERS.en()),
    );
  },
);

test.each([
  ["en", 1, "1 record"],
  ["en", 0, "0 records"],
  ["fr", 0, "0 relevé"],
  ["de", 5000, "5.000 Datensätze"],
  ["es", 1e6, "1.000.000 registros"],
])("%s shows a count of %p as %p", (language, count, expected) => {
  expect(
    createLocalization({
      language,
      decimalSeparator: language === "en" ? "." : ",",
    }).t("common.records", { count }),
  ).toBe(expected);
});

test.each([
  [{ language: "de" }, "7. Jan. 2027, 19:50"],
  [{ regionCode: "US", uses24HourClock: false }, "Jan 7, 2027, 7:50 PM"],
])("dates follow %j", (options, expected) => {
  expect(createLocalization(options).formatter.formatDateTime(START_TIME)).toBe(
    expected,
  );
});

test.each([
  ["system", ["sv", "de", "en"], "de"],
  ["system", ["sv"], "en"],
  ["fr", ["de"], "fr"],
])(
  "the preference %p on a phone with %j gives %p",
  (preference, phoneLanguages, expected) => {
    expect(resolveLanguage(preference, phoneLanguages)).toBe(expected);
  },
);

test("a name that looks like a placeholder stays text", () => {
  expect(
    createLocalization().t("saved.deleteLabel", {
      name: "$t(appName) {{count}} $&",
    }),
  ).toBe("Delete history of $t(appName) {{count}} $&");
});
