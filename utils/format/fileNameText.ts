/** Adds zero-width spaces, so that a name without spaces wraps between its words. */
export function formatFileName(fileName: string): string {
  return fileName.replace(/_|(?=\.\D)/g, "$&\u200b");
}
