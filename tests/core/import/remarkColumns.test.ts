import { range } from "d3-array";
import { formatIsoTime, inspectLog } from "@/tests/support/logFiles";

const FIRST_TIME = Date.parse("2025-01-20T00:00Z") / 1000;
const JUMP_INDEX = 30;

/** The temperature jumps by 6 °C at `JUMP_INDEX`, and falls back slowly. `remarks` are by row index. */
async function readQuestions(name, remarks) {
  const rows = range(90).map((index) => {
    const celsius = index < JUMP_INDEX ? 5 : 11 - (index - JUMP_INDEX) / 10;
    const time = formatIsoTime(FIRST_TIME + index * 600);
    return [time, celsius.toFixed(1), remarks[index]].join();
  });
  return (await inspectLog([`Time,Temp (°C),${name}`, ...rows])).questions;
}

test.each([
  "Message",
  "Annotations",
  "Excursion",
  "Out of range",
  "Anmerkung",
  "Notizen",
  "Événement",
  "Commentaires",
  "Evento",
])("a sparse column named %p raises no question", async (name) => {
  expect(await readQuestions(name, { 10: "Delivery", 60: "Cleaning" })).toEqual(
    [],
  );
});

test("a remark on the row where the temperature jumps raises no question", async () => {
  expect(
    await readQuestions("Remarks", { [JUMP_INDEX]: "Door left open" }),
  ).toEqual([]);
});

test("a type that heads each block of rows raises the question", async () => {
  expect(
    await readQuestions("Type", { 0: "Fridge", [JUMP_INDEX]: "Van" }),
  ).toEqual(["deviceColumn"]);
});

test.each([
  ["events", "Water detect", { 10: "In", 60: "Out" }],
  ["spot measurements", "Level", { 10: "0.569", 60: "0.612" }],
  ["a remark", "", { 80: "Replace soon" }],
])("%s under the name %p raise no question", async (_kind, name, cells) => {
  expect(await readQuestions(name, cells)).toEqual([]);
});

test.each([
  ["fractions from the first row on", "Shelf", { 0: "1.1", 60: "1.2" }],
  ["a late fraction", "Logger", { 60: "1.2" }],
  ["a word above 30 rows", "", { 60: "Van" }],
])(
  "headings of %s under the name %p raise the question",
  async (_kind, name, cells) => {
    expect(await readQuestions(name, cells)).toEqual(["deviceColumn"]);
  },
);

test("a lone word in a named column raises the question", async () => {
  expect(await readQuestions("Shelf", { 80: "Van" })).toEqual(["deviceColumn"]);
});
