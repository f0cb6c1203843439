import { useEffect } from "react";

/** Calls the loaders after mounting, so that no tap waits for their modules. Input is handled between two. */
export function useModulePreload(loaders: (() => unknown)[]): void {
  useEffect(() => {
    const remainingLoaders = [...loaders];
    let timer = setTimeout(runNextLoader);
    function runNextLoader(): void {
      remainingLoaders.shift()?.();
      if (remainingLoaders.length > 0) timer = setTimeout(runNextLoader);
    }
    return () => clearTimeout(timer);
  }, [loaders]);
}
