import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { getDocumentAsync } from "expo-document-picker";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { buildFileName } from "@/service/export/fileName";
import { inspectLogFile } from "@/service/import/inspectLogFile";
import {
  deleteExpiredExports,
  deletePickedCopies,
  fileService,
} from "@/service/platform/files.service";
import { fileLogStore } from "@/service/platform/logStore.service";
import { fakeFileSystem } from "@/tests/support/phone/fakeFileSystem";

jest.mock(
  "expo-file-system",
  () =>
    jest.requireActual("@/tests/support/phone/fakeFileSystem").fakeFileSystem,
);
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const { File, Paths } = fakeFileSystem;
const HOUR_MS = 3_600_000;
let sharedFile;

beforeEach(() => {
  Paths.cache.create({ intermediates: true });
  // Like Android, this accepts only the `file:` URL of an existing file.
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const { name, path } = new File(uri);
    sharedFile = { name, mimeType, text: readFileSync(path, "utf8") };
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  Paths.cache.delete();
});

function countCachedFiles() {
  return readdirSync(Paths.cache.path, {
    recursive: true,
    withFileTypes: true,
  }).filter((entry) => entry.isFile()).length;
}

function writeCachedFile(name, text) {
  const file = new File(Paths.cache, name);
  writeFileSync(file.path, text);
  return file;
}

function writeExport(fileName = "log.csv") {
  const file = fileService.createFile(fileName);
  for (const page of ["first,", "second"]) file.writeBytes(Buffer.from(page));
  return file;
}

test("a streamed file is shared whole, under a name that Android accepts", async () => {
  await writeExport(
    buildFileName([{ name: "Lab [2]|A/B" }], { from: 0, to: 0 }, "csv"),
  ).shareFile("text/csv");
  expect(sharedFile).toEqual({
    name: "Lab _2__A_B_1970-01-01_1970-01-01.csv",
    mimeType: "text/csv",
    text: "first,second",
  });
});

test("a deleted export leaves no file", () => {
  writeExport().deleteFile();
  expect(countCachedFiles()).toBe(0);
});

test.each([
  [23, 1],
  [25, 0],
])(
  "a launch %p hours after sharing leaves %p files",
  async (hourCount, expectedCount) => {
    await writeExport().shareFile("text/csv");
    const launchTimeMs = Date.now() + hourCount * HOUR_MS;
    jest.spyOn(Date, "now").mockReturnValue(launchTimeMs);
    await deleteExpiredExports();
    expect(countCachedFiles()).toBe(expectedCount);
  },
);

test("a printed report is shared under its own name", async () => {
  printToFileAsync.mockImplementation(async ({ html, width }) =>
    writeCachedFile("random.pdf", `${html} at ${width}`),
  );
  await fileService.sharePdf("report", "Depot.pdf", "A4");
  expect(sharedFile).toEqual({
    name: "Depot.pdf",
    mimeType: "application/pdf",
    text: "report at 595",
  });
});

test.each([
  ["A4", 595, 842],
  ["Letter", 612, 792],
])(
  "printing on %s sets the page size, margins and a fixed text zoom",
  async (paperSize, width, height) => {
    printToFileAsync.mockResolvedValue(writeCachedFile("random.pdf", ""));
    await fileService.sharePdf("report", "Depot.pdf", paperSize);
    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: "report",
      width,
      height,
      margins: { left: 40, right: 40, top: 40, bottom: 40 },
      textZoom: 100,
    });
  },
);

test("a log is empty until it is written", () => {
  fileLogStore.writeLog("errors", "entry");
  expect(["errors", "bluetooth"].map(fileLogStore.readLog)).toEqual([
    "entry",
    "",
  ]);
});

describe("a picked file", () => {
  beforeEach(() =>
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [writeCachedFile("copy", "0123456789")],
    }),
  );

  test("is read by range", async () => {
    expect(String(await (await fileService.pickFile()).readBytes(3, 4))).toBe(
      "3456",
    );
  });

  test("has its cached copy deleted at the next launch, if it was never closed", async () => {
    await fileService.pickFile();
    await deletePickedCopies();
    expect(countCachedFiles()).toBe(0);
  });

  test("has its cached copy deleted when it is closed", async () => {
    (await fileService.pickFile()).closeFile();
    expect(countCachedFiles()).toBe(0);
  });
});

test.each(["utf8", "utf16le"])(
  "a picked log in %s is read",
  async (encoding) => {
    const text = "\ufeffTime\tTemp (°C)\n2026-01-20 10:00\t4.5\n";
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [writeCachedFile("copy", Buffer.from(text, encoding))],
    });
    const control = {
      signal: new AbortController().signal,
      onProgress: () => undefined,
    };
    const { channels } = await inspectLogFile(
      await fileService.pickFile(),
      {},
      control,
    );
    expect(channels).toMatchObject([
      { columnName: "Temp (°C)", maxTemperature: 450 },
    ]);
  },
);
