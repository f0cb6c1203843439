import { fireEvent, screen } from "@testing-library/react-native";
import { ScreenStackItem } from "react-native-screens";
import {
  advanceTimers,
  goBack,
  pressButton,
  renderApp,
} from "@/tests/support/phone/phoneApp";

function getCardLabel() {
  return screen.getByLabelText(/^Lab 2, /, { includeHiddenElements: true })
    .props.accessibilityLabel;
}

describe("a reading that changes while the list is covered", () => {
  beforeEach(async () => {
    const { simulation } = await renderApp();
    await pressButton(/^Freezer A/);
    simulation.sensors[1].spec.temperatureC = 30;
    await advanceTimers(2000);
  });

  test("is not rendered", () => {
    expect(getCardLabel()).toMatch("23.2");
  });

  test("is shown after going back", async () => {
    await goBack();
    expect(getCardLabel()).toMatch("30.0");
  });

  test("is shown as soon as a swipe starts to uncover the list", () => {
    fireEvent(screen.UNSAFE_getAllByType(ScreenStackItem)[0], "willAppear");
    expect(getCardLabel()).toMatch("30.0");
  });
});
