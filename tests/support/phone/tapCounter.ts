import { fireEvent, screen } from "@testing-library/react-native";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { waitForDelay } from "@/utils/async/timeout";
import { advanceTimers } from "./phoneApp";
import { recordCommits } from "./renderCounter";

const TAP_DURATION_MS = 300;
const TIMER_STEP_MS = 5;
const TOAST_DURATION_MS = 4000;

/** Runs outside `act`, which would merge the commits. */
async function advanceTimersUnbatched(durationMs) {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await jest.advanceTimersByTimeAsync(TIMER_STEP_MS);
    await new Promise(jest.requireActual("timers").setImmediate);
  }
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
}

/** Each call takes a millisecond, so that React commits between calls as it does on a phone. */
export function openDelayedSqlite() {
  const sql = openNodeSqlite();
  const delayMethod =
    (name) =>
    async (...args) => {
      await waitForDelay(1);
      return sql[name](...args);
    };
  return {
    ...sql,
    executeScript: delayMethod("executeScript"),
    runStatement: delayMethod("runStatement"),
    queryRows: delayMethod("queryRows"),
  };
}

/** On Android, JavaScript drives the toast's slide, and under Jest each of its frames commits. */
function isAnimationFrame(renders) {
  return renders.length === 2 && renders[0].name.startsWith("Animated");
}

/** Presses the first control with this label. Returns each commit's renders, and what rendered in covered screens. */
export async function countTap(label) {
  const [control] = await screen.findAllByLabelText(label);
  const commits = await recordCommits(async () => {
    fireEvent.press(control);
    await advanceTimersUnbatched(TAP_DURATION_MS);
  });
  const laterCommits = await recordCommits(() =>
    advanceTimers(TOAST_DURATION_MS),
  );
  return {
    renderCounts: commits
      .filter((renders) => !isAnimationFrame(renders))
      .map((renders) => renders.length),
    coveredNames: [...commits, ...laterCommits]
      .flat()
      .flatMap(({ name, isCovered }) => (isCovered ? name : [])),
  };
}
