import { Mutex } from "async-mutex";
import { createAppCore, type AppCore } from "@/service/appCore";
import { salvageDatabase } from "@/service/recovery/recovery.service";
import type { ErrorInfo } from "@/types/common/error.types";
import type { SalvageReport } from "@/types/common/recovery.types";
import type { Services } from "@/types/platform/services.types";
import { getErrorInfo, ignoreError } from "@/utils/async/appError";
import { createObservable, exposeReadOnly } from "@/utils/async/observable";
import { roundProgress } from "@/utils/async/progress";
import { createFacade, type Facade } from ".";

export type LaunchPhase = "upgrading" | "salvaging";

type LaunchState =
  | { status: "opening" }
  | { status: "working"; phase: LaunchPhase; fraction: number }
  | { status: "ready"; facade: Facade; salvageReport: SalvageReport | null }
  | { status: "failed"; error: ErrorInfo };

/** An overwritten value that SQLite still returns fails where it is parsed as JSON. */
function isCausedByDamage(error: unknown): boolean {
  return (
    getErrorInfo(error).code === "databaseDamaged" ||
    /^SyntaxError|malformed JSON/.test(String(error))
  );
}

/** Starts and stops the services. Its commands run in order, and publish their outcome as `state`. */
export function createLauncher(services: Services) {
  const state = createObservable<LaunchState>({ status: "opening" });
  const mutex = new Mutex();
  let core: AppCore | null = null;

  /** Publishes whole percentages only, which bounds the number of renders. */
  function reportProgress(phase: LaunchPhase) {
    let lastFraction: number | undefined;
    return (exactFraction: number) => {
      const fraction = roundProgress(exactFraction);
      if (fraction !== lastFraction)
        state.setValue({ status: "working", phase, fraction });
      lastFraction = fraction;
    };
  }

  async function openCore(): Promise<void> {
    core = await createAppCore(services, reportProgress("upgrading"));
    const facade = createFacade(core);
    const salvageReport = await facade.recovery.readReport();
    state.setValue({ status: "ready", facade, salvageReport });
  }

  async function closeCore(): Promise<void> {
    await core?.dispose().catch(ignoreError);
    core = null;
  }

  async function salvageAndOpen(): Promise<void> {
    const onProgress = reportProgress("salvaging");
    onProgress(0);
    await closeCore();
    await salvageDatabase(services, onProgress);
    await openCore();
  }

  async function openOrSalvage(): Promise<void> {
    try {
      await closeCore();
      await openCore();
    } catch (error) {
      if (!isCausedByDamage(error)) throw error;
      await salvageAndOpen();
    }
  }

  function runCommand(command: () => Promise<void>): Promise<void> {
    return mutex
      .runExclusive(command)
      .catch((error: unknown) =>
        state.setValue({ status: "failed", error: getErrorInfo(error) }),
      );
  }

  return {
    state: exposeReadOnly(state),
    startApp: () => runCommand(openOrSalvage),
    /** For damage that was met after the start. */
    salvageData: () => runCommand(salvageAndOpen),
    stopApp: () => runCommand(closeCore),
  };
}
