import { sort, zip } from "d3-array";
import { inspectLogFile } from "@/service/import/inspectLogFile";
import { listColumns } from "@/service/import/layout/findTables";
import { readLogFile } from "@/service/import/readLogFile";
import { createTaskControl } from "@/tests/support/core/coreFixtures";
import { createInputFile } from "@/tests/support/core/memoryFiles";

/** `content` is bytes, text, or an array of lines. */
export function createLogFile(content) {
  return createInputFile(
    Buffer.from(Array.isArray(content) ? `${content.join("\n")}\n` : content),
  );
}

/** Builds a file with one row for each of `timeTexts`, whose temperatures count 0, 1, 2 and so on. */
export function buildTimeLines(timeTexts) {
  return [
    "Time;Temperature (°C)",
    ...timeTexts.map((text, index) => `${text};${index}.0`),
  ];
}

/** Builds the columns of a table from lines whose cells are separated by semicolons. */
export function buildColumns(header, ...rows) {
  return listColumns({
    headerRows: [header.split(";")],
    sampleRows: rows.map((row) => row.split(";")),
  });
}

export function formatIsoTime(time) {
  return new Date(time * 1000).toISOString().replace(".000", "");
}

export function inspectLog(content, options = {}) {
  return inspectLogFile(createLogFile(content), options, createTaskControl());
}

export function readRefusal(content, options) {
  return inspectLog(content, options).then(
    () => null,
    (error) => error.refusal ?? Promise.reject(error),
  );
}

/** Returns each channel of the preview with its `records`: [ISO time, temperature, humidity], in time order. */
export async function readChannels(content, options) {
  const preview = await inspectLog(content, options);
  const batches = [];
  await readLogFile(
    createLogFile(content),
    preview,
    createTaskControl(),
    (batch) => void batches.push(batch),
  );
  return preview.channels.map((channel) => {
    const records = batches
      .filter(({ channelId }) => channelId === channel.id)
      .flatMap(({ columns: { timestamps, temperatures, humidities } }) =>
        zip(timestamps.map(formatIsoTime), temperatures, humidities),
      );
    return { ...channel, records: sort(records, ([time]) => time) };
  });
}

export async function readLogRecords(content, options) {
  return (await readChannels(content, options))[0].records;
}

/** Returns the UTC time of each of `timeTexts`, in the order given. */
export async function readTimes(timeTexts, options) {
  const records = await readLogRecords(buildTimeLines(timeTexts), options);
  return sort(records, ([, temperature]) => temperature).map(([time]) => time);
}
