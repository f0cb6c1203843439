import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { buildLogFromTemperatures, repeatValue } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

function buildFridge(index, name, temperatures, overrides = {}) {
  return {
    id: `C1:00:00:00:02:0${index}`,
    name,
    temperatureC: temperatures.at(-1),
    alarms: { tempLowC: 2, tempHighC: 8 },
    log: buildLogFromTemperatures(temperatures, START_TIME, 3600),
    ...overrides,
  };
}

function buildPharmacy() {
  const insulin = buildFridge(3, "Insulin", [5.1, 5.4, 4.9], { batteryPct: 9 });
  insulin.log.splice(1, 0, [4_000_000_000, 5, 50]);
  return [
    buildFridge(1, "Antibiotics", [3.4, 6.1, 4.6]),
    buildFridge(2, "Vaccine fridge", [4.1, ...repeatValue(15.2, 27), 4.8]),
    insulin,
  ];
}

export async function visitCheckStates(app, visitState) {
  const { t } = app;
  await app.launchApp({ sensors: buildPharmacy() });
  await app.pressButtons(t("round.title"), t("addSensors.title"));
  await visitState(
    "add",
    app.getText(t("round.progress", { done: 0, total: 3 })),
  );
  await app.toggleCheckbox(t("common.selectAll"));
  await app.getField(t("connection.password")).fill(TEST_PASSWORD);
  await app.pressControl(app.getButton(t("addSensors.choosePreset")).first());
  await app.chooseOption(t("limits.preset.medicineFridge"));
  await visitState("preset", app.getButton(t("common.done")));

  await app.pressButtons(
    t("common.done"),
    t("addSensors.add"),
    t("round.start"),
  );
  await app.getButton(t("check.sign")).click({ trial: true });
  await visitState("finished", app.getText(t("round.heading.finished")));
  await app.pressButtons(t("round.restart"));
  await visitState("restart", app.getText(t("round.restartTitle")));
  await app.pressButtons(t("common.cancel"));

  const attentionLine = app.getButton(t("attention.unnoted", { count: 1 }));
  await app.pressButtons(t("common.back"));
  await visitState("attention", attentionLine);
  await app.pressControl(attentionLine);

  await app.pressButtons(t("check.sign"));
  await visitState("sign", app.getButton(t("check.addNote")));
  await app.getField(t("notes.initials")).fill("AB");
  await app.pressButtons(t("check.confirmWithoutNotes"));
  await visitState("signed", app.getText(t("round.heading.signed")));
}
