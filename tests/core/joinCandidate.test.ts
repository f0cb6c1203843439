import { isJoinCandidate } from "@/utils/sensor/joinCandidate";

const ADDRESS = "A4:C1:38:00:00:01";
const OTHER_ADDRESS = "A4:C1:38:00:00:02";

function checkCandidate(restoredKeys, nearby, stored) {
  return isJoinCandidate(
    { id: 1, familyId: "reference", keys: restoredKeys },
    {
      nearby: {
        familyId: "reference",
        deviceId: "IOS-ID",
        addressKey: null,
        ...nearby,
      },
      stored,
    },
  );
}

test.each([
  ["has no known address", [ADDRESS], {}],
  [
    "has an address that the backup lacks",
    ["OLD-IOS-ID"],
    { deviceId: ADDRESS },
  ],
])("a sensor that %s can be joined", (_case, restoredKeys, nearby) => {
  expect(checkCandidate(restoredKeys, nearby)).toBe(true);
});

test.each([
  ["family", { familyId: "pvvx" }],
  ["Bluetooth address", { deviceId: OTHER_ADDRESS }],
  ["advertised address", { addressKey: OTHER_ADDRESS }],
])("a sensor with another %s cannot be joined", (_property, nearby) => {
  expect(checkCandidate([ADDRESS], nearby)).toBe(false);
});

test("a sensor with another serial number cannot be joined", () => {
  expect(
    checkCandidate(["reference:1"], {}, { id: 2, keys: ["reference:2"] }),
  ).toBe(false);
});
