import { useState } from "react";

export interface Selection<Id> {
  /** Only ids that are still available, in their listed order. */
  selectedIds: Id[];
  isAllSelected: boolean;
  isSelected(id: Id): boolean;
  toggleId(id: Id): void;
  setAllSelected(isSelected: boolean): void;
}

export function useSelection<Id>(availableIds: Id[]): Selection<Id> {
  const [chosenIds, setChosenIds] = useState<ReadonlySet<Id>>(new Set());
  const selectedIds = availableIds.filter((id) => chosenIds.has(id));
  return {
    selectedIds,
    isAllSelected:
      selectedIds.length > 0 && selectedIds.length === availableIds.length,
    isSelected: (id) => chosenIds.has(id),
    toggleId: (id) =>
      setChosenIds(
        (ids) =>
          new Set(
            ids.has(id)
              ? [...ids].filter((other) => other !== id)
              : [...ids, id],
          ),
      ),
    setAllSelected: (isSelected) =>
      setChosenIds(new Set(isSelected ? availableIds : [])),
  };
}
