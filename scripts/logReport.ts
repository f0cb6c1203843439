import { closeSync, fstatSync, openSync, readSync } from "node:fs";
import { groups, sum } from "d3-array";
import { formatUtcOffset } from "@/service/export/timestampFormat";
import { inspectLogFile } from "@/service/import/inspectLogFile";
import type { LogOptions, LogTimeZone } from "@/types/import/logFile.types";
import type { LogPreview } from "@/types/import/logPreview.types";
import type { InputFile } from "@/types/platform/services.types";

const DATE_ORDER_NAMES = {
  dmy: "day first",
  mdy: "month first",
  ymd: "year first",
};

function openInputFile(filePath: string): InputFile {
  const descriptor = openSync(filePath, "r");
  return {
    byteLength: fstatSync(descriptor).size,
    async readBytes(offset, byteCount) {
      const bytes = new Uint8Array(byteCount);
      return bytes.subarray(
        0,
        readSync(descriptor, bytes, 0, byteCount, offset),
      );
    },
    closeFile: () => closeSync(descriptor),
  };
}

function formatTime(time: number): string {
  return new Date(time * 1000).toISOString().replace(".000", "");
}

function describeZone(zone: LogTimeZone): string {
  if (zone.kind === "phone") return "local wall time";
  if (zone.kind === "named") return zone.name;
  return `fixed ${formatUtcOffset(zone.offsetSeconds)}`;
}

/** The figures cover the main temperature column of every device. Each question has the answer that they assume. */
function buildReport({
  channels: allChannels,
  questions,
  unit,
  doubtfulColumn,
  plan,
}: LogPreview) {
  const devices = groups(allChannels, ({ deviceLabels }) =>
    deviceLabels.join(),
  );
  const channels = devices.map(([, deviceChannels]) => deviceChannels[0]);
  const assumptions = {
    unit: { ask: "unit", answer: unit },
    dateOrder: { ask: "date order", answer: DATE_ORDER_NAMES[plan.dateOrder] },
    timeZone: { ask: "zone", answer: describeZone(plan.timeZone) },
    deviceColumn: { ask: "device column", answer: doubtfulColumn?.name },
  };
  return {
    rowCount: sum(channels, ({ rowCount }) => rowCount),
    first: formatTime(Math.min(...channels.map(({ span }) => span.from))),
    last: formatTime(Math.max(...channels.map(({ span }) => span.to))),
    minC: Math.min(...channels.map((channel) => channel.minTemperature)) / 100,
    maxC: Math.max(...channels.map((channel) => channel.maxTemperature)) / 100,
    hasHumidity: channels.some(({ hasHumidity }) => hasHumidity),
    questions: questions.map((question) => assumptions[question]),
  };
}

export async function readLogReport(
  filePath: string,
  options: LogOptions = {},
) {
  const file = openInputFile(filePath);
  const control = {
    signal: new AbortController().signal,
    onProgress: () => undefined,
  };
  try {
    return buildReport(await inspectLogFile(file, options, control));
  } finally {
    file.closeFile();
  }
}
