import type { FileService } from "@/types/platform/services.types";
import { assertNotAborted } from "@/utils/async/appError";

interface GeneratedFile {
  fileName: string;
  mimeType: string;
  signal: AbortSignal;
  generateContent(writeBytes: (bytes: Uint8Array) => void): Promise<void>;
}

/** Streams a file and shares it. After a failure or an abort, nothing is shared and the file is deleted. */
export async function shareGeneratedFile(
  files: FileService,
  { fileName, mimeType, signal, generateContent }: GeneratedFile,
): Promise<void> {
  const file = files.createFile(fileName);
  try {
    await generateContent((bytes) => {
      assertNotAborted(signal);
      file.writeBytes(bytes);
    });
    assertNotAborted(signal);
    await file.shareFile(mimeType);
  } catch (error) {
    file.deleteFile();
    throw error;
  }
}
