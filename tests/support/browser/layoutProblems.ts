import { applyDisplay, DISPLAYS, expectSettled } from "./displays";

/** Runs in the page. Describes whatever is clipped, overflows, breaks a word or is too small to touch. */
function inspectLayout() {
  const MIN_TOUCH_SIZE = 44;
  const TOLERANCE = 1.5;
  const MIN_SCROLL_AREA_FRACTION = 0.3;

  const root =
    document.querySelector("[aria-modal]") ?? document.querySelector("main");
  const findVisible = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );
  const isScrollArea = (element) =>
    getComputedStyle(element).overflowY === "auto";
  // The header may truncate its title. `ScreenTitle` repeats a long one in the content.
  const isHeaderTitle = (element) =>
    element.matches("h1") &&
    getComputedStyle(element).textOverflow === "ellipsis";

  function measureText(node, start, end) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function overflowsAncestor(box, element) {
    if (element === root.parentElement) return false;
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const hasBox = getComputedStyle(element).display !== "contents";
    const horizontalExcess = Math.max(left - box.left, box.right - right);
    const verticalExcess = Math.max(top - box.top, box.bottom - bottom);
    if (hasBox && horizontalExcess > TOLERANCE) return true;
    if (isScrollArea(element)) return false;
    if (hasBox && verticalExcess > TOLERANCE) return true;
    return overflowsAncestor(box, element.parentElement);
  }

  function inspectTextNode(node) {
    // A View is a div without `dir`. Only the browser accepts text directly inside one.
    if (node.parentElement.matches("div:not([dir])"))
      return `"${node.data}" is outside a Text component`;
    return [...node.data.matchAll(/[\p{L}\d\u00ad]+([.,:]\d+)*/gu)].flatMap(
      ({ 0: word, index }) => {
        const boxes = measureText(node, index, index + word.length);
        // A device id or model code may break anywhere, and a word at its soft hyphen.
        const mayBreak = /^[\dA-Z:]{10,}$|\u00ad/.test(word);
        const lineCount = new Set(boxes.map((box) => box.top)).size;
        if (boxes.some((box) => overflowsAncestor(box, node.parentElement)))
          return `"${word}" is clipped or overflows`;
        return lineCount > 1 && !mayBreak
          ? `"${word}" is broken across lines`
          : [];
      },
    );
  }

  function isPlaceholderClipped(input) {
    const context = document.createElement("canvas").getContext("2d");
    context.font = getComputedStyle(input).font;
    return context.measureText(input.placeholder).width > input.clientWidth;
  }

  const controls = findVisible(
    "[role=button], [role=radio], [role=checkbox], textarea, input:not([role=switch])",
  );
  return [
    ...findVisible("div, span, h1, h2, text, tspan")
      .filter((element) => !isHeaderTitle(element))
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node instanceof Text)
      .flatMap(inspectTextNode),
    ...findVisible("input:placeholder-shown")
      .filter(isPlaceholderClipped)
      .map((input) => `The placeholder "${input.placeholder}" is clipped`),
    ...controls
      .filter(
        ({ offsetWidth, offsetHeight }) =>
          Math.min(offsetWidth, offsetHeight) < MIN_TOUCH_SIZE,
      )
      .map((control) => `"${control.ariaLabel}" is too small to touch`),
    ...controls
      .filter((control) =>
        overflowsAncestor(control.getBoundingClientRect(), control),
      )
      .map((control) => `The control "${control.ariaLabel}" overflows`),
    ...findVisible("div")
      .filter(
        (area) =>
          isScrollArea(area) &&
          area.scrollHeight > window.innerHeight &&
          area.clientHeight < MIN_SCROLL_AREA_FRACTION * window.innerHeight,
      )
      .map((area) => `Only ${area.clientHeight} points are left to scroll in`),
  ];
}

export async function expectNoLayoutProblems(page, stateName) {
  for (const [displayName, display] of Object.entries(DISPLAYS)) {
    await applyDisplay(page, display);
    // Whatever measures itself follows a new display some frames later.
    await expectSettled
      .poll(
        async () => [...new Set(await page.evaluate(inspectLayout))],
        `${stateName}, ${displayName}`,
      )
      .toEqual([]);
  }
  await applyDisplay(page, DISPLAYS.phone);
}
