import { findStatedName, isStandbyPlace } from "@/service/logbook/placeLabels";
import {
  buildLogbook,
  buildPlace,
  draftName,
  draftSite,
  draftWithdrawal,
  HOME,
  INHERITED,
  OTHER_HOME,
  STANDBY,
} from "@/tests/support/core/logbookDrafts";

test.each([
  ["the latest stated one applies", [draftName("A"), draftName("B")], "B"],
  [
    "an inherited one yields to an earlier stated one",
    [draftName("A"), draftName("B", INHERITED)],
    "A",
  ],
  [
    "the first inherited one stays",
    [draftName("A", INHERITED), draftName("B", INHERITED)],
    "A",
  ],
  [
    "a home has none once it is withdrawn",
    [draftName("A"), draftWithdrawal(0)],
    null,
  ],
])("names: %s", (_rule, drafts, expected) => {
  expect(findStatedName(buildPlace(drafts))).toBe(expected);
});

test("a created place keeps its only name although it is withdrawn", () => {
  const fields = { placeId: "van" };
  expect(
    findStatedName(
      buildPlace([draftName("Van", fields), draftWithdrawal(0, fields)], "van"),
    ),
  ).toBe("Van");
});

test("a created place bears its latest name", () => {
  const drafts = ["Van", "Truck"].map((name) =>
    draftName(name, { placeId: "van" }),
  );
  expect(findStatedName(buildPlace(drafts, "van"))).toBe("Truck");
});

test.each([
  ["stays one with an inherited name", true],
  ["becomes an ordinary one with a stated name", false],
])("a standby place %s", (_rule, isInherited) => {
  const drafts = [draftName("Van", { placeId: STANDBY, isInherited })];
  expect(isStandbyPlace(buildPlace(drafts, STANDBY))).toBe(isInherited);
});

test.each([HOME, "van"])("the place %s is no standby place", (placeId) => {
  expect(isStandbyPlace(buildPlace([], placeId))).toBe(false);
});

test.each([
  ["A", draftSite("A", { placeId: OTHER_HOME })],
  ["A", draftSite("B", { placeId: OTHER_HOME, isDefault: false })],
  ["", draftSite("B", { placeId: OTHER_HOME })],
  ["", draftWithdrawal(0)],
])("the default site A becomes %p after %j", (expected, draft) => {
  expect(buildLogbook([draftSite("A"), draft]).defaultSite).toBe(expected);
});
