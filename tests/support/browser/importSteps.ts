import { submitDialog } from "./placeSteps";

/** Starts on the list, and ends on the Import screen. */
export function openImport(app) {
  return app.pressButtons(app.t("saved.title"), app.t("fileImport.title"));
}

export function pickLogFile(
  app,
  name,
  lines,
  buttonName = app.t("fileImport.chooseFile"),
) {
  return app.pickFile(buttonName, name, `${lines.join("\n")}\n`);
}

export function openDestination(app, channelIndex = 0) {
  return app.pressControl(
    app.getButton(app.t("fileImport.destination")).nth(channelIndex),
  );
}

export async function nameNewPlace(app, name, channelIndex) {
  await openDestination(app, channelIndex);
  await app.chooseOption(app.t("placeChange.newPlace"));
  await app.getField(app.t("placeChange.newPlaceName")).fill(name);
  await submitDialog(app, app.t("common.done"));
}
