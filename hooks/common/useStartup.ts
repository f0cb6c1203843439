import { useEffect, useState } from "react";
import { createAppCore, type AppCore } from "@/service/appCore";
import { createAppStore } from "@/store/appStore";
import type { ErrorInfo } from "@/types/common/error.types";
import type { Services } from "@/types/platform/services.types";
import { getErrorInfo, ignoreError } from "@/utils/async/appError";

type StartupResult =
  | { core: AppCore; store: ReturnType<typeof createAppStore> }
  | { error: ErrorInfo };

/** Opens the database and builds the services and the store. `result` is null until that has ended. */
export function useStartup(services: Services) {
  const [result, setResult] = useState<StartupResult | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const creation = createAppCore(services);
    creation
      .then((core) => setResult({ core, store: createAppStore(core) }))
      .catch((error: unknown) => setResult({ error: getErrorInfo(error) }));
    return () =>
      void creation.then((core) => core.dispose()).catch(ignoreError);
  }, [services, attemptCount]);

  return { result, retryStartup: () => setAttemptCount(attemptCount + 1) };
}
