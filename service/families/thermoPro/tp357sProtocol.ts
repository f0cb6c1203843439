// Protocol: https://github.com/giovannipizzi/pytp357s, PROTOCOL.md
import { getISODay } from "date-fns/getISODay";
import {
  createView,
  hasBytes,
  readUnsignedLittleEndian,
  sliceView,
} from "@/utils/binary/bytes";
import { decodeSamples, SAMPLE_LENGTH, type Sample } from "./samples";

/** The sensor ignores a request for more. */
export const MAX_SAMPLE_COUNT = 28_800;
const FRAME_START = [0xcc, 0xcc];
const FRAME_END = [0x66, 0x66];
const HANDSHAKE_CODE = 0xa5;
const HISTORY_CODE = 0x01;
/** The start, the code and the payload's length. */
const HEADER_LENGTH = 6;
/** The checksum and the end. */
const TRAILER_LENGTH = 3;

function computeChecksum(bytes: Uint8Array): number {
  return bytes.reduce((sum, byte) => (sum + byte) & 0xff, 0);
}

function encodeFrame(code: number, payload: number[]): Uint8Array {
  const body = Uint8Array.of(code, payload.length, 0, 0, ...payload);
  return Uint8Array.of(
    ...FRAME_START,
    ...body,
    computeChecksum(body),
    ...FRAME_END,
  );
}

/** The maker's app sends these before each request. Their meaning is unknown. */
export const PREAMBLE_FRAMES = [
  encodeFrame(0x02, [0x01]),
  encodeFrame(0x04, []),
];

function encodeLocalDate(date: Date): number[] {
  return [
    ...[date.getFullYear() - 2000, date.getMonth() + 1, date.getDate()],
    ...[date.getHours(), date.getMinutes(), date.getSeconds()],
  ];
}

/** Some units give no history without it. It carries the time, but samples have no stamps that it could change. */
export function encodeHandshake(date: Date): Uint8Array {
  const body = Uint8Array.of(
    HANDSHAKE_CODE,
    ...encodeLocalDate(date),
    getISODay(date),
  );
  return Uint8Array.of(...body, computeChecksum(body));
}

export function parseHandshakeAnswer(value: DataView): true | undefined {
  return hasBytes(value, [HANDSHAKE_CODE]) || undefined;
}

export function encodeHistoryRequest(
  date: Date,
  sampleCount: number,
): Uint8Array {
  return encodeFrame(HISTORY_CODE, [
    0,
    ...encodeLocalDate(date),
    ...[sampleCount & 0xff, sampleCount >> 8],
  ]);
}

/** Returns the length of the whole response that starts with `data`, or null when it starts none. */
export function readResponseLength(data: DataView): number | null {
  if (
    data.byteLength < HEADER_LENGTH ||
    !hasBytes(data, [...FRAME_START, HISTORY_CODE])
  )
    return null;
  return (
    HEADER_LENGTH +
    readUnsignedLittleEndian(sliceView(data, 3, HEADER_LENGTH)) +
    TRAILER_LENGTH
  );
}

/** The same two bytes can also occur among the samples. */
export function endsLikeResponse(data: DataView): boolean {
  return hasBytes(data, FRAME_END, data.byteLength - FRAME_END.length);
}

export function countSamples(responseLength: number): number {
  return Math.max(
    0,
    Math.floor(
      (responseLength - HEADER_LENGTH - TRAILER_LENGTH) / SAMPLE_LENGTH,
    ),
  );
}

/** Returns the samples, newest first, or null unless both the length and the checksum hold. */
export function parseHistoryResponse(bytes: Uint8Array): Sample[] | null {
  const response = createView(bytes);
  const isIntact =
    readResponseLength(response) === bytes.length &&
    endsLikeResponse(response) &&
    computeChecksum(bytes.subarray(FRAME_START.length, -TRAILER_LENGTH)) ===
      bytes.at(-TRAILER_LENGTH);
  return isIntact
    ? decodeSamples(sliceView(response, HEADER_LENGTH + 1, -TRAILER_LENGTH))
    : null;
}
