import { cross } from "d3-array";
import { describeTrial } from "@/tests/soak/describeTrial";
import { planTrial } from "@/tests/soak/planTrial";
import { SOAK_FAMILIES } from "@/tests/soak/soakCase";

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
/** A backup that returns to its phone after an erased log, and a backup of a deleted history. */
const RARE_TRIALS = [
  ["xiaomi", 37],
  ["ruuvi", 143],
  // A backup from a phone that is an hour ahead connects two downloads of a full, flat log.
  ["kbeacon", 51_985],
  // A full log begins with the last record of a fast clock, or of an old interval.
  ["kbeacon", 20_869],
  ["kbeacon", 25_620],
  // A setting hides at a new interval, and a later one undoes it.
  ["kbeacon", 49_715],
  // An abandoned download holds only the one stored record.
  ["pvvx", 31_467],
  // A clock is put right just before the download after the one that showed its outage.
  ["pvvx", 25_629],
  // A setting back repeats the stamps of a deleted history, and is undone.
  ["pvvx", 61_109],
  // A download that ends in a restart is joined before its copies are removed.
  ["kbeacon", 160_610],
  // Two counts from zero both hold the newest stored stamp.
  ["kbeacon", 161_234],
  // A restart lies among the records that an abandoned download left out.
  ["xiaomi", 183_683],
  // A section begins between listing and describing the sections.
  ["switchbot", 185_736],
  // A wrong phone's download gets two of its values only in a second request.
  ["ruuvi", 205_189],
  // A phone that is months out swaps two flat logs.
  ["pvvx", 221_161],
  ["reference", 260_266],
  // A setting back shows first at a reading, and later only as a short step.
  ["pvvx", 232_380],
  // A count from zero repeats the one before last.
  ["kbeacon", 330_138],
  // A wrong phone's reading sorts before the right one that contradicts it.
  ["kbeacon", 332_214],
  // A jump in a deleted history equals the outages since its last reading.
  ["pvvx", 7_176_998],
  // By the counter, a download begins or ends one record beside those that are known.
  ["bluemaestro", 4_923_878],
  ["thermobeacon", 4_926_286],
  // A fast logger without ages is read twice just before a sample.
  ["thermobeacon", 4_076_218],
  // A setting back repeats stamps that a download in between had found erased.
  ["kbeacon", 163_681],
  // A phone that is a year ahead sorts its log after a later erasure.
  ["xiaomi", 9796],
  // The same, for a log that ends before the other's restart.
  ["kbeacon", 9_381_103],
  // Among constant values, two counts from zero are equally long.
  ["kbeacon", 9_381_313],
  // A restart that one download saw leaves a single record for the next.
  ["kbeacon", 660_543],
  // A small setting passes for drift, which adds to a short outage.
  ["pvvx", 8_781_775],
  // A small setting lies between overwritten records and a restart.
  ["reference", 474_019],
  // A corrupt stamp and two settings lie within a few records.
  ["reference", 614_258],
];

test.each([...cross(SOAK_FAMILIES, SEEDS), ...RARE_TRIALS])(
  "the trial of a %s with seed %p leaves every record once, at its true time or marked",
  async (family, seed) => {
    const { text } = await describeTrial(planTrial(family, seed));
    expect(text).toMatch(/^Passed$/m);
  },
);
