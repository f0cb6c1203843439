import type { BleClient } from "@/types/platform/services.types";
import { formatError } from "./formatError";

/**
 * Logs each Bluetooth operation with its target and outcome. It never logs a characteristic's
 * value or length: some families send passwords through the same characteristic as all else.
 */
export function traceBleClient(
  client: BleClient,
  logEntry: (entry: string) => void,
): BleClient {
  async function traceCall<Result>(
    call: string,
    promise: Promise<Result>,
    formatResult: (result: Result) => string = () => "ok",
  ): Promise<Result> {
    logEntry(`> ${call}`);
    const [methodName] = call.split(" ");
    try {
      const result = await promise;
      logEntry(`< ${methodName} ${formatResult(result)}`);
      return result;
    } catch (error) {
      logEntry(`< ${methodName} ${formatError(error)}`);
      throw error;
    }
  }

  return {
    state: () => client.state(),
    onStateChange: (listener, emitCurrentState) =>
      client.onStateChange((state) => {
        logEntry(`adapter ${state}`);
        listener(state);
      }, emitCurrentState),
    startDeviceScan: (serviceUuids, options, listener) =>
      traceCall(
        "startScan",
        client.startDeviceScan(serviceUuids, options, (error, device) => {
          if (error) logEntry(`scan ${formatError(error)}`);
          listener(error, device);
        }),
      ),
    stopDeviceScan: () => traceCall("stopScan", client.stopDeviceScan()),
    connectToDevice: (id, options) =>
      traceCall(`connect ${id}`, client.connectToDevice(id, options)),
    cancelDeviceConnection: (id) =>
      traceCall(`disconnect ${id}`, client.cancelDeviceConnection(id)),
    onDeviceDisconnected: (id, listener) =>
      client.onDeviceDisconnected(id, () => {
        logEntry(`disconnected ${id}`);
        listener();
      }),
    requestMTUForDevice: (id, mtu) =>
      traceCall(
        `requestMtu ${mtu}`,
        client.requestMTUForDevice(id, mtu),
        (device) => String(device.mtu),
      ),
    requestConnectionPriorityForDevice: (id, priority) =>
      traceCall(
        `requestPriority ${priority}`,
        client.requestConnectionPriorityForDevice(id, priority),
      ),
    discoverAllServicesAndCharacteristicsForDevice: (id) =>
      traceCall(
        "discover",
        client.discoverAllServicesAndCharacteristicsForDevice(id),
      ),
    servicesForDevice: (id) =>
      traceCall("listServices", client.servicesForDevice(id), (services) =>
        services.map(({ uuid }) => uuid).join(),
      ),
    readCharacteristicForDevice: (id, service, uuid) =>
      traceCall(
        `read ${uuid}`,
        client.readCharacteristicForDevice(id, service, uuid),
      ),
    writeCharacteristicWithResponseForDevice: (id, service, uuid, value) =>
      traceCall(
        `write ${uuid}`,
        client.writeCharacteristicWithResponseForDevice(
          id,
          service,
          uuid,
          value,
        ),
      ),
    writeCharacteristicWithoutResponseForDevice: (id, service, uuid, value) =>
      traceCall(
        `writeWithoutResponse ${uuid}`,
        client.writeCharacteristicWithoutResponseForDevice(
          id,
          service,
          uuid,
          value,
        ),
      ),
    monitorCharacteristicForDevice(id, service, uuid, listener) {
      // A download has thousands of notifications, so they are only counted.
      let notificationCount = 0;
      logEntry(`subscribe ${uuid}`);
      const subscription = client.monitorCharacteristicForDevice(
        id,
        service,
        uuid,
        (error, value) => {
          if (error) logEntry(`monitor ${uuid} ${formatError(error)}`);
          else notificationCount++;
          listener(error, value);
        },
      );
      return {
        remove() {
          logEntry(
            `unsubscribe ${uuid} notificationCount=${notificationCount}`,
          );
          subscription.remove();
        },
      };
    },
  };
}
