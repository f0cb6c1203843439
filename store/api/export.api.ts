import type { CsvRequest, ExportPreview } from "@/types/export/export.types";
import { baseApi } from "./base.api";
import { providePlaceTags } from "./history.api";

export const exportApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    previewExport: build.query<
      ExportPreview,
      Pick<CsvRequest, "placeIds" | "span">
    >({
      query:
        ({ placeIds, span }) =>
        (facade) =>
          facade.csv.previewExport(placeIds, span),
      providesTags: providePlaceTags,
    }),
  }),
});
