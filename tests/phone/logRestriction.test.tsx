import { screen } from "@testing-library/react-native";
import { pressButton, renderApp } from "@/tests/support/phone/phoneApp";

test("Retry offers a log that is no longer encrypted", async () => {
  const { simulation } = await renderApp({
    freezer: { family: "switchbot", isEncrypted: true },
  });
  await pressButton(/^Freezer A/);
  await pressButton("Connect");
  await screen.findByText(/its firmware encrypts it/);
  simulation.sensors[0].spec.isEncrypted = false;

  await pressButton("Retry");

  expect(await screen.findByText("Download all")).toBeOnTheScreen();
});
