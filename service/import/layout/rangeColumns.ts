import type { ChannelColumns } from "@/types/import/logPreview.types";
import type { Column } from "./findTables";
import { AVERAGE_WORDS, MAXIMUM_WORDS, MINIMUM_WORDS } from "./vocabulary";

/** In Dewline's own CSV, the column without "max" holds the lowest values. */
const OWN_HIGH_NAME = /^(temperature max [cf]|humidity max pct)\b/;

/** Returns the columns with the extremes of the intervals that `column` summarizes, or null if it holds plain readings. */
function findRange(column: Column, columns: Column[]) {
  const quantity = column.words.replace(AVERAGE_WORDS, "").trim();
  const findExtreme = (pattern: RegExp) =>
    columns.find(
      ({ words }) =>
        pattern.test(words) && words.replace(pattern, "").trim() === quantity,
    );
  const high = findExtreme(MAXIMUM_WORDS);
  if (!high) return null;
  const low = findExtreme(MINIMUM_WORDS);
  if (low) return AVERAGE_WORDS.test(column.words) ? { low, high } : null;
  return OWN_HIGH_NAME.test(high.words) ? { low: column, high } : null;
}

/** Prefers an interval's extremes to its average, which can hide an excursion. */
export function findValueIndexes(
  temperature: Column,
  humidity: Column | undefined,
  columns: Column[],
): Pick<ChannelColumns, "temperatureIndex" | "humidityIndex" | "highIndexes"> {
  const range = findRange(temperature, columns);
  const humidityRange = range && humidity && findRange(humidity, columns);
  return {
    temperatureIndex: (range?.low ?? temperature).index,
    humidityIndex: (humidityRange?.low ?? humidity)?.index ?? null,
    highIndexes: range && {
      temperatureIndex: range.high.index,
      humidityIndex: (humidityRange?.high ?? humidity)?.index ?? null,
    },
  };
}
