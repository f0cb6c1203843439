import { AppError } from "@/utils/async/appError";

const BLE_CODE_NAMES = [
  "errorCode",
  "attErrorCode",
  "androidErrorCode",
  "iosErrorCode",
];

/** A `BleError` gives only its codes, since its message and reason can quote the bytes of a write. */
export function formatError(error: unknown): string {
  const fields: Record<string, unknown> = Object(error);
  if (typeof fields.errorCode === "number") {
    const codes = BLE_CODE_NAMES.filter(
      (name) => typeof fields[name] === "number",
    ).map((name) => `${name}=${fields[name]}`);
    return `BleError ${codes.join(" ")}`;
  }
  const summary = String(error);
  const stack = String(fields.stack ?? "").replace(summary, "");
  const code = error instanceof AppError ? ` (code=${error.code})` : "";
  return `${summary}${code}${stack}`;
}
