import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";

/** Wraps a selector's result function, so that the unchanged parts of a result keep their identity. */
export function shareStructure<Arguments extends unknown[], Result>(
  computeResult: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let previous: Result | undefined;
  return (...args) => {
    const result: Result = copyWithStructuralSharing(
      previous,
      computeResult(...args),
    );
    previous = result;
    return result;
  };
}
