import { STALE_SENSOR_SECONDS } from "@/constants/bluetooth";
import type { Advert } from "@/types/sensor/advert.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { createObservable } from "@/utils/async/observable";
import { appendChannel } from "@/utils/sensor/deviceId";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { AdvertAssembler } from "./AdvertAssembler";
import { mergeAdvert } from "./mergeAdvert";
import { sortBySignal, updateSignalOrder } from "./signalOrder";

/** Keeps store updates under four a second. */
const PUBLISH_INTERVAL_MS = 300;

/** Maintains the scan list: decodes adverts, merges them per sensor and publishes them in batches. */
export class NearbyTracker {
  /** In display order. */
  readonly sensors = createObservable<NearbySensor[]>([]);
  /** The state in which each sensor last left the list. It may have returned since. */
  readonly removedSensors = createObservable<Record<string, NearbySensor>>({});
  /** Emits, with each batch, the sensors that sent a packet with `identifiesSensor` since the last one. */
  readonly readings = createObservable<NearbySensor[]>([]);
  private readonly assembler = new AdvertAssembler();
  private readonly sensorsById = new Map<string, NearbySensor>();
  private readonly idsWithReading = new Set<string>();
  private publishTimer?: ReturnType<typeof setTimeout>;
  private isOrderLocked = false;

  readonly handleAdvert = (received: Advert): void => {
    const { advert, decoded } = this.assembler.assembleAdvert(received);
    if (!decoded) return;
    const deviceId = appendChannel(advert.bleId, decoded.fields.channel);
    const previous = this.sensorsById.get(deviceId);
    // Some devices alternate between formats. Only a reading changes a listed sensor's family.
    const isApplicable = previous
      ? decoded.isReading || previous.familyId === decoded.family.id
      : decoded.identifiesSensor;
    if (!isApplicable) return;

    this.sensorsById.set(deviceId, mergeAdvert(previous, advert, decoded));
    if (decoded.identifiesSensor) this.idsWithReading.add(deviceId);
    this.publishTimer ??= setTimeout(
      () => this.publishBatch(),
      PUBLISH_INTERVAL_MS,
    );
  };

  findSensor(deviceId: string): NearbySensor | undefined {
    return this.sensorsById.get(deviceId);
  }

  /** Records contact over a connection, during which a sensor may stop advertising. */
  markContact(deviceId: string, readBackName?: string): void {
    const sensor = this.sensorsById.get(deviceId);
    if (!sensor) return;
    if (readBackName) this.assembler.setLocalName(sensor.bleId, readBackName);
    const nameFields = readBackName
      ? { name: readBackName, isNameAdvertised: true }
      : {};
    this.sensorsById.set(deviceId, {
      ...sensor,
      ...nameFields,
      isConnectable: true,
      connectableAt: getCurrentTime(),
      lastSeenAt: getCurrentTime(),
    });
    this.publishBatch();
  }

  /** The advertised flag judged the limits that the sensor had at the time. */
  clearAlarmFlag(deviceId: string): void {
    const sensor = this.sensorsById.get(deviceId);
    if (!sensor) return;
    this.sensorsById.set(deviceId, { ...sensor, hasAlarmFlag: false });
    this.publishBatch();
  }

  /** While locked, listed cards keep their index and new ones are appended. */
  setOrderLocked(isLocked: boolean): void {
    this.isOrderLocked = isLocked;
  }

  /** Removes sensors that were last seen over 60 s ago, and sorts the rest without hysteresis. */
  removeStaleSensors(connectedDeviceId: string | null): void {
    const now = getCurrentTime();
    const removedSensors = { ...this.removedSensors.getValue() };
    for (const [deviceId, sensor] of this.sensorsById) {
      const isStale = Math.abs(now - sensor.lastSeenAt) > STALE_SENSOR_SECONDS;
      if (!isStale || deviceId === connectedDeviceId) continue;
      this.sensorsById.delete(deviceId);
      // After the phone's clock was set back, `lastSeenAt` would pass for recent.
      if (sensor.lastSeenAt < now) removedSensors[deviceId] = sensor;
    }
    this.removedSensors.setValue(removedSensors);
    this.sensors.setValue(sortBySignal([...this.sensorsById.values()]));
  }

  dispose(): void {
    clearTimeout(this.publishTimer);
  }

  private publishBatch(): void {
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    const listedIds = new Set(
      this.sensors.getValue().map((sensor) => sensor.deviceId),
    );
    const listed = [...listedIds].flatMap(
      (deviceId) => this.sensorsById.get(deviceId) ?? [],
    );
    const added = [...this.sensorsById.values()].filter(
      (sensor) => !listedIds.has(sensor.deviceId),
    );
    const ordered = this.isOrderLocked
      ? listed.concat(added)
      : updateSignalOrder(listed, added);
    const readings = ordered.filter((sensor) =>
      this.idsWithReading.has(sensor.deviceId),
    );
    this.idsWithReading.clear();
    this.sensors.setValue(ordered);
    this.readings.setValue(readings);
  }
}
