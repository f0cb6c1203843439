import { expect } from "@playwright/test";

/** `time` is local, as in "2026-06-20T10:30" or "2026-06-20". */
export function enterTime({ page }, label, time) {
  return page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .fill(time);
}

/** Downloads a sensor from the list, and leaves its place open. */
export async function downloadAndOpenPlace(app, sensorName) {
  await app.downloadSensor(sensorName);
  await app.pressButtons(app.t("place.open"));
}

export async function submitDialog(app, buttonName = app.t("common.save")) {
  await app.pressDialogButton(buttonName);
  await expect(app.page.getByRole("dialog")).toBeHidden();
}

/** Gives the reason in the dialog that previews a change, and confirms it. */
export async function confirmChange(app, reason, buttonName) {
  await app.getField(app.t("placeChange.reason")).fill(reason);
  await submitDialog(app, buttonName);
}

/** Withdraws the newest entry with this title. */
export async function withdrawEntry(app, entry, reason) {
  await app
    .getButton(app.t("logbook.withdraw.label", { entry }))
    .first()
    .click();
  await confirmChange(app, reason, app.t("logbook.withdraw.action"));
}

/** Starts on a place, and ends with the preview open. */
export async function previewReplacement(app, sensorLabel, time) {
  await app.pressButtons(app.t("placeChange.title.replace"));
  await enterTime(app, app.t("range.from"), time);
  await app.chooseOption(sensorLabel);
  await app.pressButtons(app.t("placeChange.continue"));
}

/** Starts and ends in Saved Data. */
export async function moveToSecondSite(app, placeLabel, site) {
  await app.pressButtons(app.t("saved.select"));
  await app.toggleCheckbox(placeLabel);
  await app.pressButtons(app.t("site.moveToNew"));
  await app.getField(app.t("site.newName")).fill(site);
  await submitDialog(app);
  await app.pressButtons(app.t("common.cancel"));
}

/** Pass 0 to expect that every excursion has a note. */
export function expectUnnotedCount(app, count) {
  return expect(app.getText(/^\d+ excursions? without a note$/)).toHaveText(
    count === 0 ? [] : [new RegExp(`^${count} `)],
  );
}
