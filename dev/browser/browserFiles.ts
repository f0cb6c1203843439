import { getDocumentAsync } from "expo-document-picker";
import type { FileService } from "@/types/platform/services.types";

/** Sharing saves a download, and a report opens in a new tab for printing. */
export const browserFileService: FileService = {
  createFile(fileName) {
    const parts: Blob[] = [];
    return {
      writeBytes: (bytes) =>
        void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
      async shareFile(mimeType) {
        const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
        Object.assign(document.createElement("a"), {
          href,
          download: fileName,
        }).click();
      },
      deleteFile: () => void parts.splice(0),
    };
  },

  async sharePdf(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: "text/html" })));
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    if (!file) return null;
    return {
      name: file.name,
      byteLength: file.size,
      readBytes: async (offset, byteCount) =>
        new Uint8Array(
          await file.slice(offset, offset + byteCount).arrayBuffer(),
        ),
      closeFile: () => undefined,
    };
  },
};
