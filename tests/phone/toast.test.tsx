import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { showErrorToast } from "@/hooks/common/feedback";
import { buildLog } from "@/tests/support/logs";
import {
  advanceTimers,
  connectFreezer,
  goBack,
  pressButton,
  pressControl,
  renderApp,
} from "@/tests/support/phone/phoneApp";
import { START_TIME } from "@/tests/support/virtualTime";

function setFooterHeight(height) {
  // The event bubbles from the button to the footer that holds it.
  fireEvent(screen.getByRole("button", { name: "Choose a file" }), "layout", {
    nativeEvent: { layout: { height } },
  });
}

function getToastMargin() {
  const [toast] = screen.UNSAFE_getAllByProps({ role: "alert" });
  return StyleSheet.flatten(toast.props.style).marginBottom;
}

describe("a toast", () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton("Saved Data");
    await pressButton("Import a file");
    await screen.findByRole("button", { name: "Choose a file" });
    setFooterHeight(72);
    act(() => showErrorToast("Saving failed"));
  });

  test("stands above the footer", () => {
    expect(getToastMargin()).toBe(72);
  });

  test("rises when the footer grows", () => {
    setFooterHeight(150);
    expect(getToastMargin()).toBe(150);
  });

  test("drops on a screen without a footer", async () => {
    await goBack();
    expect(getToastMargin()).toBe(0);
  });
});

test.each([
  [10, 3000, false],
  [200, 13_000, true],
])(
  "a toast of %p characters is shown after %p ms: %p",
  async (length, delayMs, isShown) => {
    const message = "x".repeat(length);
    await renderApp();

    act(() => showErrorToast(message));
    await advanceTimers(delayMs);

    expect(screen.queryByText(message) !== null).toBe(isShown);
  },
);

describe("a download with doubtful times", () => {
  const { announceForAccessibility } = AccessibilityInfo;

  function countDoubtToasts() {
    return announceForAccessibility.mock.calls.filter(([message]) =>
      message.includes("some times are uncertain"),
    ).length;
  }

  beforeEach(async () => {
    const log = buildLog(50, START_TIME).with(20, [4e9, -18, 40]);
    await renderApp({ phone: { bytesPerSecond: 300 }, freezer: { log } });
    announceForAccessibility.mockClear();
  });

  test("has a toast once its screen has been left", async () => {
    await connectFreezer();
    await pressButton("Download all");
    await goBack();
    await screen.findByText(/some times are uncertain/);

    expect(countDoubtToasts()).toBe(1);
  });

  test.each([
    ["Details", ["Download all"]],
    ["its chart", ["Download all", "Charts"]],
  ])("has no toast on %s", async (_screenName, buttonNames) => {
    await connectFreezer();
    for (const name of buttonNames) await pressButton(name);
    await screen.findByText("1 record set aside.");

    expect(countDoubtToasts()).toBe(0);
  });

  test("has no toast in a round", async () => {
    await pressButton("Round");
    await pressButton("Add sensors");
    await pressControl("checkbox", "Freezer A");
    fireEvent.changeText(screen.getByLabelText("Password"), TEST_PASSWORD);
    await pressButton("Add");
    await pressButton("Start round");
    await screen.findByText("1 record set aside.");

    expect(countDoubtToasts()).toBe(0);
  });
});
