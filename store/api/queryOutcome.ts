interface QueryState {
  data?: unknown;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
}

/** For `selectFromResult`. A query counts as pending before it starts too, so that its start renders nothing. */
export function selectOutcome<State extends QueryState>(
  state: State,
): { data: State["data"]; error: State["error"]; isPending: boolean } {
  const { data, error, isFetching, isUninitialized } = state;
  return { data, error, isPending: isFetching || isUninitialized };
}
