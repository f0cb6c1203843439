import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTimers,
  connectFreezer,
  getFacade,
  goBack,
  pressButton,
  pressControl,
  renderApp,
} from "@/tests/support/phone/phoneApp";

test("a typed limit keeps its unit when a waiting change of unit is written", async () => {
  await renderApp({ phone: { bytesPerSecond: 300 } });
  await connectFreezer();
  await pressButton("Download all");
  await pressControl("radio", "°F");
  await pressButton("Alarms");
  fireEvent.changeText(screen.getByDisplayValue("-10.0"), "5");
  await advanceTimers(5000);

  await pressButton("Save");

  expect(await screen.findByText(/^Up to 41\.0\s°F$/)).toBeOnTheScreen();
});

describe("leaving Export", () => {
  const getSite = () => getFacade().places.current.getValue()[0].site;

  beforeEach(async () => {
    await renderApp();
    await connectFreezer();
    await pressButton("Export");
  });

  test("keeps a site name that was stored meanwhile", async () => {
    await act(() => getFacade().places.renameSite("", "Depot"));

    await goBack();
    await advanceTimers(100);

    expect(getSite()).toBe("Depot");
  });

  test.each([
    [" Depot ", "Depot"],
    ["\u200b", ""],
  ])("stores the site name %j as %j", async (text, expectedSite) => {
    fireEvent.changeText(screen.getByLabelText("Site name"), text);

    await goBack();
    await advanceTimers(100);

    expect(getSite()).toBe(expectedSite);
  });
});
