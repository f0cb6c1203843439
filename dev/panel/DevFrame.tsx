import "./devFrame.css";
import { useState, type ReactNode } from "react";
import { SimulatorPanel, type SimulatorPanelProps } from "./SimulatorPanel";

interface DevFrameProps extends SimulatorPanelProps {
  children: ReactNode;
}

/** A phone-sized frame with the simulator panel beside it, or behind a button in a narrow window. */
export function DevFrame({ children, ...panelProps }: DevFrameProps) {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <div className="dev-frame" data-panel-open={isPanelOpen}>
      <main>{children}</main>
      <aside aria-label="Simulator">
        <button
          className="panel-toggle"
          aria-expanded={isPanelOpen}
          onClick={() => setIsPanelOpen(!isPanelOpen)}
        >
          Simulator
        </button>
        <SimulatorPanel {...panelProps} />
      </aside>
    </div>
  );
}
