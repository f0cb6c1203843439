import { ALL_TIME } from "@/constants/time";
import type { ChangePreview, PlaceChange } from "@/types/place/change.types";
import type {
  LogbookFilter,
  LogbookItem,
} from "@/types/place/logbookItem.types";
import type { PlaceId } from "@/types/place/place.types";
import type { DeletableHistory } from "@/types/place/source.types";
import { baseApi } from "./base.api";
import { providePlaceTag } from "./history.api";

/** A dialog reads these once, on opening. They have no tags, so that its text stays while its own change is applied. */
const READ_ONCE = { keepUnusedDataFor: 0 };

export const logbookApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    readLogbook: build.query<
      LogbookItem[],
      { placeId: PlaceId } & LogbookFilter
    >({
      query:
        ({ placeId, ...filter }) =>
        (facade) =>
          facade.logbook.readItems(placeId, ALL_TIME, filter),
      providesTags: providePlaceTag,
    }),
    draftReview: build.query<PlaceChange | null, { placeId: PlaceId }>({
      query:
        ({ placeId }) =>
        (facade) =>
          facade.logbook.draftReview(placeId),
      providesTags: providePlaceTag,
    }),
    previewChange: build.query<ChangePreview, PlaceChange>({
      ...READ_ONCE,
      query: (change) => (facade) => facade.logbook.previewChange(change),
    }),
    readDeletableHistories: build.query<DeletableHistory[], PlaceId>({
      ...READ_ONCE,
      query: (placeId) => (facade) =>
        facade.history.readDeletableHistories(placeId),
    }),
    isSensorInterlinked: build.query<boolean, number>({
      ...READ_ONCE,
      query: (sensorId) => (facade) =>
        facade.logbook.isSensorInterlinked(sensorId),
    }),
  }),
});
