import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { cancelJobs, enqueueJob } from "@/service/database/job.queries";
import { JobRunner } from "@/service/jobs/JobRunner";
import { openStorage } from "@/service/storageContext";

let database;
let runner;
let failingLabel;

/** Inserts `<input>0` to `<input>3`, one a slice. */
const JOB = {
  name: "insertLabels",
  steps: [
    {
      async runSlice(sql, prefix, cursor) {
        const index = cursor ?? 0;
        await sql.runStatement("INSERT INTO output VALUES (?)", [
          prefix + index,
        ]);
        if (prefix + index === failingLabel) throw new Error("disk is full");
        return index < 3
          ? { cursor: index + 1, fraction: (index + 1) / 4 }
          : null;
      },
    },
  ],
};

const addJob = (queue, prefix) =>
  database.runTransaction((sql) => enqueueJob(sql, queue, JOB, prefix));

async function readOutput() {
  const rows = await database.runRead((sql) =>
    sql.queryRows("SELECT label FROM output"),
  );
  return rows.map(({ label }) => label).join(" ");
}

beforeEach(async () => {
  const sql = openNodeSqlite();
  ({ database } = await openStorage(sql));
  await sql.executeScript("CREATE TABLE output (label TEXT)");
  runner = new JobRunner(database, [JOB]);
  failingLabel = null;
  await addJob("first", "a");
});

test("the jobs of a queue run in order, also for two callers", async () => {
  await addJob("first", "b");
  await Promise.all([runner.runQueue("first"), runner.runQueue("first")]);
  expect(await readOutput()).toBe("a0 a1 a2 a3 b0 b1 b2 b3");
});

test("a read does not wait for the whole job", async () => {
  let firstRead;
  await runner.runQueue("first", () => (firstRead ??= readOutput()));
  expect(await firstRead).toBe("a0");
});

test("progress is reported after each slice", async () => {
  const fractions = [];
  await runner.runQueue("first", (fraction) => fractions.push(fraction));
  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

test("a failed job resumes at the slice that failed", async () => {
  failingLabel = "a2";
  await expect(runner.runQueue("first")).rejects.toThrow("disk is full");
  failingLabel = null;
  await new JobRunner(database, [JOB]).runAllQueues();
  expect(await readOutput()).toBe("a0 a1 a2 a3");
});

test("a failing queue does not stop another", async () => {
  failingLabel = "a0";
  await addJob("second", "b");
  await expect(runner.runAllQueues()).rejects.toThrow("disk is full");
  expect(await readOutput()).toBe("b0 b1 b2 b3");
});

test("a job that is cancelled while its cursor is prepared runs no slice", async () => {
  async function prepareCursor() {
    await database.runTransaction((sql) => cancelJobs(sql, "first", JOB));
    return 2;
  }
  const steps = [{ ...JOB.steps[0], prepareCursor }];
  await new JobRunner(database, [{ ...JOB, steps }]).runQueue("first");
  expect(await readOutput()).toBe("");
});

test("a queue is listed as failed until it has finished, whatever the others do", async () => {
  failingLabel = "a2";
  await addJob("second", "a");
  await expect(runner.runAllQueues()).rejects.toThrow("disk is full");
  failingLabel = null;
  await runner.runQueue("second");
  expect(runner.failedQueues.getValue()).toEqual(["first"]);
});
