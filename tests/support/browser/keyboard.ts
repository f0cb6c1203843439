import { applyDisplay, DISPLAYS, expectSettled } from "./displays";

const KEYBOARD_CASES = [
  { display: DISPLAYS.smallPhone, keyboardHeight: 260 },
  { display: DISPLAYS.phoneLargeText, keyboardHeight: 340 },
];

const SUBMIT_KEYS = [
  "common.save",
  "connection.connect",
  "changePassword.confirm",
  "round.tryPassword",
  "check.confirmWithoutNotes",
  "addSensors.add",
  "bulkLimits.apply",
  "placeChange.continue",
  "logbook.withdraw.action",
  "export.shareReport",
  "list.refresh",
];

/** Runs in the page. Returns the field, and any submit button after it, where they are not wholly shown. */
function findHiddenControls(field, submitLabels) {
  const submitButton = [...document.querySelectorAll("[role=button]")].find(
    (button) =>
      submitLabels.includes(button.ariaLabel) &&
      field.compareDocumentPosition(button) & Node.DOCUMENT_POSITION_FOLLOWING,
  );
  function isShown(control) {
    const { x, width, top, bottom } = control.getBoundingClientRect();
    return [top + 2, bottom - 2].every((y) =>
      control.contains(document.elementFromPoint(x + width / 2, y)),
    );
  }
  return [field, submitButton]
    .filter((control) => control && !control.disabled && !isShown(control))
    .map((control) => control.ariaLabel);
}

/** Focuses each field, then shrinks the window as `KeyboardAvoidingView` shrinks a screen. */
export async function expectFieldsAboveKeyboard({ page, t }, stateName) {
  const submitLabels = SUBMIT_KEYS.map((key) => t(key));
  const root = page.locator("main, [aria-modal]").last();
  // A phone opens a picker for a date.
  const fields = root
    .getByRole("textbox")
    .and(page.locator(":read-write:not([type^=date])"));
  for (const field of await fields.all()) {
    for (const { display, keyboardHeight } of KEYBOARD_CASES) {
      await applyDisplay(page, display);
      await field.focus();
      await applyDisplay(page, {
        ...display,
        height: display.height - keyboardHeight,
      });
      await expectSettled
        .poll(
          () => field.evaluate(findHiddenControls, submitLabels),
          `${stateName} with a keyboard at width=${display.width}`,
        )
        .toEqual([]);
      await field.blur();
    }
  }
}
