import { createNodeServices } from "@/dev/node/nodeServices";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { Simulation } from "@/dev/simulator/Simulation";
import { MAX_LOG_LENGTH } from "@/service/diagnostics/BoundedLog";
import { createDiagnosticsService } from "@/service/diagnostics/diagnostics.service";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { createMemoryFiles } from "@/tests/support/core/memoryFiles";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";
import { observeNotifications } from "@/tests/support/observeNotifications";
import { runUntilSettled } from "@/tests/support/virtualTime";
import { getErrorInfo } from "@/utils/async/appError";

const NEW_PASSWORD = "Qz7vXw2kLm";
const WRITE_METHODS = [
  "writeCharacteristicWithResponseForDevice",
  "writeCharacteristicWithoutResponseForDevice",
];

let platform;
let diagnostics;
let stopLogging;
let bleClient;

registerVirtualTime();

beforeEach(() => {
  platform = createNodeServices({
    simulation: new Simulation({}),
    sql: openNodeSqlite(),
    files: createMemoryFiles(),
  });
  platform.services.createBleClient = () => bleClient;
  jest.spyOn(platform.services.system, "addCrashListener");
  diagnostics = createDiagnosticsService(platform.services);
  stopLogging = diagnostics.startLogging();
});

afterEach(() => stopLogging());

async function shareReport(service = diagnostics) {
  await service.shareDiagnostics();
  return platform.services.files.sharedFiles.at(-1).text;
}

function shareReportAfterRestart() {
  return shareReport(createDiagnosticsService(platform.services));
}

test("a caught error keeps its message and stack", async () => {
  getErrorInfo(new RangeError("index=7 is out of range"));
  expect(await shareReport()).toMatch(
    /RangeError: index=7 is out of range\n\s+at .*diagnostics\.test/,
  );
});

test("the log keeps only its newest entries", async () => {
  for (let index = 0; index < 500; index++)
    getErrorInfo(`index=${index};`.padEnd(1000));
  const report = await shareReport();
  expect(report.length).toBeLessThan(MAX_LOG_LENGTH + 100);
  expect(report).toContain("index=499;");
  expect(report).not.toContain("index=0;");
});

test("the log survives a kill in the background", async () => {
  getErrorInfo(new Error("Injected failure"));
  platform.setForeground(false);
  expect(await shareReportAfterRestart()).toContain("Injected failure");
});

test("the error that ends the app is in the next launch's log", async () => {
  const [handleCrash] = platform.services.system.addCrashListener.mock.lastCall;
  handleCrash(new Error("Injected crash"));
  expect(await shareReportAfterRestart()).toContain("Injected crash");
});

describe("no password or frame is logged", () => {
  /** Returns the app, and every base64 frame that is written or notified from then on. */
  async function connectAndCaptureFrames(family) {
    const app = await launchApp(
      { sensors: [{ id: DEVICE_ID, family }] },
      { wrapBleClient: diagnostics.tracedServices.createBleClient },
    );
    const frames = [];
    bleClient = app.bleClient;
    for (const method of WRITE_METHODS) {
      const writeValue = bleClient[method].bind(bleClient);
      bleClient[method] = (id, service, uuid, frame) => {
        frames.push(frame);
        return writeValue(id, service, uuid, frame);
      };
    }
    observeNotifications(bleClient, (frame) => frames.push(frame));
    await app.connectSensor();
    return { app, frames };
  }

  function changePassword(app) {
    return runUntilSettled(
      app.facade.sensorSettings.changePassword(DEVICE_ID, NEW_PASSWORD),
    );
  }

  /** Returns each password or frame that `report` contains, in any usual encoding. */
  function findSecrets(report, frames) {
    const secrets = [
      ...[TEST_PASSWORD, NEW_PASSWORD].map((text) => Buffer.from(text)),
      ...frames.map((frame) => Buffer.from(frame, "base64")),
    ];
    return secrets
      .filter((bytes) => bytes.length >= 4)
      .flatMap((bytes) => [
        bytes.join(),
        ...["utf8", "hex", "base64"].map((encoding) =>
          bytes.toString(encoding),
        ),
      ])
      .filter((text) => report.toLowerCase().includes(text.toLowerCase()));
  }

  test.each(["reference", "kbeacon"])(
    "in a login to a %s sensor",
    async (family) => {
      const { frames } = await connectAndCaptureFrames(family);
      const report = await shareReport();
      expect(report).toMatch(/> write/);
      expect(findSecrets(report, frames)).toEqual([]);
    },
  );

  test("in a password change", async () => {
    const { app, frames } = await connectAndCaptureFrames("kbeacon");
    await changePassword(app);
    const report = await shareReport();
    expect(report).toMatch(/> write/);
    expect(frames.length).toBeGreaterThan(1);
    expect(findSecrets(report, frames)).toEqual([]);
  });

  test("when a subscription's native error quotes a password", async () => {
    const error = Object.assign(new Error(`Cannot notify ${NEW_PASSWORD}`), {
      errorCode: 403,
      attErrorCode: 3,
    });
    bleClient = {
      monitorCharacteristicForDevice: (_id, _service, _uuid, listener) =>
        listener(error, null),
    };
    diagnostics.tracedServices
      .createBleClient()
      .monitorCharacteristicForDevice(DEVICE_ID, "fea0", "fea2", jest.fn());
    const report = await shareReport();
    expect(report).toContain("monitor fea2 BleError errorCode=403");
    expect(findSecrets(report, [])).toEqual([]);
  });

  test("when a native error quotes the frame", async () => {
    const { app, frames } = await connectAndCaptureFrames("kbeacon");
    for (const method of WRITE_METHODS) {
      bleClient[method] = async (_id, _service, _uuid, frame) => {
        frames.push(frame);
        throw Object.assign(new Error(`Cannot write ${frame}`), {
          errorCode: 401,
          attErrorCode: 3,
          reason: frame,
        });
      };
    }
    await changePassword(app).catch(getErrorInfo);
    const report = await shareReport();
    expect(report).toContain("BleError errorCode=401 attErrorCode=3");
    expect(findSecrets(report, frames)).toEqual([]);
  });
});
