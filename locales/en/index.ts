import { backup } from "./backup";
import { chart } from "./chart";
import { common } from "./common";
import { details } from "./details";
import { download } from "./download";
import { errors } from "./errors";
import { excursions } from "./excursions";
import { fileImport } from "./fileImport";
import { limits } from "./limits";
import { list } from "./list";
import { logbook } from "./logbook";
import { logFile } from "./logFile";
import { models } from "./models";
import { places } from "./places";
import { recovery } from "./recovery";
import { report } from "./report";
import { round } from "./round";
import { saved } from "./saved";
import { settings } from "./settings";
import { sharing } from "./sharing";
import { verdict } from "./verdict";

export const en = {
  ...backup,
  ...chart,
  ...common,
  ...details,
  ...download,
  ...recovery,
  ...errors,
  ...excursions,
  ...fileImport,
  ...limits,
  ...list,
  ...logbook,
  ...logFile,
  ...models,
  ...places,
  ...report,
  ...round,
  ...saved,
  ...settings,
  ...sharing,
  ...verdict,
};

export type Translation = typeof en;
