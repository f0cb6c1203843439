import type { AppCore } from "@/service/appCore";

/** A task is started by a command of its own subject. */
export function createTaskFacade({ tasks }: AppCore) {
  const { states, cancelTask, dismissTask } = tasks;
  return { states, cancelTask, dismissTask };
}
