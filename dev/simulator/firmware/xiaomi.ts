import type {
  CharacteristicHandler,
  Firmware,
} from "@/dev/simulator/peripheral.types";
import type { LogRow } from "@/dev/simulator/scenario";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import {
  buildInformationService,
  buildStandardUuid,
  encodeLittleEndian,
  encodeText,
  getDataView,
} from "@/dev/simulator/wire";
import { streamHistory, type HistoryFrame } from "./faultInjector";

const [SERVICE, CLOCK, RANGE, START_INDEX, RECORDS, UNIT, ERASE] = [
  0xb0, 0xb7, 0xb9, 0xba, 0xbc, 0xbe, 0xd1,
].map((id) => `ebe0cc${id.toString(16)}-7a0a-4b0c-8a1a-6ff2997da3a6`);

const isLywsd02 = ({ spec }: SimulatedSensor) => spec.model === "LYWSD02";

/** Only the LYWSD02 broadcasts its reading in the clear. */
function buildServiceData(sensor: SimulatedSensor): Uint8Array {
  const address = sensor.address.slice().reverse();
  if (!isLywsd02(sensor))
    return Uint8Array.of(0x30, 0x58, 0x5b, 0x05, 1, ...address, 0x08);
  return Uint8Array.of(
    ...[0x70, 0x20, 0x5b, 0x04, 1, ...address, 0x09],
    ...[0x0d, 0x10, 4],
    ...encodeLittleEndian((sensor.spec.temperatureC ?? 0) * 10, 2),
    ...encodeLittleEndian((sensor.spec.humidity ?? 0) * 10, 2),
  );
}

function encodeRecord(index: number, row: LogRow, stepsPerDegree: number) {
  const [time, lowC, lowHumidity, highC = lowC, highHumidity = lowHumidity] =
    row;
  const encodeBound = (celsius: number | null, humidity: number | null) => [
    ...encodeLittleEndian(
      celsius === null ? 0x7fff : celsius * stepsPerDegree,
      2,
    ),
    ...encodeLittleEndian(humidity ?? 0xff, 1),
  ];
  return Uint8Array.of(
    ...encodeLittleEndian(index, 4),
    ...encodeLittleEndian(time, 4),
    ...encodeBound(highC, highHumidity),
    ...encodeBound(lowC, lowHumidity),
  );
}

function* generateFrames(
  sensor: SimulatedSensor,
  startIndex: number,
): Generator<HistoryFrame> {
  const rows = [...sensor.readLog()];
  const oldestIndex = sensor.lifetimeRecordCount - rows.length;
  const stepsPerDegree = isLywsd02(sensor) ? 100 : 10;
  for (const [offset, row] of rows.entries()) {
    const index = oldestIndex + offset;
    if (index >= startIndex)
      yield { value: encodeRecord(index, row, stepsPerDegree), recordCount: 1 };
  }
}

export function createXiaomiFirmware(sensor: SimulatedSensor): Firmware {
  const forbidWrite = (description: string): CharacteristicHandler => ({
    handleWrite: (value) => sensor.failOnCommand(value, description),
  });

  function readClock(): Uint8Array {
    const zoneBytes = isLywsd02(sensor) ? [1] : [];
    return Uint8Array.of(
      ...encodeLittleEndian(sensor.readClock(), 4),
      ...zoneBytes,
    );
  }

  function readRange(): Uint8Array {
    const storedCount = sensor.readLog().length;
    return Uint8Array.of(
      ...encodeLittleEndian(Math.max(0, sensor.lifetimeRecordCount - 1), 4),
      ...encodeLittleEndian(
        sensor.spec.faults.announcedCount ?? storedCount,
        4,
      ),
    );
  }

  return {
    buildAdvert: () => ({
      localName: sensor.name,
      serviceData: { [buildStandardUuid(0xfe95)]: buildServiceData(sensor) },
    }),

    acceptConnection(link) {
      let startIndex = 0;
      return {
        services: {
          [SERVICE]: {
            [CLOCK]: { handleRead: readClock, ...forbidWrite("set the clock") },
            [RANGE]: { handleRead: readRange },
            [START_INDEX]: {
              handleWrite(value) {
                startIndex = getDataView(value).getUint32(0, true);
              },
            },
            [RECORDS]: {
              handleSubscribe: () =>
                link.startStream(
                  streamHistory(
                    sensor,
                    RECORDS,
                    generateFrames(sensor, startIndex),
                  ),
                ),
              handleUnsubscribe: () => link.stopStream(),
            },
            [UNIT]: forbidWrite("set the unit"),
            [ERASE]: forbidWrite("erase the log"),
          },
          ...buildInformationService({
            0x2a26: encodeText(sensor.spec.firmware ?? "1.0.0_0130"),
          }),
        },
      };
    },
  };
}
