import { greatest } from "d3-array";
import type { PlaceRegistry } from "@/service/places/PlaceRegistry";
import type { PlaceId } from "@/types/place/place.types";
import type { RoundState, UnreadCause, Visit } from "@/types/round/round.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { isReceivingAdverts } from "@/utils/sensor/scanState";
import { getCurrentTime } from "@/utils/time/timeSpan";
import type { RoundStore } from "./RoundStore";
import type { CheckTracker } from "./trackChecks";
import {
  findWaitingCause,
  visitPlace,
  type VisitDependencies,
  type VisitTarget,
} from "./visitPlace";

/** A sensor counts as in reach for this long after its last advert. */
const IN_REACH_SECONDS = 10;
/** Without adverts, the end of the day is still noticed within this time. */
const POLL_INTERVAL_MS = 30_000;

export interface RunDependencies extends VisitDependencies {
  checks: CheckTracker;
  store: RoundStore;
  placeRegistry: PlaceRegistry;
}

interface PendingVisit {
  placeId: PlaceId;
  visit: Visit;
  /** Undefined until the sensor has been heard in this run. */
  target?: VisitTarget;
}

function isInReach({ target }: PendingVisit): boolean {
  return (
    target !== undefined &&
    getCurrentTime() - target.nearby.lastSeenAt <= IN_REACH_SECONDS
  );
}

/** Reads each pending place of one site as its sensor comes into reach. */
export class RoundRun {
  private readonly advertsByDeviceId = new Map<string | null, NearbySensor>();
  /** A retry must wait for a new advert. */
  private readonly usedAdverts = new WeakSet<NearbySensor>();
  private readonly abortController = new AbortController();
  private resumeQueue?: () => void;

  constructor(
    private readonly dependencies: RunDependencies,
    private readonly site: string,
  ) {}

  /** Resolves when no place is pending, the run is stopped or its day has ended. */
  async executeRun(): Promise<void> {
    const { radio, registry } = this.dependencies;
    const removeListeners = [
      radio.nearby.readings.addListener((sensors) => {
        for (const sensor of sensors)
          this.advertsByDeviceId.set(sensor.deviceId, sensor);
        this.resumeQueue?.();
      }),
      registry.sensors.addListener(() => this.resumeQueue?.()),
    ];
    const timer = setInterval(() => this.resumeQueue?.(), POLL_INTERVAL_MS);
    try {
      await radio.runBatch(
        () => this.processQueue(),
        this.abortController.signal,
      );
    } finally {
      clearInterval(timer);
      for (const removeListener of removeListeners) removeListener();
    }
  }

  /** Cancels the run's own connection attempt or download. A write to the sensor is finished first. */
  async requestStop(): Promise<void> {
    const { radio, store } = this.dependencies;
    this.abortController.abort();
    this.resumeQueue?.();
    if (store.state.getValue().run?.activePlaceId)
      await radio.downloads.cancelDownload();
  }

  private async processQueue(): Promise<void> {
    let pending = this.listPendingVisits();
    while (pending.length > 0 && !this.abortController.signal.aborted) {
      const inReach = pending.filter(isInReach);
      this.publishCauses(
        inReach,
        ({ target }) => target && findWaitingCause(target),
      );
      const next = this.selectNextVisit(inReach);
      if (next?.target) await this.executeVisit(next.placeId, next.target);
      else await new Promise<void>((resolve) => (this.resumeQueue = resolve));
      pending = this.listPendingVisits();
    }
    if (isReceivingAdverts(this.dependencies.radio.scanState.getValue()))
      this.publishCauses(pending, ({ target }) => (target ? null : "notHeard"));
  }

  private listPendingVisits(): PendingVisit[] {
    const { store, registry } = this.dependencies;
    const { status, entries } = store.getRound(this.site);
    if (status !== "running") return [];
    return entries.flatMap(({ place, deviceId, visit }) => {
      if (visit?.status !== "pending") return [];
      const nearby = this.advertsByDeviceId.get(deviceId);
      const sensor = nearby && registry.findByAdvert(nearby);
      const target = sensor && { sensor, nearby, visit };
      return { placeId: place.id, visit, target };
    });
  }

  /** Prefers a sensor that has not failed yet, then the strongest signal. */
  private selectNextVisit(inReach: PendingVisit[]): PendingVisit | undefined {
    const ready = inReach.filter(
      ({ target }) =>
        target &&
        !this.usedAdverts.has(target.nearby) &&
        !findWaitingCause(target),
    );
    const untried = ready.filter(({ visit }) => visit.errorCode === null);
    return greatest(
      untried.length > 0 ? untried : ready,
      ({ target }) => target?.nearby.rssi ?? -Infinity,
    );
  }

  private async executeVisit(
    placeId: PlaceId,
    target: VisitTarget,
  ): Promise<void> {
    const { store, placeRegistry, checks } = this.dependencies;
    const { run } = store.state.getValue();
    store.updateState({ run: run && { ...run, activePlaceId: placeId } });
    const { signal } = this.abortController;
    const visit = await visitPlace(this.dependencies, target, signal);
    this.usedAdverts.add(
      this.advertsByDeviceId.get(target.nearby.deviceId) ?? target.nearby,
    );
    const place = placeRegistry.getPlaceOfSensor(visit.sensorId);
    store.updateVisits({ [place.id]: visit }, { run });
    checks.markStale([place.id]);
    await store.saveState();
  }

  private publishCauses(
    pending: PendingVisit[],
    findCause: (candidate: PendingVisit) => UnreadCause | null | undefined,
  ): void {
    const visits: RoundState["visits"] = {};
    for (const candidate of pending) {
      const cause = findCause(candidate);
      if (cause && cause !== candidate.visit.cause)
        visits[candidate.placeId] = { ...candidate.visit, cause };
    }
    if (Object.keys(visits).length > 0)
      this.dependencies.store.updateVisits(visits);
  }
}
