import { useEffect, useState } from "react";
import { openFacade, type Facade } from "@/service/facade";
import { createAppStore, type AppStore } from "@/store/appStore";
import type { ErrorInfo } from "@/types/common/error.types";
import type { Services } from "@/types/platform/services.types";
import { getErrorInfo, ignoreError } from "@/utils/async/appError";

type StartupResult = { facade: Facade; store: AppStore } | { error: ErrorInfo };

/** Opens the database and builds the services and the store. `result` is null until that has ended. */
export function useStartup(services: Services) {
  const [result, setResult] = useState<StartupResult | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const creation = openFacade(services);
    creation
      .then((facade) => setResult({ facade, store: createAppStore(facade) }))
      .catch((error: unknown) => setResult({ error: getErrorInfo(error) }));
    return () =>
      void creation.then(({ system }) => system.dispose()).catch(ignoreError);
  }, [services, attemptCount]);

  return { result, retryStartup: () => setAttemptCount(attemptCount + 1) };
}
