/** Calls `onValue` with each base64 value that `bleClient` delivers to a later subscription. */
export function observeNotifications(bleClient, onValue) {
  const monitor = bleClient.monitorCharacteristicForDevice.bind(bleClient);
  bleClient.monitorCharacteristicForDevice = (id, service, uuid, listener) =>
    monitor(id, service, uuid, (error, notification) => {
      if (notification) onValue(notification.value);
      listener(error, notification);
    });
}
