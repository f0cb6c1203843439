import { createTaskService } from "@/service/tasks/task.service";
import { AppError, createAbortError } from "@/utils/async/appError";

function createTasks() {
  const releaseWakeLock = jest.fn();
  const tasks = createTaskService({ acquireWakeLock: () => releaseWakeLock });
  return {
    tasks,
    releaseWakeLock,
    getState: () => tasks.states.getValue().restore,
  };
}

function rejectOnAbort({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(createAbortError())),
  );
}

test("a task's result stays published until it is dismissed", async () => {
  const { tasks, getState } = createTasks();
  await tasks.runTask("restore", async () => 12);
  expect(getState()).toEqual({ status: "finished", result: 12 });
  tasks.dismissTask("restore");
  expect(getState()).toBeUndefined();
});

test("progress is published once for each whole percent", async () => {
  const { tasks } = createTasks();
  const fractions = [];
  tasks.states.addListener(({ restore }) => fractions.push(restore.fraction));
  await tasks.runTask("restore", async ({ onProgress }) =>
    [0.001, 0.5, 0.501, 0.75].forEach(onProgress),
  );
  expect(fractions).toEqual([0, 0.5, 0.75, undefined]);
});

test("a cancelled task is not reported as failed", async () => {
  const { tasks, getState } = createTasks();
  const completion = tasks.runTask("restore", rejectOnAbort);
  tasks.cancelTask("restore");
  await expect(completion).rejects.toMatchObject({ code: "cancelled" });
  expect(getState()).toEqual({ status: "cancelled" });
});

test("a failed task publishes its error and releases the wake lock", async () => {
  const { tasks, getState, releaseWakeLock } = createTasks();
  const error = new AppError("storageFull", "ENOSPC");
  await expect(
    tasks.runTask("restore", () => Promise.reject(error)),
  ).rejects.toBe(error);
  expect(getState()).toEqual({
    status: "failed",
    error: { code: "storageFull" },
  });
  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});

test("a second task is refused while one runs", async () => {
  const { tasks, getState } = createTasks();
  void tasks.runTask("restore", rejectOnAbort);
  await expect(tasks.runTask("deletion", jest.fn())).rejects.toMatchObject({
    code: "taskBusy",
  });
  expect(getState().status).toBe("running");
});
