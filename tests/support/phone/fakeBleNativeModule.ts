import { DeviceEventEmitter, Platform } from "react-native";

const PROMISE_METHODS = [
  "state",
  "requestConnectionPriorityForDevice",
  "servicesForDevice",
  "readCharacteristicForDevice",
];
const DEVICE_METHODS = [
  "cancelDeviceConnection",
  "requestMTUForDevice",
  "discoverAllServicesAndCharacteristicsForDevice",
];

function serializeError(error) {
  return error && JSON.stringify({ errorCode: error.errorCode });
}

function rethrowAsNative(error) {
  throw new Error(serializeError(error));
}

/** Implements the contract of `NativeModules.BlePlx` over a simulated phone. */
export function createFakeBleNativeModule(phone) {
  const cancelMonitorByTransactionId = new Map();
  const disconnectSubscriptions = new Map();
  const emitEvent = (eventName, payload) =>
    DeviceEventEmitter.emit(eventName, payload);

  return {
    ...Object.fromEntries(
      ["ScanEvent", "ReadEvent", "DisconnectionEvent", "StateChangeEvent"].map(
        (name) => [name, name],
      ),
    ),
    ...Object.fromEntries(
      PROMISE_METHODS.map((name) => [
        name,
        (...args) =>
          phone[name](...args).then((result) => result ?? {}, rethrowAsNative),
      ]),
    ),
    ...Object.fromEntries(
      DEVICE_METHODS.map((name) => [
        name,
        (id, ...args) =>
          phone[name](id, ...args).then(
            (result) => ({ id, ...result }),
            rethrowAsNative,
          ),
      ]),
    ),
    countMonitors: () => cancelMonitorByTransactionId.size,
    addListener: () => undefined,
    removeListeners: () => undefined,
    createClient: () =>
      phone.onStateChange(
        (state) => emitEvent("StateChangeEvent", state),
        false,
      ),
    destroyClient: () => undefined,
    startDeviceScan: (uuids, options) =>
      void phone.startDeviceScan(uuids, options, (error, device) =>
        emitEvent("ScanEvent", [serializeError(error), device]),
      ),
    stopDeviceScan: () => void phone.stopDeviceScan(),
    isDeviceConnected: async (id) => phone.connections.has(id),

    async connectToDevice(id) {
      disconnectSubscriptions.get(id)?.remove();
      disconnectSubscriptions.set(
        id,
        phone.onDeviceDisconnected(id, () =>
          emitEvent("DisconnectionEvent", [null, { id }]),
        ),
      );
      await phone.connectToDevice(id).catch(rethrowAsNative);
      return { id };
    },

    async writeCharacteristicForDevice(
      id,
      serviceUuid,
      characteristicUuid,
      value,
      withResponse,
    ) {
      const method = withResponse
        ? "writeCharacteristicWithResponseForDevice"
        : "writeCharacteristicWithoutResponseForDevice";
      await phone[method](id, serviceUuid, characteristicUuid, value).catch(
        rethrowAsNative,
      );
      return {};
    },

    monitorCharacteristicForDevice: (
      id,
      serviceUuid,
      characteristicUuid,
      transactionId,
    ) =>
      new Promise((resolve, reject) => {
        const subscription = phone.monitorCharacteristicForDevice(
          id,
          serviceUuid,
          characteristicUuid,
          (error, characteristic) => {
            // Android rejects the promise. iOS emits the error and then resolves it.
            if (error && Platform.OS === "android")
              return reject(new Error(serializeError(error)));
            emitEvent("ReadEvent", [
              serializeError(error),
              characteristic,
              transactionId,
            ]);
            if (error) resolve(null);
          },
        );
        cancelMonitorByTransactionId.set(transactionId, () => {
          subscription.remove();
          if (Platform.OS === "ios") resolve(null);
        });
      }).finally(() => cancelMonitorByTransactionId.delete(transactionId)),

    cancelTransaction: (transactionId) =>
      cancelMonitorByTransactionId.get(transactionId)?.(),
  };
}
