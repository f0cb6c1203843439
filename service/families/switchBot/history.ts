import { sum } from "d3-array";
import type { RequestChannel } from "@/types/bluetooth/gatt.types";
import type { PositionRange } from "@/types/history/log.types";
import type {
  HistorySource,
  LogRequest,
  LogState,
} from "@/types/sensor/history.types";
import { clampValue } from "@/utils/number/rounding";
import { getCurrentTime } from "@/utils/time/timeSpan";
import {
  getSampleTime,
  isConsistent,
  PAGE_SIZE,
  type Section,
} from "./protocol";
import { SectionReader } from "./SectionReader";

/** Pages are verified and stored in blocks of this many samples. */
const BLOCK_SIZE = 25 * PAGE_SIZE;

/** Positions run through all sections, from 0 at the oldest sample. */
function buildLogState(sections: Section[]): LogState {
  const extent = {
    firstPosition: 0,
    endPosition: sum(sections, ({ sampleCount }) => sampleCount),
  };
  const newest = sections.at(-1);
  if (!newest) return { ...extent, sensorTime: getCurrentTime() };
  // No command reads the clock, but the newest sample is less than one interval old.
  const { lastTime, intervalSeconds } = newest;
  const sensorTime = clampValue(
    getCurrentTime(),
    lastTime,
    lastTime + intervalSeconds - 1,
  );
  // The reading must precede the samples that are left for the next download.
  const unreadSeconds = Math.max(
    0,
    lastTime - getSampleTime(newest, newest.sampleCount - 1),
  );
  return {
    ...extent,
    sensorTime: sensorTime - unreadSeconds,
    readAtMs: Date.now() - unreadSeconds * 1000,
    precisionSeconds: intervalSeconds,
  };
}

/** Writes the part of a section that lies in `range`. Resolves to false when a block could not be verified. */
async function transferSection(
  reader: SectionReader,
  request: LogRequest,
  section: Section & { firstPosition: number },
  range: PositionRange,
): Promise<boolean> {
  const firstIndex = Math.max(0, range.from - section.firstPosition);
  const endIndex = Math.min(
    section.sampleCount,
    range.to - section.firstPosition,
  );
  if (firstIndex >= endIndex) return true;
  for (
    let index = firstIndex - (firstIndex % PAGE_SIZE);
    index < endIndex;
    index += BLOCK_SIZE
  ) {
    const samples = await reader.readBlock(
      section,
      index,
      Math.min(endIndex, index + BLOCK_SIZE),
    );
    if (!samples) return false;
    await request.writeRecords(
      samples.map((sample, offset) => ({
        ...sample,
        position: section.firstPosition + index + offset,
        sensorTime: getSampleTime(section, index + offset),
        batteryPercent: null,
      })),
    );
  }
  return true;
}

export function createHistorySource(channel: RequestChannel): HistorySource {
  return {
    // The clock is inferred from the newest sample, so it appears to stop whenever logging does.
    traits: { powerLoss: "clockStops", numbering: "index" },
    // A late answer could be taken for that of a later request.
    stopsOnlyOnDisconnect: true,
    isUnconfirmed: true,
    async requestRecords(request) {
      const reader = new SectionReader(channel, request.signal);
      const described = await reader.listSections();
      if (!described) return;
      const sections: Section[] = [];
      for (const section of described) {
        const sampleCount = await reader.countReadableSamples(section);
        if (sampleCount === null) return;
        sections.push({ ...section, sampleCount });
      }

      const state = buildLogState(sections);
      const range = request.selectRange(state);
      request.beginTransfer(state, range.to - range.from);
      if (!described.every(isConsistent)) request.reportFailedCheck();
      let firstPosition = 0;
      for (const section of sections) {
        if (
          !(await transferSection(
            reader,
            request,
            { ...section, firstPosition },
            range,
          ))
        )
          return;
        firstPosition += section.sampleCount;
      }
    },
  };
}
