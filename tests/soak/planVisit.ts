const FRAME_FAULTS = [
  "dropFrames",
  "repeatFrames",
  "reorderFrames",
  "truncateFrames",
];
const INTERRUPTIONS = [
  "cancel",
  "kill",
  "bluetoothOff",
  "outOfRange",
  "diskFull",
];

function planFaultyAttempt({ pickInteger, pickItem, pickChance }, recordCount) {
  const faults = {};
  for (let count = pickInteger(0, 3); count > 0; count--) {
    const frameIndex = pickInteger(0, pickItem([3, 12, recordCount]));
    const indexes = (faults[pickItem(FRAME_FAULTS)] ??= []);
    // A repeated index would damage the checking response in the same way, which no protocol reveals.
    if (!indexes.includes(frameIndex)) indexes.push(frameIndex);
  }
  if (pickChance(0.35)) {
    const fault = pickItem(["powerOffAfterRecords", "silenceAfterRecords"]);
    faults[fault] = pickInteger(0, recordCount);
  }
  if (!pickChance(0.35)) return { faults };
  return {
    faults,
    interruption: pickItem(INTERRUPTIONS),
    interruptAfterMs: pickInteger(0, pickItem([40, 8 * recordCount])),
  };
}

/** A visit makes its faulty attempts, then retries until a download is done, unless the user gives up. */
export function planVisit(sampler, { phoneCount, maxRecordCount }) {
  const { pickInteger, pickItem, pickChance } = sampler;
  const faultyAttempts = Array.from({ length: pickItem([0, 0, 1, 2]) }, () =>
    planFaultyAttempt(sampler, maxRecordCount),
  );
  return {
    type: "visit",
    phone: pickInteger(0, phoneCount - 1),
    phoneClockOffsetS: 0,
    faultyAttempts,
    givesUp: faultyAttempts.length > 0 && pickChance(0.3),
  };
}
