import type { ScanState, SensorLink } from "@/types/bluetooth/link.types";
import type { Services } from "@/types/platform/services.types";
import type { Driver } from "@/types/sensor/family.types";
import { AppError } from "@/utils/async/appError";
import { createLazyGetter } from "@/utils/async/lazy";
import { resolveLinkProfile } from "./linkProfile";
import { openGattLink } from "./openGattLink";
import { openReconnectableLink } from "./openReconnectableLink";
import { ScanController } from "./ScanController";
import { createSensorConnection } from "./sensorConnection";

type LinkServices = Pick<
  Services,
  "createBleClient" | "permissions" | "lifecycle" | "getRandomBytes"
>;

function selectDriver(drivers: Driver[], serviceUuids: string[]): Driver {
  const driver = drivers.find(({ serviceUuid }) =>
    serviceUuids.includes(serviceUuid),
  );
  if (driver) return driver;
  throw new AppError(
    "serviceMissing",
    `Discovery returned no service of drivers=${drivers.map(({ id }) => id).join()}`,
  );
}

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
    async connect(advert, drivers, options) {
      const { bleId } = advert;
      if (!(await permissions.checkPermission()))
        throw new AppError(
          "permissionDenied",
          "checkPermission returned false",
        );
      const { gatt, closeLink, reconnect } = await openReconnectableLink(
        () =>
          openGattLink(
            getClient(),
            bleId,
            resolveLinkProfile(drivers),
            options,
          ),
        options,
      );
      try {
        const driver = selectDriver(drivers, gatt.serviceUuids);
        return createSensorConnection(
          await driver.openSession({
            bleId,
            advert,
            gatt,
            reconnect,
            getRandomBytes,
          }),
          { driver, advert, disconnect: closeLink },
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
