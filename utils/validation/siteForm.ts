import type { ParseKeys } from "i18next";
import * as v from "valibot";
import { OPTIONAL_NAME_SCHEMA } from "./formSchemas";
import { VISIBLE_CHARACTER_PATTERN } from "./textValidation";

export type SiteFormValues = v.InferOutput<ReturnType<typeof createSiteSchema>>;

/** A null `site` is a new one. A site is known by its name, so a name in use would merge two customers. */
export function createSiteSchema(currentSite: string, sites: string[]) {
  const required = "textError.required" satisfies ParseKeys;
  const taken = "site.nameTaken" satisfies ParseKeys;
  const gone = "site.gone" satisfies ParseKeys;
  const isRename = (site: string | null, name: string) =>
    site === currentSite && name !== currentSite;
  return v.pipe(
    v.object({
      site: v.nullable(v.picklist(sites, gone)),
      currentName: OPTIONAL_NAME_SCHEMA,
      newName: OPTIONAL_NAME_SCHEMA,
    }),
    v.forward(
      v.check(
        ({ site, newName }) =>
          site !== null || VISIBLE_CHARACTER_PATTERN.test(newName),
        required,
      ),
      ["newName"],
    ),
    v.forward(
      v.check(
        ({ site, newName }) => site !== null || !sites.includes(newName),
        taken,
      ),
      ["newName"],
    ),
    v.forward(
      v.check(
        ({ site, currentName }) =>
          !isRename(site, currentName) ||
          VISIBLE_CHARACTER_PATTERN.test(currentName),
        required,
      ),
      ["currentName"],
    ),
    v.forward(
      v.check(
        ({ site, currentName }) =>
          !isRename(site, currentName) || !sites.includes(currentName),
        taken,
      ),
      ["currentName"],
    ),
  );
}
