import type { DownloadJob } from "@/types/history/download.types";

export const NEW_JOB: DownloadJob = {
  state: "running",
  receivedCount: 0,
  expectedCount: null,
  isChecking: false,
  isCancelling: false,
  error: null,
  outcome: null,
};
