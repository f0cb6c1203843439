import { runHandshake } from "@/service/families/kbeacon/authentication";
import { AppError } from "@/utils/async/appError";

const CREDENTIALS = { macAddress: "BC:57:29:00:00:01", password: "password" };
const NONCE = Uint8Array.of(1, 2, 3, 4);

/** The sensor sends one challenge, whose proof is `proofLength` zeros. */
function receiveChallenge(step, proofLength) {
  const frame = Uint8Array.of(
    0x13,
    step,
    ...NONCE,
    ...new Uint8Array(proofLength),
  );
  async function sendRequest(_request, parseNotification) {
    const result = parseNotification(new DataView(frame.buffer));
    if (result === undefined)
      throw new AppError("responseTimeout", "No notification matched");
    return result;
  }
  return runHandshake({ sendRequest }, CREDENTIALS, NONCE);
}

describe.each([
  ["full", 0x01, 16],
  ["folded", 0x0b, 8],
])("a %s proof", (_kind, step, proofLength) => {
  test("that differs means a wrong password", async () => {
    expect(await receiveChallenge(step, proofLength)).toBeNull();
  });

  test("that lacks its last byte is ignored", async () => {
    await expect(receiveChallenge(step, proofLength - 1)).rejects.toMatchObject(
      { code: "responseTimeout" },
    );
  });
});
