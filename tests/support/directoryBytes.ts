import { readdirSync, statSync } from "node:fs";
import path from "node:path";
import { sum } from "d3-array";

export function measureDirectoryBytes(directory: string): number {
  return sum(
    readdirSync(directory),
    (name) => statSync(path.join(directory, name)).size,
  );
}
