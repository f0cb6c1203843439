import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import type {
  Firmware,
  PeripheralLink,
} from "@/dev/simulator/peripheral.types";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import {
  buildInformationService,
  buildStandardUuid,
  encodeBigEndian,
  encodeText,
  getDataView,
} from "@/dev/simulator/wire";
import { FaultInjector, streamHistory } from "./faultInjector";
import {
  createKbeaconConfig,
  encodeFixedPointReading,
  executeBinaryCommand,
  type CommandResult,
} from "./kbeaconCommands";

const [SERVICE, REQUEST, RESPONSE] = [0xfea0, 0xfea1, 0xfea2].map(
  buildStandardUuid,
);
const MAX_MTU = 251;
const JSON_CHANNEL = 2;
const DEVICE_NONCE = [0xde, 0xad, 0xbe, 0xef];

function createAuthHandler(
  sensor: SimulatedSensor,
  link: PeripheralLink,
  setAuthenticated: (isAuthenticated: boolean) => void,
) {
  const sendResponse = (...bytes: number[]) =>
    link.sendNotification(RESPONSE, Uint8Array.of(0x13, ...bytes));

  return (packet: Uint8Array): void => {
    const isShortForm = link.mtu < 25;
    function computeProof(nonce: Iterable<number>): Uint8Array {
      const digest = md5(
        Uint8Array.of(
          ...sensor.address.slice().reverse(),
          0xa9,
          0xb1,
          ...nonce,
          ...encodeText(sensor.spec.password),
        ),
      );
      return isShortForm
        ? digest.subarray(8).map((byte, index) => byte ^ digest[index])
        : digest;
    }

    if (packet[1] === 0x01) {
      if (sensor.consumeFault("ignoredAuthCount")) return;
      if (packet.length >= 10) sensor.failOnCommand(packet, "set the clock");
      sendResponse(
        isShortForm ? 0x0b : 0x01,
        ...DEVICE_NONCE,
        ...computeProof(packet.subarray(2, 6)),
      );
      return;
    }
    const isAccepted =
      packet[1] === (isShortForm ? 0x0c : 0x02) &&
      bytesToHex(packet.subarray(2)) === bytesToHex(computeProof(DEVICE_NONCE));
    setAuthenticated(isAccepted);
    sendResponse(
      ...(isAccepted ? [0x02, Math.min(link.mtu, MAX_MTU)] : [0xf1]),
    );
  };
}

function buildStatus(
  channel: number,
  offset: number,
  statusCode: number,
  data: Iterable<number> = [],
): Uint8Array {
  return Uint8Array.of(
    (channel << 4) | 3,
    ...encodeBigEndian(offset, 2),
    0x03,
    0xe8,
    ...encodeBigEndian(statusCode, 2),
    ...data,
  );
}

/** Fragments responses, rotating through the three shapes that KKM's library accepts. */
function createResponder(sensor: SimulatedSensor, link: PeripheralLink) {
  const injector = new FaultInjector(sensor);
  const getMtu = () => Math.min(link.mtu, MAX_MTU);
  let response: CommandResult & { data: Uint8Array; dataChannel: number } = {
    statusCode: 0,
    data: new Uint8Array(0),
    dataChannel: 0,
  };
  let sentLength = 0;
  let responseCount = 0;

  function sendPacket(value: Uint8Array): void {
    const { recordCount, data } = response;
    const values =
      recordCount === undefined
        ? [value]
        : injector.processFrame({
            value,
            recordCount: sentLength >= data.length ? recordCount : 0,
          });
    for (const packet of values) link.sendNotification(RESPONSE, packet);
  }

  function sendNextFragment(): void {
    const offset = sentLength;
    const fragment = response.data.subarray(offset, offset + getMtu() - 6);
    sentLength += fragment.length;
    const isLast = sentLength >= response.data.length;
    const position = offset === 0 ? Number(isLast) * 3 : 1 + Number(isLast);
    sendPacket(
      Uint8Array.of(
        (response.dataChannel << 4) | position,
        ...encodeBigEndian(offset, 2),
        ...fragment,
      ),
    );
  }

  return {
    sendResponse(
      channel: number,
      { data = new Uint8Array(0), ...result }: CommandResult,
    ): void {
      response = {
        ...result,
        data,
        dataChannel: channel === JSON_CHANNEL ? 3 : 5,
      };
      const omitsInlineData = data.length > 0 && responseCount++ % 2 === 1;
      const inlineData = data.subarray(0, omitsInlineData ? 0 : getMtu() - 10);
      sentLength = inlineData.length;
      sendPacket(
        buildStatus(
          channel,
          0,
          sentLength < data.length ? 5 : result.statusCode,
          inlineData,
        ),
      );
      if (omitsInlineData) sendNextFragment();
    },

    handleReceipt(receipt: Uint8Array): void {
      const isAccepted =
        getDataView(receipt).getUint16(5) === 0 &&
        getDataView(receipt).getUint16(1) === sentLength;
      if (isAccepted && sentLength < response.data.length) sendNextFragment();
    },
  };
}

export function createKbeaconFirmware(sensor: SimulatedSensor) {
  const { spec } = sensor;
  const config = createKbeaconConfig(sensor);

  const firmware: Firmware = {
    buildAdvert: () => ({
      localName: sensor.name,
      serviceUuids: [buildStandardUuid(0xfeaa)],
      serviceData: {
        [buildStandardUuid(0xfeaa)]: Uint8Array.of(
          0x21,
          0x01,
          0x07,
          ...encodeBigEndian(3675, 2),
          ...encodeFixedPointReading(spec.temperatureC, spec.humidity),
        ),
        [buildStandardUuid(0x2080)]: Uint8Array.of(spec.batteryPct),
      },
    }),

    acceptConnection(link) {
      let isAuthenticated = false;
      let request: number[] = [];
      const handleAuthPacket = createAuthHandler(
        sensor,
        link,
        (isAccepted) => (isAuthenticated = isAccepted),
      );
      const responder = createResponder(sensor, link);

      function handleRequestFragment(
        channel: number,
        packet: Uint8Array,
      ): void {
        request = [
          ...request.slice(0, getDataView(packet).getUint16(1)),
          ...packet.subarray(3),
        ];
        const isComplete = (packet[0] & 0x0f) >= 2;
        const message = Uint8Array.from(request);
        if (!isComplete)
          link.sendNotification(
            RESPONSE,
            buildStatus(channel, request.length, 4),
          );
        else if (!isAuthenticated)
          responder.sendResponse(channel, { statusCode: 0x102 });
        else if (channel === JSON_CHANNEL)
          responder.sendResponse(channel, config.executeJsonCommand(message));
        else if (spec.replay && message[0] === 2)
          link.startStream(streamHistory(sensor, RESPONSE, []));
        else
          responder.sendResponse(
            channel,
            executeBinaryCommand(sensor, message),
          );
      }

      function handleWrite(packet: Uint8Array): void {
        const channel = packet[0] >> 4;
        if (channel === 1) handleAuthPacket(packet);
        else if (channel === 3 || channel === 5)
          responder.handleReceipt(packet);
        else handleRequestFragment(channel, packet);
      }

      const reversedAddress = sensor.address.slice().reverse();
      const systemId = Uint8Array.of(
        ...reversedAddress.subarray(0, 3),
        0xfe,
        0xff,
        ...reversedAddress.subarray(3),
      );
      return {
        services: {
          [SERVICE]: { [REQUEST]: { handleWrite }, [RESPONSE]: {} },
          ...buildInformationService({ 0x2a23: systemId }),
        },
      };
    },
  };
  return { ...firmware, config };
}
