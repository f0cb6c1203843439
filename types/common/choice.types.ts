/** One row of a picker. */
export interface Choice {
  id: string;
  label: string;
  hint?: string;
}
