// Sources: alsuren/mijia-homie and h4/lywsd02. Integers are little-endian.
import type {
  Measurement,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import { AppError } from "@/utils/async/appError";
import { buildBytes } from "@/utils/binary/bytes";

const RANGE_LENGTH = 8;
const RECORD_LENGTH = 14;

function assertMinLength(
  value: DataView,
  minLength: number,
  name: string,
): void {
  if (value.byteLength >= minLength) return;
  throw new AppError(
    "invalidResponse",
    `The ${name} has byteLength=${value.byteLength}, expected ${minLength}`,
  );
}

/** The LYWSD02 appends its display's zone, which the stamps do not include. */
export function parseClock(value: DataView): UnixSeconds {
  assertMinLength(value, 4, "clock");
  return value.getUint32(0, true);
}

export function parseIndexRange(value: DataView) {
  assertMinLength(value, RANGE_LENGTH, "index range");
  const newestIndex = value.getUint32(0, true);
  const storedCount = value.getUint32(4, true);
  // What the newest index holds before the first record is unconfirmed.
  const endPosition = storedCount === 0 ? 0 : newestIndex + 1;
  if (storedCount > endPosition) {
    throw new AppError(
      "invalidResponse",
      `storedCount=${storedCount} is inconsistent with newestIndex=${newestIndex}`,
    );
  }
  return { firstPosition: endPosition - storedCount, endPosition };
}

export function encodeStartIndex(index: number): Uint8Array {
  return buildBytes(4, (view) => view.setUint32(0, index, true));
}

/** A record holds the lowest and highest values of the hour that ends at its stamp. */
export function parseRecord(value: DataView, hundredthsPerStep: number) {
  if (value.byteLength !== RECORD_LENGTH) return undefined;
  const readMeasurement = (offset: number): Measurement => ({
    temperature: value.getInt16(offset, true) * hundredthsPerStep,
    humidity: value.getUint8(offset + 2) * 100,
  });
  return {
    position: value.getUint32(0, true),
    sensorTime: value.getUint32(4, true),
    ...readMeasurement(11),
    high: readMeasurement(8),
    batteryPercent: null,
  };
}
