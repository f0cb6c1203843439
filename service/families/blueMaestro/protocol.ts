// Sources: the maker's published iOS app and msupply-ble-service. Integers are big-endian.
import { encodeUtf8 } from "@/utils/binary/bytes";

const HEADER_LENGTH = 15;
const HEADER_END = 0x3a;
const SERIES_END = 0x2c2c;
const TRANSFER_END = 0x2e;

export const LOG_REQUEST = encodeUtf8("*logall");

export interface Transfer {
  recordCount: number;
  /** The number of the newest record, counted from 1. */
  overallCount: number;
  /** Tenths, oldest first: temperature, then humidity and a third quantity where the model has them. */
  series: number[][];
}

function parseHeader(value: DataView): Transfer | undefined {
  if (
    value.byteLength !== HEADER_LENGTH ||
    value.getUint8(HEADER_LENGTH - 1) !== HEADER_END
  )
    return undefined;
  return {
    recordCount: value.getUint16(2),
    overallCount: value.getUint16(4),
    series: [],
  };
}

/** Collects the notifications that answer `LOG_REQUEST`. They have no numbers, so only lengths can be checked. */
export class TransferAssembler {
  transfer?: Transfer;
  private values: number[] = [];

  constructor(private readonly seriesCount: number) {}

  /** Counts each value as a share of its record. */
  countReceivedRecords(): number {
    const { series = [], recordCount = 0 } = this.transfer ?? {};
    return Math.floor(
      (series.length * recordCount + this.values.length) / this.seriesCount,
    );
  }

  addNotification(value: DataView): "partial" | "complete" | "damaged" {
    if (!this.transfer) {
      this.transfer = parseHeader(value);
      return this.transfer ? "partial" : "damaged";
    }
    const { recordCount, series } = this.transfer;
    for (let offset = 0; offset < value.byteLength; offset += 2) {
      const endsTransfer = value.getUint8(offset) === TRANSFER_END;
      if (!endsTransfer && offset + 2 > value.byteLength) return "damaged";
      const endsSeries = endsTransfer || value.getUint16(offset) === SERIES_END;
      if (endsSeries !== (this.values.length === recordCount)) return "damaged";
      if (!endsSeries) {
        this.values.push(value.getInt16(offset));
        continue;
      }
      series.push(this.values);
      this.values = [];
      if (series.length === this.seriesCount) return "complete";
      return endsTransfer ? "damaged" : "partial";
    }
    return "partial";
  }
}
