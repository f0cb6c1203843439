import { max, range } from "d3-array";
import { encodeUtf8 } from "@/utils/binary/bytes";

// Offsets and values are those of SQLite's "Database File Format".
const HEADER_SIZE = 100;
const INTERIOR_PAGE_TYPE = 0x05;
const MIN_PAGE_SIZE = 512;
/** The cell pointers that fit the smallest page. */
const MAX_POINTER_COUNT = 200;

/** Cells fill a page from its end, so the highest cell pointer lies in its upper half. */
function inferPageSize(page: DataView): number {
  const pointersOffset =
    HEADER_SIZE + (page.getUint8(HEADER_SIZE) === INTERIOR_PAGE_TYPE ? 12 : 8);
  const pointerCount = Math.min(
    page.getUint16(HEADER_SIZE + 3),
    MAX_POINTER_COUNT,
  );
  const highestPointer =
    max(range(pointerCount), (index) =>
      page.getUint16(pointersOffset + 2 * index),
    ) ?? 0;
  return Math.max(MIN_PAGE_SIZE, 2 ** Math.ceil(Math.log2(highestPointer + 1)));
}

/** Returns a valid header for the file that starts with `firstBytes`. Its page count of zero makes SQLite use the file's size. */
export function rebuildHeader(firstBytes: Uint8Array): Uint8Array {
  const page = new Uint8Array(MIN_PAGE_SIZE);
  page.set(firstBytes.subarray(0, MIN_PAGE_SIZE));
  const header = new Uint8Array(HEADER_SIZE);
  const view = new DataView(header.buffer);
  header.set(encodeUtf8("SQLite format 3"));
  view.setUint16(16, inferPageSize(new DataView(page.buffer)));
  header.set([2, 2, 0, 64, 32, 32], 18); // WAL mode, no reserved bytes, the fixed payload fractions
  view.setUint32(44, 4); // Schema format
  view.setUint32(56, 1); // UTF-8
  return header;
}
