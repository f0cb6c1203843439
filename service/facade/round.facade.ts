import type { AppCore } from "@/service/appCore";
import type { Credentials } from "@/types/sensor/password.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { exposeReadOnly } from "@/utils/async/observable";

export function createRoundFacade({ round, applyLimits }: AppCore) {
  return {
    state: exposeReadOnly(round.state),
    startRound: () => round.startRound(),
    continueRound: () => round.continueRound(),
    stopRound: () => round.stopRound(),
    addSensors: (sensors: NearbySensor[], credentials: Credentials) =>
      round.addSensors(sensors, credentials),
    removeSensor: (sensorId: number) => round.removeSensor(sensorId),
    retryWithPassword: (sensorIds: number[], credentials: Credentials) =>
      round.retryWithPassword(sensorIds, credentials),
    applyLimits,
  };
}
