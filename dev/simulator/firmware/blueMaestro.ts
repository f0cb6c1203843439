import type { Firmware } from "@/dev/simulator/peripheral.types";
import type { LogRow } from "@/dev/simulator/scenario";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import { decodeText, encodeBigEndian } from "@/dev/simulator/wire";
import { streamHistory, type HistoryFrame } from "./faultInjector";

const [SERVICE, REQUEST, RESPONSE] = [1, 2, 3].map(
  (index) => `6e40000${index}-b5a3-f393-e0a9-e50e24dcca9e`,
);
const TEMPERATURE_ONLY_VERSION = 13;
const FACTORY_INTERVAL_S = 3600;
const VALUES_PER_FRAME = 10;
const SERIES_END = [0x2c, 0x2c];
const TRANSFER_END = [0x2e];
const DISCONNECT_DELAY_MS = 100;

const getVersion = ({ spec }: SimulatedSensor) => Number(spec.firmware ?? 23);

function encodeTenths(value: number | null): number[] {
  return encodeBigEndian(value === null ? 0x7fff : value * 10, 2);
}

function listSeries(rows: LogRow[], version: number): (number | null)[][] {
  const temperatures = rows.map(([, celsius]) => celsius);
  if (version === TEMPERATURE_ONLY_VERSION) return [temperatures];
  const dewPoints = rows.map(
    ([, celsius, humidity]) => (celsius ?? 0) - (100 - (humidity ?? 0)) / 5,
  );
  return [temperatures, rows.map(([, , humidity]) => humidity), dewPoints];
}

function* generateFrames(sensor: SimulatedSensor): Generator<HistoryFrame> {
  const allSeries = listSeries(sensor.readLog(), getVersion(sensor));
  const recordCount = allSeries[0].length;
  const header = [
    recordCount,
    recordCount,
    sensor.lifetimeRecordCount,
    2,
  ].flatMap((field) => encodeBigEndian(field, 2));
  yield {
    value: Uint8Array.of(...header, 1, 0, 0, 0, 0, 0, 0x3a),
    recordCount: 0,
  };

  for (const series of allSeries) {
    const terminator = series === allSeries.at(-1) ? TRANSFER_END : SERIES_END;
    for (let start = 0; start <= recordCount; start += VALUES_PER_FRAME) {
      const values = series.slice(start, start + VALUES_PER_FRAME);
      const value = new Uint8Array(2 * VALUES_PER_FRAME);
      value.set(values.flatMap(encodeTenths));
      if (values.length < VALUES_PER_FRAME)
        value.set(terminator, 2 * values.length);
      yield { value, recordCount: values.length / allSeries.length };
    }
  }
}

export function createBlueMaestroFirmware(sensor: SimulatedSensor): Firmware {
  const { spec } = sensor;
  return {
    buildAdvert: () => ({
      localName: sensor.name,
      manufacturerSections: [
        Uint8Array.of(
          ...[0x33, 0x01, getVersion(sensor), spec.batteryPct],
          ...encodeBigEndian(sensor.getLogIntervalS() ?? FACTORY_INTERVAL_S, 2),
          ...encodeBigEndian(sensor.readLog().length, 2),
          ...[spec.temperatureC, spec.humidity, 0, 0].flatMap(encodeTenths),
        ),
      ],
    }),

    acceptConnection(link) {
      let disconnectTimer: ReturnType<typeof setTimeout> | undefined;

      function* generateAnswer(): Generator<HistoryFrame> {
        yield* generateFrames(sensor);
        disconnectTimer = setTimeout(
          () => link.closeConnection(),
          DISCONNECT_DELAY_MS,
        );
      }

      function handleWrite(command: Uint8Array): void {
        if (decodeText(command) === "*logall")
          link.startStream(streamHistory(sensor, RESPONSE, generateAnswer()));
        else sensor.failOnCommand(command, "not a history request");
      }

      return {
        services: { [SERVICE]: { [REQUEST]: { handleWrite }, [RESPONSE]: {} } },
        handleDisconnect: () => clearTimeout(disconnectTimer),
      };
    },
  };
}
