import { act, fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { showErrorToast } from "@/hooks/common/feedback";
import { goBack, pressButton, renderApp } from "@/tests/support/phone/phoneApp";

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
