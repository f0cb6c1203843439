import type { AppCore } from "@/service/appCore";
import { exposeReadOnly } from "@/utils/async/observable";

export function createDownloadFacade({ downloads }: AppCore) {
  return {
    jobs: exposeReadOnly(downloads.jobs),
    downloadHistory: (options: { hasConsent: boolean }) =>
      downloads.downloadHistory(options),
    cancelDownload: () => downloads.cancelDownload(),
  };
}
