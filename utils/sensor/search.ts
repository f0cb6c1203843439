/** Removes case, accents, spacing and the separators of an id. */
function normalizeForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\s:'’-]/g, "");
}

export function matchesSearch(query: string, fields: string[]): boolean {
  const normalizedQuery = normalizeForSearch(query);
  return (
    normalizedQuery === "" ||
    fields.some((field) => normalizeForSearch(field).includes(normalizedQuery))
  );
}
