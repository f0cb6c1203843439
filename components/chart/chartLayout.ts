import type { Quantity } from "@/types/sensor/measurement.types";

export const PLOT_MARGINS = { left: 34, right: 6, top: 8, bottom: 14 };

export const PLOT_HEIGHTS: Record<Quantity, number> = {
  temperature: 160,
  humidity: 92,
};

export const TIME_AXIS_HEIGHT = 18;
