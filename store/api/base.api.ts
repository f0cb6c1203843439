import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import type { Facade } from "@/service/facade";
import type { ErrorInfo } from "@/types/common/error.types";
import { getErrorInfo } from "@/utils/async/appError";

const runFacadeQuery: BaseQueryFn<
  (facade: Facade) => Promise<unknown>,
  unknown,
  ErrorInfo
> = async (readData, { extra }) => {
  try {
    return { data: await readData(extra as Facade) };
  } catch (error) {
    return { error: getErrorInfo(error) };
  }
};

/** The cache of database reads. Each subject injects its own endpoints and tag types. */
export const baseApi = createApi({
  reducerPath: "queries",
  baseQuery: runFacadeQuery,
  tagTypes: ["History", "Place"],
  keepUnusedDataFor: 2,
  endpoints: () => ({}),
});
