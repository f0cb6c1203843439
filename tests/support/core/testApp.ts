import { ALL_TIME } from "@/constants/time";
import { createNodeServices } from "@/dev/node/nodeServices";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { createBleError } from "@/dev/simulator/phone/adapter";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { Simulation } from "@/dev/simulator/Simulation";
import { createAppCore } from "@/service/appCore";
import { readRecordPage } from "@/service/database/records/record.queries";
import { createFacade } from "@/service/facade";
import { advanceTime, runUntilSettled } from "@/tests/support/virtualTime";
import { convertColumnsToRecords } from "@/utils/sensor/recordColumns";
import { createMemoryFiles } from "./memoryFiles";

export const DEVICE_ID = "C1:00:00:00:00:01";

const UNLIMITED_ROW_COUNT = 1e9;

/** Wraps a connection so that a test can make its statements fail. Closing leaves it open for a restart. */
function createFaultableSql(sql, sqlFaults) {
  const wrapMethod = (method) => async (statement, parameters) => {
    sqlFaults.beforeStatement?.(statement);
    return sql[method](statement, parameters);
  };
  return {
    executeScript: wrapMethod("executeScript"),
    runStatement: wrapMethod("runStatement"),
    queryRows: wrapMethod("queryRows"),
    close: async () => undefined,
  };
}

/** Starts the app's real services over the simulator and an in-memory database. Requires virtual time. */
export async function launchApp(
  scenario = {},
  {
    simulation = new Simulation(scenario),
    sql = openNodeSqlite(),
    passwords = new Map(),
    wrapBleClient = (client) => client,
  } = {},
) {
  const files = createMemoryFiles();
  const sqlFaults = {};
  const platform = createNodeServices({
    simulation,
    sql: createFaultableSql(sql, sqlFaults),
    files,
    passwords,
  });
  const core = await createAppCore({
    ...platform.services,
    createBleClient: () => wrapBleClient(platform.bleClient),
  });
  const defaultDeviceId = simulation.peripherals[0]?.id ?? DEVICE_ID;

  const app = {
    ...platform,
    core,
    facade: createFacade(core),
    simulation,
    sql,
    sqlFaults,
    files,
    passwords,
    device: simulation.sensors[0],

    getStoredSensor: (deviceId = defaultDeviceId) =>
      core.registry.sensors
        .getValue()
        .find(({ keys }) => keys.includes(deviceId)),

    getPlace: (deviceId = defaultDeviceId) =>
      core.placeRegistry.getPlaceOfSensor(app.getStoredSensor(deviceId).id),

    async scanSensors() {
      core.scanner.startScan();
      await advanceTime(400);
      core.scanner.stopScan();
      return core.nearby.sensors.getValue();
    },

    async connectSensor(
      credentials = { password: TEST_PASSWORD },
      deviceId = defaultDeviceId,
    ) {
      if (!core.nearby.findSensor(deviceId)) await app.scanSensors();
      await runUntilSettled(
        core.session.connectSensor(
          core.nearby.findSensor(deviceId),
          credentials,
        ),
      );
    },

    /** Connects, downloads and disconnects. Resolves to the finished job. */
    async downloadHistory(deviceId = defaultDeviceId) {
      await app.connectSensor(undefined, deviceId);
      const job = await runUntilSettled(core.downloads.downloadHistory());
      await runUntilSettled(core.session.disconnectSensor());
      return job;
    },

    async readRecords(deviceId = defaultDeviceId) {
      return convertColumnsToRecords(
        await readRecordPage(
          sql,
          app.getStoredSensor(deviceId).history.sensorId,
          ALL_TIME,
          UNLIMITED_ROW_COUNT,
        ),
      );
    },

    readSetAsideRecords: () =>
      core.history.readSetAsideRecords(
        app.getStoredSensor().id,
        UNLIMITED_ROW_COUNT,
      ),

    /** Kills the app without letting it write again, and launches it on the same phone. */
    async restartApp() {
      sqlFaults.beforeStatement = (statement) => {
        if (statement !== "ROLLBACK") throw new Error("The process was killed");
      };
      platform.bleClient.closeAllResources(createBleError("unknown"));
      await runUntilSettled(core.round.stopRound().catch(() => undefined));
      await runUntilSettled(core.dispose());
      return launchApp(undefined, { simulation, sql, passwords });
    },
  };
  return app;
}
