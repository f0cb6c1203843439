import type { GattClient } from "@/types/bluetooth/gatt.types";
import type { BleClient } from "@/types/platform/services.types";
import type { LinkProfile } from "@/types/sensor/family.types";
import { AppError, ignoreError } from "@/utils/async/appError";

const PREFERRED_MTU = 517;
const HIGH_CONNECTION_PRIORITY = 1;

/** Sets the MTU and the service list of a new link. */
export async function discoverServices(
  client: BleClient,
  bleId: string,
  gatt: GattClient,
  { negotiatesThroughput }: LinkProfile,
): Promise<void> {
  if (negotiatesThroughput) {
    // These two only affect throughput, so their failure is tolerated.
    await client
      .requestConnectionPriorityForDevice(bleId, HIGH_CONNECTION_PRIORITY)
      .catch(ignoreError);
    const device = await client
      .requestMTUForDevice(bleId, PREFERRED_MTU)
      .catch(ignoreError);
    gatt.mtu = device?.mtu ?? gatt.mtu;
  }
  await client.discoverAllServicesAndCharacteristicsForDevice(bleId);
  const services = await client.servicesForDevice(bleId);
  if (services.length === 0)
    throw new AppError("connectFailed", "Discovery returned no services");
  gatt.serviceUuids = services.map(({ uuid }) => uuid.toLowerCase());
}
