// Protocol: https://github.com/Trundle/meter-reader
import type {
  Measurement,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import { AppError } from "@/utils/async/appError";
import { buildBytes, sliceBytes } from "@/utils/binary/bytes";
import { decodeMeasurement } from "./measurement";

export const PAGE_SIZE = 6;
export const LIST_REQUEST = Uint8Array.of(0x57, 0x0f, 0x3a);

const STATUSES = { done: 0x01, error: 0x02, encrypted: 0x07 };
const LIST_LENGTH = 7;
const GROUP_LENGTH = 5;
/** The length of a description without its sample count. */
const DESCRIPTION_BASE_LENGTH = 11;

/** An evenly spaced run of the log. Its times are in the sensor's clock. */
export interface Section {
  number: number;
  firstTime: UnixSeconds;
  lastTime: UnixSeconds;
  sampleCount: number;
  intervalSeconds: number;
  /** The size of an index in bytes: 2 or 4, by model. */
  indexWidth: number;
}

export function encodeDescribeRequest(sectionNumber: number): Uint8Array {
  return Uint8Array.of(0x57, 0x0f, 0x3b, sectionNumber);
}

export function encodePageRequest(
  { number, indexWidth }: Section,
  firstIndex: number,
): Uint8Array {
  const indexBytes = buildBytes(4, (view) =>
    view.setUint32(0, firstIndex),
  ).subarray(-indexWidth);
  return Uint8Array.of(0x57, 0x0f, 0x3c, number, ...indexBytes, PAGE_SIZE);
}

/** Tests for the answer to a request for a section or page that does not exist. Throws on any other failure status. */
export function isRefusal(answer: DataView): boolean {
  const status = answer.getUint8(0);
  if (status === STATUSES.done || status === STATUSES.error)
    return status === STATUSES.error;
  throw new AppError(
    status === STATUSES.encrypted ? "logEncrypted" : "requestRefused",
    `The meter answered with status=${status}`,
  );
}

/** Returns all five section numbers, newest first, whether in use or not. */
export function parseSectionList(answer: DataView): number[] | undefined {
  return answer.byteLength === LIST_LENGTH
    ? [...sliceBytes(answer, 2)]
    : undefined;
}

export function parseDescription(
  answer: DataView,
  number: number,
): Section | undefined {
  const indexWidth = answer.byteLength - DESCRIPTION_BASE_LENGTH;
  if (indexWidth !== 2 && indexWidth !== 4) return undefined;
  return {
    number,
    firstTime: answer.getUint32(1),
    lastTime: answer.getUint32(5),
    sampleCount: indexWidth === 2 ? answer.getUint16(9) : answer.getUint32(9),
    intervalSeconds: answer.getUint16(9 + indexWidth),
    indexWidth,
  };
}

export function getSampleTime(
  { firstTime, intervalSeconds }: Section,
  index: number,
): UnixSeconds {
  return firstTime + index * intervalSeconds;
}

/** Every published description satisfies this. */
export function isConsistent(section: Section): boolean {
  return getSampleTime(section, section.sampleCount - 1) === section.lastTime;
}

/** The last group of a section may end with padding. */
export function parsePage(answer: DataView): Measurement[] | undefined {
  if (answer.byteLength === 1 || (answer.byteLength - 1) % GROUP_LENGTH !== 0)
    return undefined;
  const samples: Measurement[] = [];
  for (let offset = 1; offset < answer.byteLength; offset += GROUP_LENGTH) {
    const group = sliceBytes(answer, offset, offset + GROUP_LENGTH);
    samples.push(
      decodeMeasurement(group[0], group[2] >> 4, group[1]),
      decodeMeasurement(group[3], group[2] & 0x0f, group[4]),
    );
  }
  return samples;
}
