// Protocol: https://github.com/Heckie75/govee-h5075-thermo-hygrometer, API.md
import type { Measurement } from "@/types/sensor/measurement.types";
import {
  buildBytes,
  decodeUtf8,
  hasBytes,
  sliceBytes,
} from "@/utils/binary/bytes";
import { decodePackedMeasurement } from "./measurement";

export const CODES = {
  firmware: 0xaa0e,
  prelude: 0x3302,
  history: 0x3301,
  keepAlive: 0xaa01,
  end: 0xee01,
};

const MESSAGE_LENGTH = 20;
const SLOT_LENGTH = 3;
const EMPTY_SLOT = [0xff, 0xff, 0xff];

interface DataFrame {
  /** The age of the first slot, in minutes. Each further one is a minute younger. */
  oldestAge: number;
  /** Null is an empty slot before a filled one. */
  samples: (Measurement | null)[];
}

function computeXor(view: DataView): number {
  return sliceBytes(view).reduce((checksum, byte) => checksum ^ byte, 0);
}

/** `parameters` are 16-bit values. */
export function encodeMessage(
  code: number,
  ...parameters: number[]
): Uint8Array {
  return buildBytes(MESSAGE_LENGTH, (view) => {
    [code, ...parameters].forEach((value, index) =>
      view.setUint16(2 * index, value),
    );
    view.setUint8(MESSAGE_LENGTH - 1, computeXor(view));
  });
}

/** Tests the length, the checksum and the code. */
export function isMessage(value: DataView, code: number): boolean {
  return (
    value.byteLength === MESSAGE_LENGTH &&
    value.getUint16(0) === code &&
    computeXor(value) === 0
  );
}

export function parseFirmwareVersion(value: DataView): string | undefined {
  if (!isMessage(value, CODES.firmware)) return undefined;
  return decodeUtf8(sliceBytes(value, 2, MESSAGE_LENGTH - 1)).split("\0")[0];
}

/** Returns the number of data frames that the sensor has sent. */
export function parseEndMessage(value: DataView): number | undefined {
  return isMessage(value, CODES.end) ? value.getUint16(2) : undefined;
}

/** A frame can hold fewer than six samples anywhere in a transfer. */
export function parseDataFrame(value: DataView): DataFrame | undefined {
  if (value.byteLength !== MESSAGE_LENGTH) return undefined;
  const samples: DataFrame["samples"] = [];
  for (let offset = 2; offset < MESSAGE_LENGTH; offset += SLOT_LENGTH) {
    const isEmpty = hasBytes(value, EMPTY_SLOT, offset);
    samples.push(isEmpty ? null : decodePackedMeasurement(value, offset));
  }
  while (samples.at(-1) === null) samples.pop();
  return { oldestAge: value.getUint16(0), samples };
}
