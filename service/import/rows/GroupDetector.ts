import { sum } from "d3-array";
import { isLabel } from "@/service/import/cells/labelCell";
import {
  normalizeWords,
  STATUS_VALUE,
} from "@/service/import/layout/vocabulary";
import type { GroupColumn } from "@/types/import/logFile.types";
import type { DeviceCandidate } from "@/types/import/logPreview.types";
import type { Hundredths, UnixSeconds } from "@/types/sensor/measurement.types";

/** A column with more distinct values is an id or a measurement. */
const MAX_GROUP_COUNT = 200;
const EXAMPLE_COUNT = 3;
const MIN_INTERLEAVED_FRACTION = 0.2;
/** How much smoother the temperature must be within the groups than across them. */
const SMOOTHNESS_FACTOR = 3;
/** 1 °C. A smaller step between groups can be one sensor's resolution. */
export const MIN_JUMP = 100;
/** A number that returns after shorter runs than this, on average, is a measurement or a state. */
const MIN_BLOCK_ROW_COUNT = 20;
const FLAG_VALUES = ["0", "1"];

/** The rows that share a value. The time and temperature are those of the latest. */
interface Group {
  time: UnixSeconds;
  temperature: Hundredths;
  rowCount: number;
  successor?: Group;
}

/** Groups rows by one column's value, and judges whether the groups could be devices. */
export class GroupDetector {
  private readonly groups = new Map<string, Group>();
  private previous: Group | undefined;
  private rowCount = 0;
  /** Changes of group at which the time does not advance. */
  private restartCount = 0;
  /** Changes to a group that has earlier rows. */
  private returnCount = 0;
  /** Returns that follow the same group as the time before. */
  private cycleCount = 0;
  private stepSumWithinGroups = 0;
  private stepSumAcrossGroups = 0;
  private maxStepWithinRuns = 0;
  private minStepBetweenRuns = Infinity;

  constructor(
    private readonly candidate: DeviceCandidate,
    private readonly direction: number,
  ) {}

  /** True when the groups repeat each other's times, take turns, or each follow a temperature of their own. */
  get hasSeparateSeries(): boolean {
    const { groups, rowCount } = this;
    return (
      this.restartCount >= groups.size / 2 ||
      this.cycleCount >= (rowCount - groups.size) / 2 ||
      (this.returnCount >= rowCount * MIN_INTERLEAVED_FRACTION &&
        this.stepSumWithinGroups * SMOOTHNESS_FACTOR < this.stepSumAcrossGroups)
    );
  }

  /** The fraction of runs at whose start the time does not advance. */
  get restartFraction(): number {
    return this.restartCount / (this.groups.size + this.returnCount);
  }

  /** True when the temperature jumps at every change of group. */
  private get hasJumpsBetweenRuns(): boolean {
    return this.minStepBetweenRuns > Math.max(MIN_JUMP, this.maxStepWithinRuns);
  }

  /** True when most cells are empty and no value fills a block, as with a counter that only some rows have. */
  private get isSparse(): boolean {
    const rowCounts = [...this.groups].flatMap(([value, { rowCount }]) =>
      isLabel(value) ? rowCount : [],
    );
    return (
      sum(rowCounts) < this.rowCount / 2 &&
      Math.max(...rowCounts) < MIN_BLOCK_ROW_COUNT
    );
  }

  /** True when the groups follow each other in time. A flag that returns to its earlier value does not count. */
  private get hasConsecutiveBlocks(): boolean {
    const { groups, returnCount, rowCount } = this;
    if (returnCount === 0) return true;
    const isFlag = [...groups.keys()].every((key) => FLAG_VALUES.includes(key));
    const runCount = groups.size + returnCount;
    return !isFlag && rowCount / runCount >= MIN_BLOCK_ROW_COUNT;
  }

  /** Names are reason enough to ask. Without separate series, numbers need blocks or jumps, and statuses need both. */
  get mayNameDevices(): boolean {
    const { size } = this.groups;
    if (
      size < 2 ||
      size >
        Math.min(
          MAX_GROUP_COUNT,
          Math.ceil(this.rowCount / this.candidate.minGroupSize),
        )
    )
      return false;
    const values = [...this.groups.keys()]
      .map(normalizeWords)
      .filter((value) => !STATUS_VALUE.test(value));
    if (values.length === 0) return false;
    if (this.candidate.hasDeviceName || this.hasSeparateSeries) return true;
    if (this.candidate.isStatus)
      return (
        this.returnCount === 0 &&
        this.hasJumpsBetweenRuns &&
        // Remarks and alarms leave ordinary rows empty.
        [...this.groups.keys()].every(isLabel)
      );
    const hasNames = values.some((value) => /[^\d ]/.test(value));
    const holdsRemarks = this.candidate.isUnnamed && this.isSparse;
    return (
      (hasNames && !holdsRemarks) ||
      (this.hasConsecutiveBlocks && !this.isSparse) ||
      this.hasJumpsBetweenRuns
    );
  }

  describeColumn(): GroupColumn {
    const { index, name } = this.candidate;
    const examples = [...this.groups.keys()]
      .filter(Boolean)
      .slice(0, EXAMPLE_COUNT);
    return { index, name, examples };
  }

  addRow(cells: string[], time: UnixSeconds, temperature: Hundredths): void {
    const { groups, previous } = this;
    if (groups.size > MAX_GROUP_COUNT) return;
    const value = (cells[this.candidate.index] ?? "").trim();
    const known = groups.get(value);
    const group = known ?? { time, temperature, rowCount: 0 };
    if (!known) groups.set(value, group);
    const step = Math.abs(temperature - (previous ?? group).temperature);
    if (previous === group)
      this.maxStepWithinRuns = Math.max(this.maxStepWithinRuns, step);
    else if (previous) {
      this.minStepBetweenRuns = Math.min(this.minStepBetweenRuns, step);
      if ((time - previous.time) * this.direction <= 0) this.restartCount++;
      if (known) this.countReturn(previous, known, temperature);
      previous.successor = group;
    }
    group.rowCount++;
    group.time = time;
    group.temperature = temperature;
    this.previous = group;
    this.rowCount++;
  }

  private countReturn(
    previous: Group,
    group: Group,
    temperature: Hundredths,
  ): void {
    this.returnCount++;
    if (previous.successor === group) this.cycleCount++;
    this.stepSumWithinGroups += Math.abs(temperature - group.temperature);
    this.stepSumAcrossGroups += Math.abs(temperature - previous.temperature);
  }
}
