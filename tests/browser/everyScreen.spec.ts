import { AxeBuilder } from "@axe-core/playwright";
import { GROUP_NAMES, visitStateGroup } from "@/tests/screenStates/stateGroups";
import { test } from "@/tests/support/browser/AppPage";
import {
  applyTheme,
  expectSettled,
  THEMES,
} from "@/tests/support/browser/displays";
import { expectFieldsAboveKeyboard } from "@/tests/support/browser/keyboard";
import { expectNoLayoutProblems } from "@/tests/support/browser/layoutProblems";

test.slow();

async function listAxeViolations(page) {
  // The default mode opens another page for each run, to support frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

async function expectNoAxeViolations(page, stateName) {
  for (const theme of THEMES) {
    await applyTheme(page, theme);
    // axe yields between its rules, so a run can see the page both before and after a render.
    await expectSettled
      .poll(() => listAxeViolations(page), `${stateName}, ${theme}`)
      .toEqual([]);
  }
}

for (const groupName of GROUP_NAMES) {
  test(`each ${groupName} state is usable on every display`, ({ app, page }) =>
    visitStateGroup(app, groupName, async (stateName) => {
      await expectNoLayoutProblems(page, stateName);
      await expectNoAxeViolations(page, stateName);
      await expectFieldsAboveKeyboard(app, stateName);
    }));
}
