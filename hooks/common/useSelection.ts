import { difference, union } from "d3-array";
import { useCallback, useState } from "react";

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
  const toggleId = useCallback((id: Id) => {
    setChosenIds((ids) =>
      ids.has(id) ? difference(ids, [id]) : union(ids, [id]),
    );
  }, []);
  return {
    selectedIds,
    isAllSelected:
      selectedIds.length > 0 && selectedIds.length === availableIds.length,
    isSelected: (id) => chosenIds.has(id),
    toggleId,
    setAllSelected: (isSelected) =>
      setChosenIds(new Set(isSelected ? availableIds : [])),
  };
}
