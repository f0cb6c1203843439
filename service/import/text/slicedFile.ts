import type { InputFile } from "@/types/platform/services.types";
import { createSliceTimer } from "@/utils/async/sliceTimer";

/** Returns a file whose reads give the event loop a turn when one is due. One timer spans all passes over it. */
export function createSlicedFile(file: InputFile): InputFile {
  const yieldIfDue = createSliceTimer();
  return {
    ...file,
    async readBytes(offset, byteCount) {
      await yieldIfDue();
      return file.readBytes(offset, byteCount);
    },
  };
}
