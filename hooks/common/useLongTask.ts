import { useFacade } from "@/contexts/FacadeContext";
import { useAppSelector } from "@/store/appStore";
import type { TaskKind } from "@/types/common/task.types";

/** Follows the latest long task of a kind. The task goes on when the screen closes. */
export function useLongTask<Kind extends TaskKind>(kind: Kind) {
  const { tasks } = useFacade();
  return {
    task: useAppSelector((state) => state.tasks[kind]),
    cancelTask: () => tasks.cancelTask(kind),
    dismissTask: () => tasks.dismissTask(kind),
  };
}
