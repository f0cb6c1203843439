import type { SensorInput } from "@/dev/simulator/scenario";
import { Simulation } from "@/dev/simulator/Simulation";
import { SAMPLE_ADVERTS } from "./sampleSensors";
import { createSampleLoggers } from "./sampleSite";

const SETTINGS_KEY = "sampleSite.settings";

/** Simulates the sample site. Names, passwords and alarms survive a page reload, as the app's data does. */
export function createSampleSimulation(): Simulation {
  const loggers = createSampleLoggers();
  const settingsById: Record<string, Partial<SensorInput>> = JSON.parse(
    localStorage.getItem(SETTINGS_KEY) ?? "{}",
  );
  const simulation = new Simulation({
    adverts: SAMPLE_ADVERTS,
    sensors: loggers.map((sensor) => ({
      ...sensor,
      ...settingsById[sensor.id],
    })),
  });
  simulation.sensors.forEach((sensor, index) => {
    sensor.climate = loggers[index].climate;
  });
  const initialNames = simulation.sensors.map(({ name }) => name);
  window.addEventListener("pagehide", () => {
    simulation.sensors.forEach(({ id, name, spec }, index) => {
      settingsById[id] = {
        // Without `spec.name`, the firmware advertises its brand's own name.
        name: name === initialNames[index] ? spec.name : name,
        password: spec.password,
        alarms: spec.alarms,
      };
    });
    localStorage.setItem(SETTINGS_KEY, JSON.stringify(settingsById));
  });
  return simulation;
}
