// Protocol: https://github.com/Sensirion/arduino-ble-gadget, src/Download.cpp
import type { Measurement } from "@/types/sensor/measurement.types";
import { AppError } from "@/utils/async/appError";
import {
  convertSht3xTicks,
  convertSht4xTicks,
  type TickConverter,
} from "./measurement";

const FRAME_LENGTH = 20;
const FRAME_NUMBER_LENGTH = 2;
const SAMPLES_PER_PAGE = 1020;

interface SampleFormat {
  byteLength: number;
  samplesPerFrame: number;
  convertTicks: TickConverter;
}

const SAMPLE_FORMATS: Partial<Record<number, SampleFormat>> = {
  0: { byteLength: 4, samplesPerFrame: 4, convertTicks: convertSht3xTicks },
  5: { byteLength: 4, samplesPerFrame: 4, convertTicks: convertSht4xTicks },
  7: { byteLength: 8, samplesPerFrame: 2, convertTicks: convertSht3xTicks },
  9: { byteLength: 6, samplesPerFrame: 3, convertTicks: convertSht3xTicks },
};

export interface TransferHeader {
  format: SampleFormat;
  intervalMs: number;
  newestAgeMs: number;
  sampleCount: number;
}

/** Frame 0 is the header. */
interface Frame {
  number: number;
  data: DataView;
}

export function parseFrame(data: DataView): Frame | undefined {
  return data.byteLength === FRAME_LENGTH
    ? { number: data.getUint16(0, true), data }
    : undefined;
}

export function decodeHeader({ data }: Frame): TransferHeader {
  const sampleType = data.getUint16(4, true);
  const format = SAMPLE_FORMATS[sampleType];
  const intervalMs = data.getUint32(6, true);
  if (!format || intervalMs < 1000)
    throw new AppError(
      "invalidResponse",
      `Unsupported header: sampleType=${sampleType}, intervalMs=${intervalMs}`,
    );
  return {
    format,
    intervalMs,
    newestAgeMs: data.getUint32(10, true),
    sampleCount: data.getUint16(14, true),
  };
}

/** Returns the age, at the time of the header, of the sample at `index`. Index 0 is the oldest. */
export function getAgeSeconds(
  { newestAgeMs, sampleCount, intervalMs }: TransferHeader,
  index: number,
): number {
  return Math.round(
    (newestAgeMs + (sampleCount - 1 - index) * intervalMs) / 1000,
  );
}

/** Leaves out the last frame's padding, which would read as −45 °C. */
export function decodeSamples(
  { number, data }: Frame,
  header: TransferHeader,
): Measurement[] {
  const { byteLength, samplesPerFrame, convertTicks } = header.format;
  const firstIndex = (number - 1) * samplesPerFrame;
  const length = Math.min(samplesPerFrame, header.sampleCount - firstIndex);
  return Array.from({ length }, (_sample, slot) => {
    const offset = FRAME_NUMBER_LENGTH + slot * byteLength;
    return convertTicks(
      data.getUint16(offset, true),
      data.getUint16(offset + 2, true),
    );
  });
}

/**
 * Returns how many samples to request from a DemoBoard. Firmware 1.0.0 sends a page twice when a
 * transfer starts on a page boundary, so none may. That gives up the two oldest samples.
 */
export function planDemoBoardRequest(
  availableCount: number,
  missingCount: number,
): number {
  const evenCount = 2 * Math.ceil(missingCount / 2);
  if (availableCount < SAMPLES_PER_PAGE)
    return Math.min(evenCount, availableCount);
  const count = Math.min(evenCount, 2 * Math.floor(availableCount / 2) - 2);
  const pageOffset = (availableCount - count) % SAMPLES_PER_PAGE;
  // A pair may be logged between this calculation and the transfer.
  return pageOffset === 0 || pageOffset === SAMPLES_PER_PAGE - 2
    ? count + 4
    : count;
}
