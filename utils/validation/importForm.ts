import type { ParseKeys } from "i18next";
import * as v from "valibot";
import type { Place } from "@/types/place/place.types";
import { isPlaceNameTaken } from "@/utils/place/importDestinations";
import { OPTIONAL_NAME_SCHEMA } from "./formSchemas";
import { NEW_PLACE } from "./placeChangeForms";
import { VISIBLE_CHARACTER_PATTERN } from "./textValidation";

/** `choiceId` is a place's id, `NEW_PLACE` or `NO_PLACE`. */
export function createDestinationSchema(places: Place[]) {
  return v.pipe(
    v.object({
      choiceId: v.string(),
      name: OPTIONAL_NAME_SCHEMA,
      site: v.optional(v.string()),
    }),
    v.forward(
      v.check(
        ({ choiceId, name }) =>
          choiceId !== NEW_PLACE || VISIBLE_CHARACTER_PATTERN.test(name),
        "textError.required" satisfies ParseKeys,
      ),
      ["name"],
    ),
    v.forward(
      v.check(
        ({ choiceId, ...newPlace }) =>
          choiceId !== NEW_PLACE || !isPlaceNameTaken(places, newPlace),
        "fileImport.nameTaken" satisfies ParseKeys,
      ),
      ["name"],
    ),
  );
}
