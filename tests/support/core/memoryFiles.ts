export function createInputFile(bytes) {
  return {
    byteLength: bytes.length,
    readBytes: async (offset, byteCount) =>
      Uint8Array.from(bytes.subarray(offset, offset + byteCount)),
    closeFile: () => undefined,
  };
}

/** A file service that keeps shared files in memory. */
export function createMemoryFiles() {
  const sharedFiles = [];
  const existingFileNames = new Set();
  return {
    sharedFiles,
    existingFileNames,
    createFile(fileName) {
      const chunks = [];
      existingFileNames.add(fileName);
      return {
        writeBytes: (bytes) => void chunks.push(bytes),
        shareFile: async () =>
          void sharedFiles.push({
            fileName,
            text: Buffer.concat(chunks).toString(),
          }),
        deleteFile: () => void existingFileNames.delete(fileName),
      };
    },
    sharePdf: async (html, fileName) =>
      void sharedFiles.push({ fileName, text: html }),
    pickFile: async () => null,
  };
}
