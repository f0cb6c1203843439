import { ALL_CSV_COLUMNS } from "@/constants/export";
import { ALL_TIME } from "@/constants/time";
import { createLogFile, formatIsoTime } from "@/tests/support/logFiles";
import { createTaskControl } from "./coreFixtures";

/** `rows` are `[time, °C, %]`. */
export function buildLogLines(rows) {
  return [
    "Time,Temperature (°C),Humidity (%)",
    ...rows.map(([time, ...values]) => [formatIsoTime(time), ...values].join()),
  ];
}

export async function previewFile(app, content, fileProperties = {}) {
  app.files.pickFile = async () => ({
    name: "export.csv",
    ...createLogFile(content),
    ...fileProperties,
  });
  const file = await app.facade.imports.pickLogFile();
  return { file, preview: await file.inspectFile({}, createTaskControl()) };
}

/** `destinations` are in the order of the file's channels. A null leaves its channel out. */
export async function importFile(app, content, destinations, fileProperties) {
  const { file, preview } = await previewFile(app, content, fileProperties);
  const targets = destinations
    .map((destination, index) => ({
      channelId: preview.channels[index].id,
      destination,
    }))
    .filter(({ destination }) => destination);
  return (await file.importFile(preview, targets)).places;
}

export async function exportCsv(app, placeId, spreadsheet = null) {
  await app.core.csv.shareCsv(
    {
      placeIds: [placeId],
      span: ALL_TIME,
      unit: "C",
      columns: ALL_CSV_COLUMNS,
      spreadsheet,
    },
    createTaskControl(),
  );
  return app.files.sharedFiles.at(-1).text;
}
