import {
  GROUP_NAMES,
  TRANSLATED_LOCALES,
  visitStateGroup,
} from "@/tests/screenStates/stateGroups";
import { test } from "@/tests/support/browser/AppPage";
import { expectNoLayoutProblems } from "@/tests/support/browser/layoutProblems";

test.slow();

for (const locale of TRANSLATED_LOCALES) {
  test.describe(locale, () => {
    test.use({ locale });
    for (const groupName of GROUP_NAMES) {
      test(`each ${groupName} state fits every display`, ({ app, page }) =>
        visitStateGroup(app, groupName, (stateName) =>
          expectNoLayoutProblems(page, stateName),
        ));
    }
  });
}
