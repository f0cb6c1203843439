import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import {
  readSensorColumn,
  writeSensorColumn,
} from "@/service/database/sensor.queries";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { ClockObservation } from "@/types/history/download.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getCurrentTime } from "@/utils/time/timeSpan";

const MAX_OBSERVATION_COUNT = 16;

/** Appends a clock reading. The previous shift is reused while it stays within the tolerance. */
function addClockObservation(
  observations: ClockObservation[],
  sensorTime: UnixSeconds,
  phoneTime: UnixSeconds,
): ClockObservation[] {
  const offsetSeconds = phoneTime - sensorTime;
  const reusableShifts = [0, observations.at(-1)?.clockShift ?? 0];
  const clockShift =
    reusableShifts.find(
      (shift) => Math.abs(offsetSeconds - shift) <= CLOCK_TOLERANCE_SECONDS,
    ) ?? offsetSeconds;
  // Only the first and last reading under one clock setting carry information.
  const isRedundant =
    observations.length >= 2 &&
    observations
      .slice(-2)
      .every((earlier) => earlier.clockShift === clockShift);
  const retained = isRedundant ? observations.slice(0, -1) : observations;
  return [...retained, { sensorTime, offsetSeconds, clockShift }].slice(
    -MAX_OBSERVATION_COUNT,
  );
}

/** Stores a clock reading that was just taken. Resolves to all of the sensor's observations. */
export function storeClockObservation(
  registry: SensorRegistry,
  sensorId: number,
  sensorTime: UnixSeconds,
): Promise<ClockObservation[]> {
  const phoneTime = getCurrentTime();
  return registry.updateSensors(async (sql) => {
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
