import type { TFunction } from "i18next";
import type { en } from "@/locales/en";
import type { Formatter } from "@/utils/format/formatter";

/** Everything needed to turn data into text in the user's language, region and unit. */
export interface Localization {
  t: TFunction;
  formatter: Formatter;
}

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
