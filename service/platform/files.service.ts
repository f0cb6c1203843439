import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { PAGE_MARGIN, PAGE_SIZES } from "@/constants/export";
import type {
  FileService,
  OutputFile,
  PaperSize,
  PickedFile,
} from "@/types/platform/services.types";

const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

/** iOS only. Android takes the margins from the document's `@page` rule. */
const PAGE_MARGINS = {
  left: PAGE_MARGIN,
  right: PAGE_MARGIN,
  top: PAGE_MARGIN,
  bottom: PAGE_MARGIN,
};

function getExportRoot(): Directory {
  return new Directory(Paths.cache, "exports");
}

/** Each export has its own directory, so that it never overwrites a file that another app is still reading. */
function createExportDirectory(): Directory {
  const directory = new Directory(getExportRoot(), String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** Android apps read a shared file after the share sheet has closed, so it is deleted at a later launch. */
export async function deleteExpiredExports(): Promise<void> {
  const exportRoot = getExportRoot();
  if (!exportRoot.exists) return;
  for (const entry of exportRoot.list()) {
    if (Date.now() - Number(entry.name) > EXPORT_RETENTION_MS) entry.delete();
  }
}

function createFile(fileName: string): OutputFile {
  const directory = createExportDirectory();
  const file = new File(directory, fileName);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  let isOpen = true;
  function closeHandle() {
    if (isOpen) handle.close();
    isOpen = false;
  }
  return {
    writeBytes: (bytes) => handle.writeBytes(bytes),
    async shareFile(mimeType) {
      closeHandle();
      await shareAsync(file.uri, { mimeType });
    },
    deleteFile() {
      closeHandle();
      directory.delete();
    },
  };
}

async function sharePdf(
  html: string,
  fileName: string,
  paperSize: PaperSize,
): Promise<void> {
  const { uri } = await printToFileAsync({
    html,
    ...PAGE_SIZES[paperSize],
    margins: PAGE_MARGINS,
    // Android would otherwise scale the text by the system's font size.
    textZoom: 100,
  });
  // The printer gives its output a random name.
  const namedFile = new File(createExportDirectory(), fileName);
  await new File(uri).move(namedFile);
  await shareAsync(namedFile.uri, { mimeType: "application/pdf" });
}

function getPickedDirectory(): Directory {
  return new Directory(Paths.cache, "picked");
}

/** Deletes the copies that were still open when the app was killed. */
export async function deletePickedCopies(): Promise<void> {
  const directory = getPickedDirectory();
  if (directory.exists) directory.delete();
}

async function pickFile(): Promise<PickedFile | null> {
  const result = await getDocumentAsync({ copyToCacheDirectory: true });
  if (result.canceled) return null;
  const [{ uri, name }] = result.assets;
  const directory = getPickedDirectory();
  directory.create({ intermediates: true, idempotent: true });
  const cachedCopy = new File(directory, String(Date.now()));
  await new File(uri).move(cachedCopy);
  const handle = cachedCopy.open(FileMode.ReadOnly);
  return {
    name,
    byteLength: cachedCopy.size,
    async readBytes(offset, byteCount) {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    closeFile() {
      handle.close();
      cachedCopy.delete();
    },
  };
}

export const fileService: FileService = { createFile, sharePdf, pickFile };
