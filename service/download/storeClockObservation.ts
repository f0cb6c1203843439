import {
  readSensorColumn,
  writeSensorColumn,
} from "@/service/database/sensor.queries";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { ClockObservation } from "@/types/history/download.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { addClockObservation } from "./clockShifts";

/** Stores a clock reading that was just taken. Resolves to all of the sensor's observations. */
export function storeClockObservation(
  registry: SensorRegistry,
  sensorId: number,
  sensorTime: UnixSeconds,
): Promise<ClockObservation[]> {
  const phoneTime = getCurrentTime();
  return registry.updateSensor(sensorId, async (sql) => {
    const stored = await readSensorColumn(sql, sensorId, "clock_observations");
    const observations = addClockObservation(
      stored ?? [],
      sensorTime,
      phoneTime,
    );
    await writeSensorColumn(sql, sensorId, "clock_observations", observations);
    return observations;
  });
}
