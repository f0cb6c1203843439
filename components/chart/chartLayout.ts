import type { Quantity } from "@/types/sensor/measurement.types";

export const PLOT_MARGINS = { left: 34, right: 6, top: 6, bottom: 6 };

export const PLOT_HEIGHTS: Record<Quantity, number> = {
  temperature: 160,
  humidity: 92,
};

export const TIME_AXIS_HEIGHT = 16;
