import { createBoundedCache } from "@/utils/async/boundedCache";

test("a key keeps its first value", () => {
  const getValue = createBoundedCache(2);
  getValue("a", () => "first");
  expect(getValue("a", () => "second")).toBe("first");
});

test("a full cache drops only its oldest key", () => {
  const getValue = createBoundedCache(2);
  for (const key of ["a", "b", "c"]) getValue(key, () => "first");
  expect(["b", "a"].map((key) => getValue(key, () => "second"))).toEqual([
    "first",
    "second",
  ]);
});
