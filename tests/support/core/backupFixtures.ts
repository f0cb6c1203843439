import { buf as computeCrc32 } from "crc-32";
import { runUntilSettled } from "@/tests/support/virtualTime";
import { createTaskControl } from "./coreFixtures";
import { createInputFile } from "./memoryFiles";

export async function createBackup(app, control = createTaskControl()) {
  await app.core.backups.shareBackup(control);
  return app.files.sharedFiles.at(-1).text;
}

export function restoreText(
  app,
  text,
  control = createTaskControl(),
  options = {},
) {
  return runUntilSettled(
    app.core.backups.restoreBackup(
      createInputFile(Buffer.from(text)),
      control,
      options,
    ),
  );
}

export async function swapBackups(first, second) {
  const backups = [await createBackup(first), await createBackup(second)];
  await restoreText(first, backups[1]);
  await restoreText(second, backups[0]);
}

/** Gives an edited backup a correct trailer. */
export function updateChecksum(text) {
  const trailerIndex = text.lastIndexOf('{"type":"trailer"');
  const body = Buffer.from(text.slice(0, trailerIndex));
  const trailer = {
    ...JSON.parse(text.slice(trailerIndex)),
    byteLength: body.length,
    crc32: computeCrc32(body) >>> 0,
  };
  return `${body}${JSON.stringify(trailer)}\n`;
}
