const XIAOMI_SERVICE = "0000fe95-0000-1000-8000-00805f9b34fb";

const SCENARIO = {
  sensors: [
    {
      id: "A4:C1:38:00:00:01",
      family: "xiaomi",
      name: "LYWSD03MMC",
      rssi: -50,
    },
    {
      id: "A4:C1:38:00:00:02",
      family: "switchbot",
      name: "WoSensorTH",
      isEncrypted: true,
    },
  ],
  adverts: [
    {
      id: "A4:C1:38:00:00:03",
      serviceData: { [XIAOMI_SERVICE]: "4859031201aabbccddeeff00112233" },
    },
  ],
};

export async function visitModelStates(app, visitState) {
  const { t } = app;
  await app.launchApp(SCENARIO);
  await visitState("list", app.getCard("Xiaomi 0003"));
  await app.openSensor("Xiaomi 0003");
  await visitState(
    "unreadable",
    app.getText(t("model.logNotPublic", { model: "Xiaomi XMWSDJ04MMC" })),
  );
  await app.pressButtons(t("common.back"));
  await app.openSensor("LYWSD03MMC");
  await visitState("log-only", app.getButton(t("connection.connect")));
  await app.pressButtons(t("common.back"));
  await app.openSensor("WoSensorTH");
  await app.pressButtons(t("connection.connect"));
  await visitState(
    "log-encrypted",
    app.getText(t("model.logEncrypted", { model: "SwitchBot Meter Plus" })),
  );
}
