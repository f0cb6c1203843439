import type { FileService } from "@/types/platform/services.types";
import { assertNotAborted } from "@/utils/async/appError";

interface GeneratedFile {
  fileName: string;
  mimeType: string;
  signal: AbortSignal;
  generateContent(writeBytes: (bytes: Uint8Array) => void): Promise<void>;
}

/** Streams a file, and resolves to a function that shares it. After a failure or an abort, the file is deleted. */
export async function generateFile(
  files: FileService,
  { fileName, mimeType, signal, generateContent }: GeneratedFile,
): Promise<() => Promise<void>> {
  const file = files.createFile(fileName);

  async function runOrDeleteFile(
    operation: () => Promise<void>,
  ): Promise<void> {
    try {
      assertNotAborted(signal);
      await operation();
    } catch (error) {
      file.deleteFile();
      throw error;
    }
  }

  await runOrDeleteFile(() =>
    generateContent((bytes) => {
      assertNotAborted(signal);
      file.writeBytes(bytes);
    }),
  );
  return () => runOrDeleteFile(() => file.shareFile(mimeType));
}

export async function shareGeneratedFile(
  files: FileService,
  file: GeneratedFile,
): Promise<void> {
  const shareFile = await generateFile(files, file);
  await shareFile();
}
