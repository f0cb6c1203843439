import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import {
  buildLongNameSensor,
  LONG_NAME_BEACON,
  renameBeacon,
  SENSOR_NAME,
} from "./longNames";

const OTHER_SENSORS = [
  { id: "C1:00:00:00:00:01", name: "Loading Dock" },
  { id: "C1:00:00:00:00:02", name: "Dry Store", password: "different" },
  { id: "C1:00:00:00:00:03", name: "Dispensary", password: "different" },
  { id: "E7:00:00:00:00:04", family: "ruuvi", firmware: "3.28.0" },
];

export async function visitRoundStates(app, visitState) {
  const { t } = app;
  await app.launchApp({});
  await app.pressButtons(t("round.title"));
  await visitState("empty", app.getText(t("round.emptyTitle")));
  await app.pressButtons(t("addSensors.title"));
  await visitState("add-empty", app.getText(t("addSensors.emptyTitle")));

  await app.launchApp({
    sensors: [buildLongNameSensor(), ...OTHER_SENSORS],
    adverts: [LONG_NAME_BEACON],
  });
  await renameBeacon(app);
  await app.pressButtons(
    t("common.back"),
    t("round.title"),
    t("addSensors.title"),
  );
  await app.getText(t("round.progress", { done: 0, total: 6 })).waitFor();
  await app.toggleCheckbox(t("common.selectAll"));
  await app.getField(t("connection.password")).fill(TEST_PASSWORD);
  await visitState("add", app.getButton(t("addSensors.add")));
  await app.pressButtons(t("addSensors.add"));
  await visitState("ready", app.getText(t("round.intro")));

  await app.setSimulatorSwitch("Loading Dock", false);
  await app.pressButtons(t("round.start"));
  await visitState(
    "running",
    app.getText(t("round.readCount", { done: 2, total: 6 })),
  );
  await app.pressButtons(t("round.stop"));
  await visitState("summary", app.getText(t("round.heading.stopped")));
  await app.pressControl(app.getButton(t("round.input.needsPassword")).first());
  await visitState("password", app.getButton(t("round.tryPassword")));
  await app.pressButtons(t("common.cancel"), t("round.input.needsConsent"));
  await visitState("consent", app.getText(t("download.consentTitle")));
  await app.pressButtons(
    t("common.cancel"),
    t("round.removeLabel", { name: SENSOR_NAME }),
  );
  await visitState("remove", app.getText(t("round.removeTitle")));

  await app.pressButtons(
    t("common.cancel"),
    t("bulkLimits.title"),
    t("bulkLimits.apply"),
  );
  await visitState("limits", app.getText(t("bulkLimits.noLimits")));
  await app.setSimulatorSwitch("Loading Dock", true);
  await app.chooseOption(t("limits.preset.room"));
  await app.toggleCheckbox(t("common.selectAll"));
  await app.pressButtons(t("bulkLimits.apply"));
  await visitState("limit-results", app.getButton(t("bulkLimits.edit")));

  await app.launchApp({});
  await app.pressButtons(t("round.title"));
  await app.openSensor("Dry Store");
  await app.pressButtons(t("place.sensor"));
  await visitState("out-of-reach", app.getText(t("details.goneTitle")));
}
