import { confirmChange } from "@/tests/support/browser/placeSteps";
import { buildLongNameSensor, SENSOR_NAME } from "./longNames";

export async function visitSetupStates(app, visitState) {
  const { t } = app;
  await app.launchApp({
    sensors: [
      buildLongNameSensor(),
      {
        id: "BC:57:29:00:00:01",
        name: "Cold Room",
        family: "kbeacon",
        faults: { ignoredWriteCount: 1 },
      },
    ],
  });
  await app.connectSensor("Cold Room");
  await app.pressButtons(t("changePassword.title"));
  await app.getField(t("changePassword.newPassword")).fill("Kühlraum1");
  await app.pressButtons(t("changePassword.confirm"));
  await visitState("change-password", app.getText(t("textError.notAscii")));
  for (const key of ["newPassword", "repeat"])
    await app.getField(t(`changePassword.${key}`)).fill("new-password");
  await app.pressButtons(t("changePassword.confirm"));
  await visitState(
    "password-unchanged",
    app.getText(t("error.passwordUnchanged")),
  );

  await app.page.reload();
  await app.connectSensor(SENSOR_NAME);
  await app.getField(t("details.name")).fill(`${SENSOR_NAME} upstairs`);
  await visitState("name-error", app.page.getByRole("alert"));
  await app.pressButtons(t("details.radio"));
  await visitState("radio", app.getText(t("radio.impact")));

  await app.pressButtons(t("common.back"), t("details.alarms"));
  await app.enterLimit(t("limits.kind.temperatureHigh"), "-30");
  await app.getControl("switch", t("limits.backdate")).check();
  await app.pressButtons(t("common.save"));
  await visitState("alarms-invalid", app.getText(t("limits.rejected")));

  await app.chooseOption(t("limits.preset.pharmacyFreezer"));

  await app.setSimulatorSwitch(SENSOR_NAME, false);
  await app.getText(t("error.disconnected")).waitFor();
  await app.pressButtons(t("common.save"));
  await confirmChange(app, "Entered late");
  await visitState("alarms-disconnected", app.getText(t("error.notConnected")));
  await app.pressButtons(t("common.back"));
  await visitState("unsaved", app.getText(t("unsaved.title")));
}
