import { useState } from "react";
import type { Simulation } from "@/dev/simulator/Simulation";

const SETTINGS = [
  { label: "Allow Bluetooth", name: "permission", value: "granted" },
  { label: "Turn Bluetooth on", name: "bluetooth", value: "on" },
  { label: "Turn Location on", name: "location", value: "on" },
] as const;

interface SystemSettingsProps {
  simulation: Simulation;
}

/** Stands in for the phone's settings, with the first switch that blocks a scan. */
export function SystemSettings({ simulation }: SystemSettingsProps) {
  const [isOpen, setIsOpen] = useState(simulation.settingsOpenCount > 0);
  const setting = SETTINGS.find(
    ({ name, value }) => simulation.phone[name] !== value,
  );
  if (!isOpen || !setting) return null;
  return (
    <div className="system-settings" role="dialog" aria-label="System settings">
      <h2>System settings</h2>
      <button
        onClick={() => {
          setIsOpen(false);
          simulation.updatePhone({ [setting.name]: setting.value });
        }}
      >
        {setting.label}
      </button>
    </div>
  );
}
