const SIX_HOURS = 21_600;

function findPercentile(values, fraction) {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.ceil(sorted.length * fraction) - 1];
}

/** Gives each record `nextAt`, `precedesGap` and `duration`, by the documented rule and nothing else. */
export function addDurations(records) {
  const steps = records
    .slice(1)
    .map((record, index) => record.timestamp - records[index].timestamp);
  return records.map((record, index) => {
    const sides = [
      steps.slice(Math.max(0, index - 50), index),
      steps.slice(index + 1, index + 51),
    ];
    const longSteps = sides.flatMap((side) => findPercentile(side, 0.9) ?? []);
    const [usualStep = 60] = sides.flatMap(
      (side) =>
        findPercentile(
          side.filter((step) => step <= SIX_HOURS),
          0.5,
        ) ?? [],
    );
    const step = steps[index];
    const precedesGap =
      step > SIX_HOURS ||
      (longSteps.length > 0 && step > 4 * Math.max(...longSteps));
    return {
      ...record,
      nextAt: records[index + 1]?.timestamp,
      precedesGap,
      duration: step === undefined || precedesGap ? usualStep : step,
    };
  });
}
