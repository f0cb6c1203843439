import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { useState } from "react";
import { App } from "@/app/App";
import { ContentLoaderContext } from "@/contexts/ContentLoaderContext";
import { BrowserContentLoader } from "./browser/BrowserContentLoader";
import { BrowserDateInput } from "./browser/BrowserDateInput";
import { browserHeaderOptions } from "./browser/browserHeaderOptions";
import { createBrowserServices } from "./browser/browserServices";
import { DevFrame } from "./panel/DevFrame";
import { createSampleSimulation } from "./sample/sampleSimulation";
import { Simulation } from "./simulator/Simulation";

declare global {
  interface Window {
    dewlineScenario?: unknown;
  }
}

let launchCount = 0;

function createLaunch(scenario: unknown) {
  const simulation =
    scenario === undefined
      ? createSampleSimulation()
      : new Simulation(scenario);
  return {
    id: launchCount++,
    simulation,
    services: createBrowserServices(simulation),
  };
}

function DevRoot() {
  const [{ id, simulation, services }, setLaunch] = useState(() =>
    createLaunch(window.dewlineScenario),
  );
  return (
    <DevFrame
      simulation={simulation}
      onLoadScenario={(scenario) => setLaunch(createLaunch(scenario))}
    >
      <ContentLoaderContext value={BrowserContentLoader}>
        <App
          key={id}
          services={services}
          DateInput={BrowserDateInput}
          headerOptions={browserHeaderOptions}
        />
      </ContentLoaderContext>
    </DevFrame>
  );
}

registerRootComponent(DevRoot);
