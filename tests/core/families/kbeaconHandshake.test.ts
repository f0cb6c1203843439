import {
  computeProof,
  runHandshake,
} from "@/service/families/kbeacon/authentication";
import { kbeaconDriver } from "@/service/families/kbeacon/driver";
import { repeatValue } from "@/tests/support/logs";
import { AppError } from "@/utils/async/appError";
import { validateText } from "@/utils/validation/textValidation";

const CREDENTIALS = { macAddress: "BC:57:29:00:00:01", password: "password" };
const NONCE = Uint8Array.of(1, 2, 3, 4);

/** The sensor answers each request with the next of `frames`. */
function receiveFrames(frames) {
  const views = frames.map(
    (frame) => new DataView(Uint8Array.from(frame).buffer),
  );
  async function sendRequest(_request, parseNotification) {
    const result = parseNotification(views.shift());
    if (result === undefined)
      throw new AppError("responseTimeout", "No notification matched");
    return result;
  }
  return runHandshake({ sendRequest }, CREDENTIALS, NONCE);
}

/** The sensor sends one challenge, whose proof is `proofLength` zeros. */
function receiveChallenge(step, proofLength) {
  return receiveFrames([
    [0x13, step, ...NONCE, ...repeatValue(0, proofLength)],
  ]);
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

const VALID_CHALLENGE = [
  0x13,
  0x01,
  ...NONCE,
  ...computeProof(CREDENTIALS, NONCE),
];

describe.each([
  ["challenge", []],
  ["result", [VALID_CHALLENGE]],
])("in place of the %s", (_step, earlierFrames) => {
  test("a refusal means a wrong password", async () => {
    expect(await receiveFrames([...earlierFrames, [0x13, 0xf1]])).toBeNull();
  });

  test("an unrelated notification is ignored", async () => {
    await expect(
      receiveFrames([...earlierFrames, repeatValue(0x23, 22)]),
    ).rejects.toMatchObject({ code: "responseTimeout" });
  });
});

test.each([
  [[], 23],
  [[0], 23],
  [[247], 247],
])("a result that ends with %j gives an MTU of %p", async (bytes, mtu) => {
  expect(
    await receiveFrames([VALID_CHALLENGE, [0x13, 0x02, ...bytes]]),
  ).toEqual({ mtu });
});

test.each([
  ['pass"word', "forbiddenCharacter"],
  ["pass\\word", "forbiddenCharacter"],
  ["pässword", "notAscii"],
  ["pass'word", null],
])("the new password %p has the error %p", (password, expected) => {
  expect(validateText(password, kbeaconDriver.capabilities.password)).toBe(
    expected,
  );
});

const PROOF = [...computeProof(CREDENTIALS, NONCE)];
const FOLDED_PROOF = PROOF.slice(0, 8).map(
  (byte, index) => byte ^ PROOF[index + 8],
);

test.each([
  ["full", 0x01, 0x02, PROOF],
  ["folded", 0x0b, 0x0c, FOLDED_PROOF],
])(
  "a %s proof in step %p is answered in step %p",
  async (_kind, step, responseStep, proof) => {
    const challenge = Uint8Array.of(0x13, step, ...NONCE, ...proof);
    const sendRequest = jest
      .fn()
      .mockImplementationOnce(async (_request, parseNotification) =>
        parseNotification(new DataView(challenge.buffer)),
      );
    await runHandshake({ sendRequest }, CREDENTIALS, NONCE);
    const [response] = sendRequest.mock.lastCall;
    expect([...response]).toEqual([0x13, responseStep, ...proof]);
  },
);
