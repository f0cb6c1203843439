import {
  confirmChange,
  enterTime,
  submitDialog,
} from "@/tests/support/browser/placeSteps";
import {
  compareAllPlaces,
  launchStoreRoom,
} from "@/tests/support/browser/storeRoom";

export async function visitChartStates(app, visitState) {
  const { t, page } = app;
  const plot = page.getByRole("img", { name: t("quantity.temperature") });
  await launchStoreRoom(app);

  await app.getButton(t("common.charts")).first().click();
  await plot.tap();
  await visitState("hourly-ranges", plot.locator("circle"));

  await app.pressButtons(
    t("common.back"),
    t("excursions.unnoted", { count: 4 }),
  );
  const noteAllButton = app.getButton(t("notes.addToUnnoted", { total: 4 }));
  await visitState("excursions", noteAllButton);
  await noteAllButton.click();
  await visitState("note-all", app.getText(t("notes.title", { count: 4 })));
  await app.getField(t("notes.text")).fill("Deliveries");
  await app.getField(t("notes.initials")).fill("QA");
  await submitDialog(app);
  await visitState("all-noted", app.getText(t("excursions.allNoted.title")));

  await app.pressButtons(
    t("common.done"),
    t("place.openLabel", { name: "Door" }),
    t("placeChange.title.notInUse"),
  );
  await enterTime(app, t("range.from"), "2026-06-20T06:00");
  await app.pressButtons(t("placeChange.continue"));
  await confirmChange(app, "Cleaning");
  await app.pressButtons(t("common.back"));
  await app.getButton(t("common.charts")).nth(1).click();
  await plot.tap();
  await visitState("verdict", app.getText(t("verdict.outOfRange")));

  await app.pressButtons(t("common.back"));
  await compareAllPlaces(app);
  await plot.tap();
  await visitState("compare", app.getText(t("compare.cursorCaption")));
  await app.chooseOption(t("range.dates"));
  await enterTime(app, t("range.to"), "2026-01-01T00:00");
  await visitState("invalid-dates", app.getText(t("chart.invalidSpan")));
}
