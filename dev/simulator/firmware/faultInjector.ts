import { hexToBytes } from "@noble/hashes/utils.js";
import type { Notification } from "@/dev/simulator/peripheral.types";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";

export interface HistoryFrame {
  value: Uint8Array;
  recordCount: number;
}

function consumeIndex(indexes: number[], frameIndex: number): boolean {
  const position = indexes.indexOf(frameIndex);
  if (position >= 0) indexes.splice(position, 1);
  return position >= 0;
}

/** Applies a sensor's faults to the frames of one transfer. Each fault occurs once. */
export class FaultInjector {
  /** True after a power or silence fault: the transfer sends nothing more. */
  isHalted = false;
  private frameIndex = 0;
  private sentRecordCount = 0;
  private delayedValues: Uint8Array[] = [];

  constructor(private readonly sensor: SimulatedSensor) {}

  /** Returns the values to transmit in place of `frame`. */
  processFrame({ value, recordCount }: HistoryFrame): Uint8Array[] {
    const { faults } = this.sensor.spec;
    if (!this.isHalted && this.consumeThreshold("powerOffAfterRecords"))
      this.sensor.interruptPower();
    if (this.isHalted || this.consumeThreshold("silenceAfterRecords"))
      return [];

    const index = this.frameIndex++;
    this.sentRecordCount += recordCount;
    let values = [
      consumeIndex(faults.truncateFrames, index)
        ? value.subarray(0, Math.ceil(value.length / 2))
        : value,
    ];
    if (consumeIndex(faults.repeatFrames, index))
      values = [...values, ...values];
    if (consumeIndex(faults.dropFrames, index)) values = [];
    if (consumeIndex(faults.reorderFrames, index)) {
      this.delayedValues.push(...values);
      return [];
    }
    return [...values, ...this.takeDelayedValues()];
  }

  takeDelayedValues(): Uint8Array[] {
    return this.isHalted ? [] : this.delayedValues.splice(0);
  }

  private consumeThreshold(
    fault: "powerOffAfterRecords" | "silenceAfterRecords",
  ): boolean {
    const { faults } = this.sensor.spec;
    if (this.sentRecordCount < (faults[fault] ?? Infinity)) return false;
    faults[fault] = undefined;
    this.isHalted = true;
    return true;
  }
}

/** Streams a history response with faults applied, or the scenario's `replay` in its place. */
export function* streamHistory(
  sensor: SimulatedSensor,
  characteristicUuid: string,
  frames: Iterable<HistoryFrame>,
): Generator<Notification> {
  if (sensor.spec.replay) {
    for (const hex of sensor.spec.replay)
      yield { characteristicUuid, value: hexToBytes(hex) };
    return;
  }
  const injector = new FaultInjector(sensor);
  for (const frame of frames) {
    for (const value of injector.processFrame(frame))
      yield { characteristicUuid, value };
    if (injector.isHalted) return;
  }
  for (const value of injector.takeDelayedValues())
    yield { characteristicUuid, value };
}
