import { createTaskControl } from "./coreFixtures";
import { createInputFile } from "./memoryFiles";
import { runUntilSettled } from "./virtualTime";

export async function createBackup(app, control = createTaskControl()) {
  await app.core.backups.shareBackup(control);
  return app.files.sharedFiles.at(-1).text;
}

export function restoreText(app, text, control = createTaskControl()) {
  return runUntilSettled(
    app.core.backups.restoreBackup(createInputFile(Buffer.from(text)), control),
  );
}

export async function swapBackups(first, second) {
  const backups = [await createBackup(first), await createBackup(second)];
  await restoreText(first, backups[1]);
  await restoreText(second, backups[0]);
}
