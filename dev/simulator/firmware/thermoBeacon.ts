import type { Firmware } from "@/dev/simulator/peripheral.types";
import type { LogRow } from "@/dev/simulator/scenario";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import {
  buildStandardUuid,
  encodeLittleEndian,
  getDataView,
} from "@/dev/simulator/wire";
import {
  FaultInjector,
  streamHistory,
  type HistoryFrame,
} from "./faultInjector";

const [ADVERTISED_SERVICE, SERVICE, REQUEST, RESPONSE] = [
  0xfff0, 0xffe0, 0xfff5, 0xfff3,
].map(buildStandardUuid);
const RESPONSE_LENGTH = 20;
const SAMPLES_PER_PAGE = 3;
/** What lies beyond the last index is not known. A believable value exposes a reader that keeps it. */
const UNWRITTEN_ROW: LogRow = [0, 33, 33];

function encodeSixteenths(value: number | null): number[] {
  return encodeLittleEndian(value === null ? 0x7fff : value * 16, 2);
}

function padResponse(...bytes: number[]): Uint8Array {
  const response = new Uint8Array(RESPONSE_LENGTH);
  response.set(bytes);
  return response;
}

function readRow(sensor: SimulatedSensor, index: number): LogRow {
  const log = sensor.readLog();
  if (index >= log.length) return UNWRITTEN_ROW;
  const oldestIndex =
    sensor.spec.fullLog === "wraps"
      ? sensor.lifetimeRecordCount % log.length
      : 0;
  return log[(index - oldestIndex + log.length) % log.length];
}

function buildPage(sensor: SimulatedSensor, firstIndex: number): HistoryFrame {
  const rows = Array.from({ length: SAMPLES_PER_PAGE }, (_row, offset) =>
    readRow(sensor, firstIndex + offset),
  );
  const value = padResponse(
    0x07,
    ...encodeLittleEndian(firstIndex, 4),
    rows.length,
    ...rows.flatMap(([, celsius]) => encodeSixteenths(celsius)),
    ...rows.flatMap(([, , humidity]) => encodeSixteenths(humidity)),
  );
  return { value, recordCount: rows.length };
}

export function createThermoBeaconFirmware(sensor: SimulatedSensor): Firmware {
  return {
    buildAdvert: () => ({
      localName: sensor.name,
      serviceUuids: [ADVERTISED_SERVICE],
      manufacturerSections: [
        Uint8Array.of(
          ...[0x10, 0, 0, 0, ...sensor.address.slice().reverse()],
          ...encodeLittleEndian(sensor.getBatteryMillivolts(), 2),
          ...encodeSixteenths(sensor.spec.temperatureC),
          ...encodeSixteenths(sensor.spec.humidity),
          ...encodeLittleEndian(sensor.getUptimeS(), 4),
        ),
      ],
    }),

    acceptConnection(link) {
      const injector = new FaultInjector(sensor);

      function sendCount(): void {
        const count = encodeLittleEndian(sensor.readLog().length, 2);
        link.sendNotification(RESPONSE, padResponse(0x01, ...count));
      }

      function sendPage(firstIndex: number): void {
        if (sensor.spec.replay)
          return link.startStream(streamHistory(sensor, RESPONSE, []));
        // Only a log shorter than a page needs a read beyond its end.
        if (
          firstIndex > Math.max(0, sensor.readLog().length - SAMPLES_PER_PAGE)
        )
          return;
        for (const value of injector.processFrame(
          buildPage(sensor, firstIndex),
        ))
          link.sendNotification(RESPONSE, value);
      }

      function handleWrite(request: Uint8Array): void {
        if (request[0] === 0x01) sendCount();
        else if (request[0] === 0x07 && request[5] === SAMPLES_PER_PAGE)
          sendPage(getDataView(request).getUint32(1, true));
        else sensor.failOnCommand(request, "not a history request");
      }

      return {
        services: { [SERVICE]: { [REQUEST]: { handleWrite }, [RESPONSE]: {} } },
      };
    },
  };
}
