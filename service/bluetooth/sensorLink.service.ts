import type { ScanState, SensorLink } from "@/types/bluetooth/link.types";
import type { Services } from "@/types/platform/services.types";
import { AppError } from "@/utils/async/appError";
import { createLazyGetter } from "@/utils/async/lazy";
import { openGattLink } from "./openGattLink";
import { ScanController } from "./ScanController";
import { createSensorConnection } from "./sensorConnection";

type LinkServices = Pick<
  Services,
  "createBleClient" | "permissions" | "lifecycle" | "getRandomBytes"
>;

/** Creates the app's only interface to Bluetooth. */
export function createSensorLink(
  services: LinkServices,
  onScanStateChange: (state: ScanState) => void,
): SensorLink {
  const { permissions, lifecycle, getRandomBytes } = services;
  const getClient = createLazyGetter(services.createBleClient);
  const scanController = new ScanController(
    getClient,
    permissions,
    onScanStateChange,
  );
  const removeForegroundListener = lifecycle.addForegroundListener(
    (isForeground) => scanController.setForeground(isForeground),
  );

  return {
    startScan: (onAdvert) => scanController.startTimedScan(onAdvert),
    stopScan: () => scanController.stopTimedScan(),
    startContinuousScan: (onAdvert) =>
      scanController.startContinuousScan(onAdvert),
    async connect(bleId, driver, options) {
      if (!(await permissions.checkPermission()))
        throw new AppError(
          "permissionDenied",
          "checkPermission returned false",
        );
      const { gatt, closeLink } = await openGattLink(
        getClient(),
        bleId,
        driver.serviceUuid,
        options,
      );
      try {
        return createSensorConnection(
          await driver.openSession({ bleId, gatt, getRandomBytes }),
          closeLink,
        );
      } catch (error) {
        await closeLink();
        throw error;
      }
    },
    dispose() {
      removeForegroundListener();
      scanController.dispose();
    },
  };
}
