import { useState, useSyncExternalStore } from "react";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import type { Simulation } from "@/dev/simulator/Simulation";
import { SystemSettings } from "./SystemSettings";

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

export interface SimulatorPanelProps {
  simulation: Simulation;
  /** Throws when the scenario is invalid. */
  onLoadScenario(scenario: unknown): void;
}

export function SimulatorPanel({
  simulation,
  onLoadScenario,
}: SimulatorPanelProps) {
  useSyncExternalStore(simulation.addChangeListener, () => simulation.revision);
  const [loadError, setLoadError] = useState<string | null>(null);
  const { phone, sensors } = simulation;

  async function loadScenarioFile(file: File | undefined): Promise<void> {
    try {
      if (file) onLoadScenario(JSON.parse(await file.text()));
      setLoadError(null);
    } catch (error) {
      setLoadError(String(error));
    }
  }

  return (
    <>
      <SystemSettings
        key={simulation.settingsOpenCount}
        simulation={simulation}
      />
      <div className="panel">
        <h2>Simulator</h2>
        <p>
          Test password: <code>{TEST_PASSWORD}</code>
        </p>
        <h3>Phone ({phone.platform})</h3>
        <Toggle
          label="Bluetooth"
          isOn={phone.bluetooth === "on"}
          onChange={(isOn) =>
            simulation.updatePhone({ bluetooth: isOn ? "on" : "off" })
          }
        />
        <Toggle
          label="Permission"
          isOn={phone.permission === "granted"}
          onChange={(isOn) =>
            simulation.updatePhone({ permission: isOn ? "granted" : "denied" })
          }
        />
        <h3>Sensor power</h3>
        {sensors.map((sensor) => (
          <Toggle
            key={sensor.id}
            label={`Power: ${sensor.name} (${sensor.spec.family})`}
            isOn={sensor.isPowered}
            onChange={(isOn) => sensor.setPower(isOn)}
          />
        ))}
        <h3>Scenario</h3>
        <input
          type="file"
          accept=".json"
          aria-label="Load scenario"
          onChange={({ target }) => void loadScenarioFile(target.files?.[0])}
        />
        {loadError && <p role="alert">{loadError}</p>}
      </div>
    </>
  );
}
