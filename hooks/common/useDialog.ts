import { useCallback, useState } from "react";

/**
 * Holds the item that a screen's dialog is about. Rows get `openDialog`, which is stable, and never
 * render the dialog: Android dismisses a modal without an event when it detaches the clipped row.
 */
export function useDialog<Item>() {
  const [item, setItem] = useState<Item | null>(null);
  const closeDialog = useCallback(() => setItem(null), []);
  const openDialog: (item: Item) => void = setItem;
  return { item, openDialog, closeDialog };
}
