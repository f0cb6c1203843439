import { referenceDriver } from "@/service/families/reference/driver";

test.each([
  ["OK", true],
  ["FAIL", false],
  ["FA", undefined],
])("the answer %p to a password is read as %p", async (answer, expected) => {
  const value = new DataView(new TextEncoder().encode(answer).buffer);
  const channel = {
    sendRequest: async (_request, parseNotification) =>
      parseNotification(value),
  };
  const session = await referenceDriver.openSession({
    gatt: { openChannel: () => channel },
  });
  expect(await session.verifyPassword("password")).toBe(expected);
});
