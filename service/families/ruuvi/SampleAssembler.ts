import { max } from "d3-array";
import type { LogRecord } from "@/types/history/log.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import type { LogValue } from "./protocol";

/** The tag rebuilds its stamps from each request, so two responses differ by a few seconds throughout. */
export const MAX_JITTER_SECONDS = 5;

/** Joins the per-quantity messages of one log response into records, whose positions are negated ages. */
export class SampleAssembler {
  private readonly samples = new Map<UnixSeconds, LogRecord>();
  private openSample: LogRecord | undefined;

  constructor(private readonly requestTime: UnixSeconds) {}

  /** Returns the previous sample when `message` starts another. */
  addValue({ quantity, timestamp, value }: LogValue): LogRecord[] {
    if (quantity === "pressure") return [];
    const position = timestamp - this.requestTime;
    const sample = this.samples.get(timestamp) ?? {
      position,
      sensorTime: position,
      temperature: null,
      humidity: null,
      batteryPercent: null,
    };
    sample[quantity] = value;
    this.samples.set(timestamp, sample);
    const finished = sample === this.openSample ? [] : this.takeOpenSample();
    this.openSample = sample;
    return finished;
  }

  takeOpenSample(): LogRecord[] {
    const samples = this.openSample ? [{ ...this.openSample }] : [];
    this.openSample = undefined;
    return samples;
  }

  /** True when a later response has no value that this one lacks, apart from what was logged since. */
  includesResponse(later: SampleAssembler): boolean {
    const newestTime = max(this.samples.keys(), (timestamp) =>
      timestamp <= this.requestTime + MAX_JITTER_SECONDS ? timestamp : null,
    );
    const endTime = Math.max(
      this.requestTime,
      (newestTime ?? 0) + MAX_JITTER_SECONDS,
    );
    const laterSamples = [...later.samples].filter(
      ([timestamp]) => timestamp <= endTime,
    );
    for (
      let jitter = -MAX_JITTER_SECONDS;
      jitter <= MAX_JITTER_SECONDS;
      jitter++
    ) {
      const includesAll = laterSamples.every(
        ([timestamp, { temperature, humidity }]) => {
          const sample = this.samples.get(timestamp + jitter);
          return (
            (temperature === null || sample?.temperature === temperature) &&
            (humidity === null || sample?.humidity === humidity)
          );
        },
      );
      if (includesAll) return true;
    }
    return false;
  }
}
