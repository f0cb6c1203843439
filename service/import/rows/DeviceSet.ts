import { sort } from "d3-array";
import { getColumnsKey } from "@/service/import/layout/rangeColumns";
import { createRefusal } from "@/service/import/refusal";
import type { GroupColumn } from "@/types/import/logFile.types";
import type { ReadPlan } from "@/types/import/logPreview.types";
import { ChannelBuffer } from "./ChannelBuffer";
import { createDayPeriodCheck } from "./dayPeriodCheck";
import { GroupDetector } from "./GroupDetector";
import { WallTimeConverter } from "./WallTimeConverter";
import { createOffsetChangeLookup } from "./zoneOffsets";

const MAX_CHANNELS = 200;
/** The apostrophe that keeps a spreadsheet from running a name as a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;

interface Device {
  converter: WallTimeConverter;
  checkDayPeriod(wallTime: number, line: number): void;
  groupDetectors: GroupDetector[];
  /** In the order of the plan's channels. */
  buffers: ChannelBuffer[];
}

function normalizeLabel(cell = ""): string {
  return cell.trim().replaceAll("\u00a0", " ");
}

/** Holds the state of each device that a file's rows name. A file that names none has one. */
export class DeviceSet {
  private readonly devices = new Map<string, Device>();
  private readonly getOffsetChange;

  constructor(private readonly plan: ReadPlan) {
    this.getOffsetChange = createOffsetChangeLookup(plan.timeZone);
  }

  listDevices(): Device[] {
    return [...this.devices.values()];
  }

  listBuffers(): ChannelBuffer[] {
    return this.listDevices().flatMap(({ buffers }) => buffers);
  }

  /** Returns the column that most probably splits one of the devices into several. */
  findGroupColumn(): GroupColumn | null {
    const detectors = this.listDevices()
      .flatMap(({ groupDetectors }) => groupDetectors)
      .filter((detector) => detector.mayNameDevices);
    const ranked = sort(
      detectors,
      (detector) => !detector.hasSeparateSeries,
      (detector) => -detector.restartFraction,
    );
    return ranked.at(0)?.describeColumn() ?? null;
  }

  resolveDevice(cells: string[], line: number): Device {
    let key = "";
    for (const index of this.plan.deviceIndexes)
      key += `${normalizeLabel(cells[index])}\n`;
    return this.devices.get(key) ?? this.addDevice(key, cells, line);
  }

  private addDevice(key: string, cells: string[], line: number): Device {
    const { channels, deviceIndexes, deviceCandidates, direction } = this.plan;
    const channelCount = (this.devices.size + 1) * channels.length;
    if (channelCount > MAX_CHANNELS)
      throw createRefusal(
        "tooManyChannels",
        line,
        `channelCount=${channelCount} exceeds ${MAX_CHANNELS}`,
      );
    const deviceLabels = deviceIndexes.map((index) =>
      normalizeLabel(cells[index]).replace(FORMULA_ESCAPE_PATTERN, ""),
    );
    const device = {
      converter: new WallTimeConverter(this.getOffsetChange, direction),
      checkDayPeriod: createDayPeriodCheck(direction),
      groupDetectors: deviceCandidates.map(
        (candidate) => new GroupDetector(candidate, direction),
      ),
      buffers: channels.map(
        (columns) =>
          new ChannelBuffer({
            id: key + getColumnsKey(columns),
            deviceLabels,
            columnName: columns.name,
          }),
      ),
    };
    this.devices.set(key, device);
    return device;
  }
}
