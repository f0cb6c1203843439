// Challenge and response as in KKM's KBAuthHandler.
import { md5 } from "@noble/hashes/legacy.js";
import { hexToBytes } from "@noble/hashes/utils.js";
import { DEFAULT_MTU } from "@/constants/bluetooth";
import type { RequestChannel } from "@/types/bluetooth/gatt.types";
import { encodeUtf8, hasBytes, sliceBytes } from "@/utils/binary/bytes";

const AUTH_HEADER = 0x13;
const STEPS = {
  challenge: 0x01,
  response: 0x02,
  shortChallenge: 0x0b,
  shortResponse: 0x0c,
  refusal: 0xf1,
};
const PROOF_SALT = [0xa9, 0xb1];
const PROOF_OFFSET = 6;

interface Credentials {
  macAddress: string;
  password: string;
}

export function computeProof(
  { macAddress, password }: Credentials,
  nonce: Uint8Array,
): Uint8Array {
  const reversedAddress = hexToBytes(macAddress.replaceAll(":", "")).reverse();
  return md5(
    Uint8Array.of(
      ...reversedAddress,
      ...PROOF_SALT,
      ...nonce,
      ...encodeUtf8(password),
    ),
  );
}

/** Halves a proof for links whose MTU is too small for the full one. */
export function foldProof(proof: Uint8Array): Uint8Array {
  return proof.slice(0, 8).map((byte, index) => byte ^ proof[index + 8]);
}

/** The optional time is left out, because it would set the sensor's clock. */
export function encodeChallenge(nonce: Uint8Array): Uint8Array {
  return Uint8Array.of(AUTH_HEADER, STEPS.challenge, ...nonce);
}

function parseChallenge(value: DataView) {
  if (hasBytes(value, [AUTH_HEADER, STEPS.refusal])) return null;
  const isShort = hasBytes(value, [AUTH_HEADER, STEPS.shortChallenge]);
  if (!isShort && !hasBytes(value, [AUTH_HEADER, STEPS.challenge]))
    return undefined;
  // A truncated proof must not be reported as a wrong password.
  return value.byteLength >= PROOF_OFFSET + (isShort ? 8 : 16)
    ? { isShort, value }
    : undefined;
}

function parseResult(value: DataView) {
  if (hasBytes(value, [AUTH_HEADER, STEPS.refusal])) return null;
  if (!hasBytes(value, [AUTH_HEADER, STEPS.response])) return undefined;
  return {
    mtu:
      value.byteLength > 2
        ? Math.max(DEFAULT_MTU, value.getUint8(2))
        : DEFAULT_MTU,
  };
}

/** Resolves to the sensor's MTU, or to null when the password is wrong. */
export async function runHandshake(
  channel: RequestChannel,
  credentials: Credentials,
  phoneNonce: Uint8Array,
): Promise<{ mtu: number } | null> {
  const challenge = await channel.sendRequest(
    encodeChallenge(phoneNonce),
    parseChallenge,
  );
  if (!challenge) return null;

  const computeSizedProof = (nonce: Uint8Array) => {
    const proof = computeProof(credentials, nonce);
    return challenge.isShort ? foldProof(proof) : proof;
  };
  if (!hasBytes(challenge.value, computeSizedProof(phoneNonce), PROOF_OFFSET))
    return null;

  const sensorNonce = sliceBytes(challenge.value, 2, PROOF_OFFSET);
  const step = challenge.isShort ? STEPS.shortResponse : STEPS.response;
  return channel.sendRequest(
    Uint8Array.of(AUTH_HEADER, step, ...computeSizedProof(sensorNonce)),
    parseResult,
  );
}
