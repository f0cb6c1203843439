import path from "node:path";
import { logFile } from "@/locales/en/logFile";
import { getErrorInfo } from "@/utils/async/appError";
import { readLogReport } from "./logReport";

function describeFailure(error: unknown): string {
  const { refusal } = getErrorInfo(error);
  if (!refusal) return String(error);
  const text = logFile.logFile.refusal[refusal.cause];
  return refusal.line === null ? text : `Line ${refusal.line}: ${text}`;
}

const filePaths = process.argv.slice(2);

if (filePaths.length === 1) {
  // npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD.
  readLogReport(path.resolve(process.env.INIT_CWD ?? ".", filePaths[0])).then(
    (report) => console.log(JSON.stringify(report)),
    (error) => {
      console.error(describeFailure(error));
      process.exitCode = 1;
    },
  );
} else {
  console.error("Usage: npm run -s read-log -- <file>");
  process.exitCode = 2;
}
