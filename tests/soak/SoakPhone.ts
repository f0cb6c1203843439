import assert from "node:assert/strict";
import { readRecordsWithCertainty } from "@/tests/support/core/certainty";
import { createTaskControl } from "@/tests/support/core/coreFixtures";
import { createInputFile } from "@/tests/support/core/memoryFiles";
import { launchApp } from "@/tests/support/core/testApp";
import {
  advanceTime,
  runUntilSettled,
  waitUntil,
} from "@/tests/support/virtualTime";
import { acquireDatabase, releaseDatabase } from "./databasePool";

function failCommit(statement) {
  if (statement === "COMMIT") throw new Error("database or disk is full");
}

/** One phone with the real app on it. No other part of the soak touches the app. */
export class SoakPhone {
  static async launchPhone(simulation) {
    const sql = acquireDatabase();
    return new SoakPhone(await launchApp(undefined, { simulation, sql }));
  }

  constructor(app) {
    this.app = app;
  }

  scanSensors() {
    return this.app.scanSensors();
  }

  /** Resolves to the job, in whichever state it ended. */
  async attemptDownload({ faults, interruption, interruptAfterMs }) {
    const { device } = this.app;
    const noFaults = device.spec.faults;
    device.spec.faults = { ...noFaults, ...structuredClone(faults) };
    await this.app.connectSensor();
    const completion = this.app.core.downloads.downloadHistory();
    if (interruption) {
      await advanceTime(interruptAfterMs);
      await this.interruptDownload(interruption);
    }
    const job = await runUntilSettled(completion);
    this.app.sqlFaults.beforeStatement = undefined;
    device.spec.faults = noFaults;
    await runUntilSettled(this.app.core.session.disconnectSensor());
    await waitUntil(() => device.isPowered);
    return job;
  }

  async interruptDownload(interruption) {
    const { core, device, simulation, sqlFaults } = this.app;
    if (interruption === "kill") this.app = await this.app.restartApp();
    if (interruption === "cancel")
      await runUntilSettled(core.downloads.cancelDownload());
    if (interruption === "outOfRange") device.interruptPower();
    if (interruption === "diskFull") sqlFaults.beforeStatement = failCommit;
    if (interruption === "bluetoothOff") {
      simulation.updatePhone({ bluetooth: "off" });
      simulation.updatePhone({ bluetooth: "on" });
    }
  }

  async deleteHistory() {
    const [sensor] = this.app.core.registry.sensors.getValue();
    if (sensor)
      await runUntilSettled(this.app.core.sensors.deleteHistory(sensor.id));
  }

  async createBackup() {
    const { core, files } = this.app;
    await runUntilSettled(core.backups.shareBackup(createTaskControl()));
    return createInputFile(Buffer.from(files.sharedFiles.pop().text));
  }

  async restoreBackup(file) {
    await runUntilSettled(
      this.app.core.backups.restoreBackup(file, createTaskControl()),
    );
  }

  /** A sensor that gives no address is restored as a second entry, which the user matches with the one nearby. */
  async joinRestoredSensor() {
    const { core, simulation } = this.app;
    const [{ id: deviceId }] = simulation.peripherals;
    const restored = core.registry.sensors
      .getValue()
      .find(({ keys }) => !keys.includes(deviceId));
    if (!restored) return;
    const [nearby] = await this.app.scanSensors();
    await runUntilSettled(core.sensors.confirmMatches([{ restored, nearby }]));
  }

  /** Resolves to every stored record. `isMarked` means uncertain or set aside. */
  async readStoredRecords() {
    const sensors = this.app.core.registry.sensors.getValue();
    assert.ok(sensors.length <= 1, `duplicateSensor: count=${sensors.length}`);
    if (sensors.length === 0) return [];
    const [{ id, keys, history }] = sensors;
    const dated = await readRecordsWithCertainty(this.app, keys[0]);
    const setAside = await this.app.core.history.readSetAsideRecords(id, 1e9);
    assert.ok(
      history.isSpotData || history.recordCount === dated.length,
      `staleCount: recordCount=${history.recordCount}, rows=${dated.length}`,
    );
    return [
      ...dated.map((record) => ({ ...record, isMarked: record.isUncertain })),
      ...setAside.map((record) => ({
        ...record,
        timestamp: record.span.from,
        isMarked: true,
      })),
    ];
  }

  assertResourcesReleased() {
    const { bleClient, wakeLocks } = this.app;
    const openCount = bleClient.countOpenResources() + wakeLocks.size;
    assert.ok(openCount === 0, `leak: openResourceCount=${openCount}`);
  }

  async closeApp() {
    await runUntilSettled(this.app.core.dispose());
    await releaseDatabase(this.app.sql);
  }
}
