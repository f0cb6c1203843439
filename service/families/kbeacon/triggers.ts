import * as v from "valibot";
import { LIMIT_KINDS } from "@/constants/limits";
import type { LimitKind, Limits } from "@/types/sensor/measurement.types";
import { AppError } from "@/utils/async/appError";
import { mapLimitKinds } from "@/utils/sensor/limits";

const UNUSED_TRIGGER_TYPE = 0;
const TRIGGER_TYPES: Record<LimitKind, number> = {
  temperatureHigh: 8,
  temperatureLow: 9,
  humidityHigh: 10,
  humidityLow: 11,
};
const BROADCAST_ACTION = 1;
const BROADCAST_SECONDS = 30;

export const triggerSchema = v.looseObject({
  trIdx: v.number(),
  trType: v.number(),
  trPara: v.optional(v.number()),
});

type Trigger = v.InferOutput<typeof triggerSchema>;

function findTrigger(
  triggers: Trigger[],
  kind: LimitKind,
): Trigger | undefined {
  return triggers.find((trigger) => trigger.trType === TRIGGER_TYPES[kind]);
}

export function decodeLimits(triggers: Trigger[]): Limits {
  return mapLimitKinds((kind) => {
    const wholeUnits = findTrigger(triggers, kind)?.trPara;
    return wholeUnits === undefined ? null : Math.round(wholeUnits * 100);
  });
}

/** Returns the trigger entries to write. Unrelated triggers keep their index and settings. */
export function buildTriggerUpdates(
  triggers: Trigger[],
  limits: Limits,
  maxTriggerCount: number,
  sensorSlot: number,
): Trigger[] {
  const updatesByIndex = new Map<number, Trigger>();
  const usedIndexes = new Set(
    triggers
      .filter(({ trType }) => trType !== UNUSED_TRIGGER_TYPE)
      .map(({ trIdx }) => trIdx),
  );

  // Removals come first, so that their indexes can be reused.
  for (const kind of LIMIT_KINDS) {
    const existing = findTrigger(triggers, kind);
    if (!existing || limits[kind] !== null) continue;
    updatesByIndex.set(existing.trIdx, {
      trIdx: existing.trIdx,
      trType: UNUSED_TRIGGER_TYPE,
    });
    usedIndexes.delete(existing.trIdx);
  }

  function createTrigger(kind: LimitKind): Trigger {
    let trIdx = 0;
    while (usedIndexes.has(trIdx)) trIdx++;
    if (trIdx >= maxTriggerCount)
      throw new AppError(
        "alarmSlotsFull",
        `No unused trIdx below maxTg=${maxTriggerCount}`,
      );
    usedIndexes.add(trIdx);
    return {
      trIdx,
      trType: TRIGGER_TYPES[kind],
      trAct: BROADCAST_ACTION,
      slot: sensorSlot,
      trATm: BROADCAST_SECONDS,
    };
  }

  for (const kind of LIMIT_KINDS) {
    const limitValue = limits[kind];
    if (limitValue === null) continue;
    const trigger = findTrigger(triggers, kind) ?? createTrigger(kind);
    updatesByIndex.set(trigger.trIdx, { ...trigger, trPara: limitValue / 100 });
  }
  return [...updatesByIndex.values()];
}
