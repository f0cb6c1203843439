import { ignoreTimeout } from "@/service/families/shared/ignoreTimeout";
import type { RequestChannel } from "@/types/bluetooth/gatt.types";
import type { Measurement } from "@/types/sensor/measurement.types";
import { AppError } from "@/utils/async/appError";
import { hasBytes, sliceBytes } from "@/utils/binary/bytes";
import {
  encodeDescribeRequest,
  encodePageRequest,
  isRefusal,
  LIST_REQUEST,
  PAGE_SIZE,
  parseDescription,
  parsePage,
  parseSectionList,
  type Section,
} from "./protocol";

const ANSWER_TIMEOUT_MS = 5000;

function createLengthError(answer: DataView): AppError {
  return new AppError(
    "invalidResponse",
    `An answer has the unexpected byteLength=${answer.byteLength}`,
  );
}

/** Answers name neither their request nor their index, so one request is open at a time. */
export class SectionReader {
  constructor(
    private readonly channel: RequestChannel,
    private readonly signal?: AbortSignal,
  ) {}

  /** Resolves to the section numbers, newest first. */
  async listSectionNumbers(): Promise<number[]> {
    this.channel.discardBuffered();
    const list = await this.sendRequest(LIST_REQUEST);
    const numbers = !isRefusal(list) && parseSectionList(list);
    if (!numbers) throw createLengthError(list);
    return [...new Set(numbers)];
  }

  /** Resolves to the sections that hold samples, oldest first, or to null when a new one has changed their order. */
  async listSections(): Promise<Section[] | null> {
    const sections: Section[] = [];
    const numbers = await this.listSectionNumbers();
    for (const number of numbers) {
      const answer = await this.sendRequest(encodeDescribeRequest(number));
      if (isRefusal(answer)) continue;
      const section = parseDescription(answer, number);
      if (!section) throw createLengthError(answer);
      if (section.sampleCount > 0) sections.unshift(section);
    }
    const [newestNumber] = await this.listSectionNumbers();
    return newestNumber === numbers[0] ? sections : null;
  }

  /** Leaves out a last page that the meter refuses until it is full. Resolves to null after a lost answer. */
  async countReadableSamples(section: Section): Promise<number | null> {
    const { sampleCount } = section;
    const lastPageIndex = sampleCount - (sampleCount % PAGE_SIZE);
    const lastPage = await this.readBlock(section, lastPageIndex, sampleCount);
    return lastPage && lastPageIndex + lastPage.length;
  }

  /** Reads up to `endIndex` or a refusal. Resolves to null unless each sample is known to be at its index. */
  async readBlock(
    section: Section,
    firstIndex: number,
    endIndex: number,
  ): Promise<Measurement[] | null> {
    const samples: Measurement[] = [];
    let isIntact = true;
    let previous: DataView | null = null;
    for (
      let index = firstIndex;
      index < endIndex && isIntact;
      index += PAGE_SIZE
    ) {
      const answer: DataView | null = await this.readPage(
        section,
        index,
        previous,
      );
      previous = answer;
      if (answer && isRefusal(answer)) break;
      const page = (answer && parsePage(answer)) ?? [];
      isIntact = page.length >= Math.min(PAGE_SIZE, endIndex - index);
      samples.push(...page);
    }
    const isVerified = await this.verifyIndexes(section);
    return isIntact && isVerified
      ? samples.slice(0, endIndex - firstIndex)
      : null;
  }

  /** Asks again when a page equals the previous one, whose repetition could stand in for a lost answer. */
  private async readPage(
    section: Section,
    index: number,
    previous: DataView | null,
  ): Promise<DataView | null> {
    const requestPage = () =>
      this.sendRequest(encodePageRequest(section, index)).catch(ignoreTimeout);
    const answer = await requestPage();
    const mayBeRepetition =
      answer && previous && hasBytes(answer, sliceBytes(previous));
    return mayBeRepetition ? requestPage() : answer;
  }

  /**
   * Describes the section again. Answers keep their order, so a late or repeated page shows by
   * preceding the description. A changed first time means that the indexes have slid.
   */
  private async verifyIndexes({
    number,
    firstTime,
  }: Section): Promise<boolean> {
    let answer = await this.sendRequest(encodeDescribeRequest(number));
    const isVerified =
      parseDescription(answer, number)?.firstTime === firstTime;
    while (!isRefusal(answer) && !parseDescription(answer, number))
      answer = await this.readAnswer();
    return isVerified;
  }

  private async sendRequest(request: Uint8Array): Promise<DataView> {
    await this.channel.writeValue(request);
    return this.readAnswer();
  }

  private readAnswer(): Promise<DataView> {
    return this.channel.readNext((answer) => answer, {
      signal: this.signal,
      timeoutMs: ANSWER_TIMEOUT_MS,
    });
  }
}
