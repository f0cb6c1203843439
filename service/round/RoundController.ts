import type {
  Round,
  RoundEntry,
  RoundState,
  Visit,
} from "@/types/round/round.types";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { RoundRun, type RunDependencies } from "./RoundRun";
import { createVisit } from "./visits";

/** Starts and stops runs, of which there is at most one. */
export class RoundController {
  private current: { run: RoundRun; completion: Promise<void> } | null = null;

  constructor(private readonly dependencies: RunDependencies) {}

  /** Starts a new round, in which no place has been read. Resolves when it has finished or was stopped. */
  async startRound(site?: string): Promise<void> {
    const round = this.dependencies.store.getRound(site);
    if (round.status === "running") return this.current?.completion;
    const startedAt = getCurrentTime();
    return this.runRound(
      { ...round, startedAt },
      Object.fromEntries(
        round.entries.map(({ place }) => [
          place.id,
          createVisit(place, startedAt),
        ]),
      ),
    );
  }

  /** Queues `entries` again with `changes`. A round whose day has ended starts anew. */
  async retryEntries(
    round: Round,
    entries: RoundEntry[],
    changes?: Partial<Visit>,
  ): Promise<void> {
    const { startedAt } = round;
    if (startedAt === null) return this.startRound(round.site);
    const visits: RoundState["visits"] = {};
    for (const { place, visit } of entries) {
      if (!visit) continue;
      visits[place.id] = {
        ...visit,
        ...changes,
        status: "pending",
        cause: null,
        errorCode: null,
        failedAttemptCount: 0,
      };
    }
    return this.runRound({ ...round, startedAt }, visits);
  }

  async stopRound(): Promise<void> {
    const { current } = this;
    await current?.run.requestStop();
    await current?.completion;
  }

  private async runRound(
    { site, status, startedAt }: Round & { startedAt: number },
    visits: RoundState["visits"],
  ): Promise<void> {
    const { store } = this.dependencies;
    if (status === "running") {
      store.updateVisits(visits);
      return this.current?.completion;
    }
    while (this.current) await this.stopRound();
    store.updateVisits(visits, {
      run: { site, startedAt, activePlaceId: null, isInterrupted: false },
    });
    const run = new RoundRun(this.dependencies, site);
    this.current = { run, completion: this.executeRun(run) };
    return this.current.completion;
  }

  private async executeRun(run: RoundRun): Promise<void> {
    const { store, checks } = this.dependencies;
    try {
      await store.saveState();
      await run.executeRun();
    } finally {
      this.current = null;
      store.updateState({ run: null });
    }
    await store.saveState();
    await checks.waitUntilFresh();
  }
}
