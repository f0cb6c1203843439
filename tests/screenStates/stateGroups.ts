import { expect } from "@playwright/test";
import { applyDisplay, DISPLAYS } from "@/tests/support/browser/displays";
import { runWithoutToasts } from "@/tests/support/browser/toasts";
import { visitChartStates } from "./chartStates";
import { visitCheckStates } from "./checkStates";
import { visitConnectionStates } from "./connectionStates";
import { visitDoubtStates } from "./doubtStates";
import { visitFailureStates } from "./failureStates";
import { visitHistoryStates } from "./historyStates";
import { visitImportStates } from "./importStates";
import { visitListStates } from "./listStates";
import { visitModelStates } from "./modelStates";
import { visitPlaceStates } from "./placeStates";
import { visitRecoveryStates } from "./recoveryStates";
import { visitRoundStates } from "./roundStates";
import { visitSetupStates } from "./setupStates";
import { visitStorageStates } from "./storageStates";
import { visitToastStates } from "./toastStates";

export const TRANSLATED_LOCALES = ["de-DE", "fr-FR", "es-ES"];

const STATE_GROUPS = {
  list: visitListStates,
  model: visitModelStates,
  connection: visitConnectionStates,
  setup: visitSetupStates,
  history: visitHistoryStates,
  chart: visitChartStates,
  doubt: visitDoubtStates,
  place: visitPlaceStates,
  import: visitImportStates,
  round: visitRoundStates,
  check: visitCheckStates,
  storage: visitStorageStates,
  failure: visitFailureStates,
  recovery: visitRecoveryStates,
  toast: visitToastStates,
};

export const GROUP_NAMES = Object.keys(STATE_GROUPS);

/** Brings the app into each state of a group, and calls `inspectState(name)` there. Only the `toast` group shows toasts. */
export function visitStateGroup(app, groupName, inspectState) {
  return STATE_GROUPS[groupName](app, async (stateName, locator) => {
    await expect(locator.first()).toBeVisible();
    const runInspection = () => inspectState(`${groupName}-${stateName}`);
    await (groupName === "toast"
      ? runInspection()
      : runWithoutToasts(app, runInspection));
    await applyDisplay(app.page, DISPLAYS.phone);
  });
}
