// Protocol: https://github.com/pasky/tp357
import { ignoreTimeout } from "@/service/families/shared/ignoreTimeout";
import type { RequestChannel } from "@/types/bluetooth/gatt.types";
import type { LogRequest } from "@/types/sensor/history.types";
import { sliceView } from "@/utils/binary/bytes";
import { decodeSamples, type Sample } from "./samples";

const DAY_REQUEST = Uint8Array.of(0xa7, 0x01, 0x00, 0x7a);
const PACKET_LENGTH = 20;
const PACKET_COUNT = 288;
const SAMPLES_PER_PACKET = 5;

export function parseDayPacket(
  value: DataView,
): { number: number; samples: Sample[] } | undefined {
  if (
    value.byteLength !== PACKET_LENGTH ||
    value.getUint8(0) !== DAY_REQUEST[0]
  )
    return undefined;
  const number = value.getUint16(1, true);
  if (number < 1 || number > PACKET_COUNT) return undefined;
  return { number, samples: decodeSamples(sliceView(value, 4, -1)) };
}

/**
 * Resolves to the last 24 hours, oldest first, or to null when a packet was lost.
 * The sensor cannot send a part, and two responses may be a minute out of phase.
 */
export async function readDay(
  channel: RequestChannel,
  request: LogRequest,
): Promise<Sample[] | null> {
  const samplesByPacket: (Sample[] | undefined)[] = [];
  let packetCount = 0;
  channel.discardBuffered();
  await channel.writeValue(DAY_REQUEST);
  // There is no end marker but the last packet's number.
  while (samplesByPacket.length < PACKET_COUNT) {
    const nextPacket = channel.readNext(parseDayPacket, {
      signal: request.signal,
    });
    const isLastPacket = samplesByPacket.length === PACKET_COUNT - 1;
    const packet = await (isLastPacket
      ? nextPacket.catch(ignoreTimeout)
      : nextPacket);
    if (!packet) return null;
    if (!samplesByPacket[packet.number - 1]) packetCount++;
    samplesByPacket[packet.number - 1] = packet.samples;
    request.reportProgress({
      receivedCount: packetCount * SAMPLES_PER_PACKET,
      expectedCount: PACKET_COUNT * SAMPLES_PER_PACKET,
    });
  }
  return packetCount === PACKET_COUNT
    ? samplesByPacket.flatMap((samples) => samples ?? [])
    : null;
}
