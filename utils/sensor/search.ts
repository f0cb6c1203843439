/** Removes case and accents, and unifies apostrophes and spacing. */
function normalizeText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("’", "'")
    .replace(/\s+/g, " ")
    .trim();
}

function normalizeId(id: string): string {
  return id.toLowerCase().replace(/[\s:-]/g, "");
}

/** Separators are ignored in `ids` only: in a name, a match must not join two words. */
export function matchesSearch(
  query: string,
  names: string[],
  ids: string[] = [],
): boolean {
  const textQuery = normalizeText(query);
  const idQuery = normalizeId(textQuery);
  return (
    textQuery === "" ||
    names.some((name) => normalizeText(name).includes(textQuery)) ||
    (idQuery !== "" && ids.some((id) => normalizeId(id).includes(idQuery)))
  );
}
