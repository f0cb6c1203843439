import { readSetting, writeSetting } from "@/service/database/setting.queries";
import type { StorageContext } from "@/service/storageContext";
import type { Place } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { Round, RoundState, Visit } from "@/types/round/round.types";
import { createObservable } from "@/utils/async/observable";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { describeRound } from "./describeRound";
import { listRoundMembers, resolveRoundSite } from "./roundMembers";
import { createVisitLookup } from "./visits";

/** Holds the state of the rounds, and keeps it across restarts. */
export class RoundStore {
  readonly state = createObservable<RoundState>({
    visits: {},
    run: null,
    unsentPresetIds: [],
  });

  constructor(private readonly storage: StorageContext) {}

  async loadState(): Promise<void> {
    const stored = await this.storage.database.runRead((sql) =>
      readSetting(sql, "round"),
    );
    // A round that version 1 stored has no `visits`.
    if (!stored?.visits) return;
    this.state.setValue({
      ...stored,
      run: stored.run && {
        ...stored.run,
        activePlaceId: null,
        isInterrupted: true,
      },
    });
  }

  saveState(): Promise<void> {
    return this.storage.database.runTransaction((sql) =>
      writeSetting(sql, "round", this.state.getValue()),
    );
  }

  /** Stores `visits` in the caller's transaction. The caller publishes them once it has committed. */
  writeVisits(sql: SqlConnection, visits: RoundState["visits"]): Promise<void> {
    const state = this.state.getValue();
    return writeSetting(sql, "round", {
      ...state,
      visits: { ...state.visits, ...visits },
    });
  }

  /** Without `site`, returns the round that the screen would open. */
  getRound(site?: string): Round {
    const state = this.state.getValue();
    const members = listRoundMembers(
      this.storage.placeRegistry.places.getValue(),
      this.storage.registry.sensors.getValue(),
    );
    const resolvedSite = site ?? resolveRoundSite(state, members);
    return describeRound(state, {
      site: resolvedSite,
      members: members.filter(({ place }) => place.site === resolvedSite),
      now: getCurrentTime(),
    });
  }

  findVisit(place: Place): Visit | null {
    return createVisitLookup(this.state.getValue(), getCurrentTime())(place);
  }

  updateState(changes: Partial<RoundState>): void {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }

  updateVisits(
    visits: RoundState["visits"],
    otherChanges?: Partial<RoundState>,
  ): void {
    this.updateState({
      ...otherChanges,
      visits: { ...this.state.getValue().visits, ...visits },
    });
  }
}
