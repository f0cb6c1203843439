import { inspect } from "node:util";
import { START_TIME } from "@/tests/support/virtualTime";
import { listExpectedRecords } from "./expectedRecords";
import { runTrial } from "./runTrial";

const formatValue = (value) =>
  inspect(value, { breakLength: Infinity, compact: true, depth: 4 });

const formatTime = (time) =>
  new Date(time * 1000).toISOString().slice(0, 19).replace("T", " ");

function describeVisit({ phone, phoneClockOffsetS, faultyAttempts }, user) {
  return [
    `Phone ${phone} downloads`,
    phoneClockOffsetS !== 0 && `with its clock ${phoneClockOffsetS} s off`,
    faultyAttempts.length > 0 && `through ${formatValue(faultyAttempts)}`,
    !user.visits.at(-1).isDone && "and gives up",
  ]
    .filter(Boolean)
    .join(" ");
}

const EVENT_DESCRIBERS = {
  wait: ({ intervalCount }) => `${intervalCount} intervals have passed`,
  outage: ({ seconds }) => `New battery, after ${seconds} s without power`,
  setClock: ({ offsetS }) => `Another app sets the clock ${offsetS} s off`,
  setInterval: ({ intervalS }) => `The interval becomes ${intervalS} s`,
  eraseLog: () => "Another app erases the log",
  corruptStamp: () => "One record was stamped years ahead",
  visit: describeVisit,
  deleteHistory: ({ phone }) => `Phone ${phone} deletes the history`,
  restoreBackup: ({ phone, fromPhone }) =>
    `Phone ${phone} restores a backup of phone ${fromPhone}`,
};

/** Returns a line for each run of `[time, label]` entries with one label and an even step. */
function describeRuns(entries) {
  const runs = [];
  for (const [time, label] of entries) {
    const run = runs.at(-1);
    const stepS = time - run?.to;
    if (run?.label === label && Math.abs(stepS - (run.stepS ?? stepS)) <= 3)
      Object.assign(run, { to: time, stepS, count: run.count + 1 });
    else runs.push({ from: time, to: time, label, count: 1 });
  }
  return runs.map(
    ({ from, to, count, label }) =>
      `  ${formatTime(from)} to ${formatTime(to)}  ${count} ${label}`,
  );
}

function describePhone(truth, { visits, storedRecords }) {
  const logged = listExpectedRecords(truth, visits).map((record) => [
    record.trueTime,
    `${record.isRequired ? "required" : "optional"}, allowed error ${record.from - record.trueTime} to ${record.to - record.trueTime} s`,
  ]);
  const stored = storedRecords.map(({ timestamp, isMarked }) => [
    timestamp,
    isMarked ? "marked" : "verified",
  ]);
  return [
    "Logged:",
    ...describeRuns(logged),
    "Stored:",
    ...describeRuns(stored),
  ];
}

/** Runs a trial, and resolves to its events, the state of the last phone checked and the result. */
export async function describeTrial(trial) {
  const lines = [
    `${trial.family}, seed ${trial.seed}: ${trial.climateName} values, ${formatValue(trial.sensor)}`,
    `Phones: ${trial.phones.map(({ platform, mtu }) => `${platform} at MTU ${mtu}`).join(", ")}`,
    `${formatTime(START_TIME)}  Logging starts`,
  ];
  let phoneLines = [];
  const error = await runTrial(trial, (event, truth, user) => {
    const { start, end } = truth.getRetainedRange();
    lines.push(
      `${formatTime(truth.world.getTrueTime())}  ${EVENT_DESCRIBERS[event.type](event, user)} (log: ${start} to ${end})`,
    );
    if (user) phoneLines = describePhone(truth, user);
  }).then(
    () => null,
    (failure) => failure,
  );
  const verdict = error
    ? `FAILED ${error.code === "ERR_ASSERTION" ? error.message : error.stack}`
    : "Passed";
  return { text: [...lines, ...phoneLines, verdict, ""].join("\n"), error };
}
