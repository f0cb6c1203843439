import { formatModel } from "@/service/families/familyRegistry";
import type { Line, Section } from "@/service/report/html/blocks";
import { TIME_COLUMN_WIDTH } from "@/service/report/html/metrics";
import { buildTable } from "@/service/report/html/table";
import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport, ReportContext } from "@/types/export/report.types";
import type { SourceSummary } from "@/types/place/source.types";
import { describeCalibration } from "@/utils/format/calibrationText";
import { MISSING_VALUE } from "@/utils/format/formatter";
import { getLocalDaySpan } from "@/utils/time/timeSpan";

function describeIdentity(
  {
    kind,
    sensorId,
    name,
    familyId,
    modelName,
    deviceId,
    serialNumber,
  }: SourceSummary,
  { t, sensors }: ReportContext,
): Line[] {
  // The context has the redacted names of devices, and no files.
  const device = sensors.find(({ id }) => id === sensorId);
  const title: Line = { text: device?.name ?? name, font: "strong" };
  if (kind === "file") return [title, t("report.source.file")];
  return [
    title,
    kind === "spot" && t("report.spot.title"),
    t("calibration.fact", {
      label: t("calibration.serialNumber"),
      value: serialNumber ?? MISSING_VALUE,
    }),
    {
      text: `${formatModel(familyId, modelName)} · ${deviceId}`,
      font: "small",
      tone: "muted",
    },
  ];
}

function describeCalibrations(
  { kind, calibrations, to }: SourceSummary,
  localization: Localization,
): Line[] {
  const { t, formatter } = localization;
  if (kind === "file") return [MISSING_VALUE];
  const lines = calibrations.flatMap((calibration, index): Line[] => {
    const { dueAt } = calibration;
    const renewal = calibrations.at(index + 1);
    const appliedUntil = renewal?.calibratedAt ?? renewal?.enteredAt ?? to;
    const isOverdue =
      dueAt !== null && getLocalDaySpan(dueAt).to < appliedUntil;
    const facts = describeCalibration(
      { ...calibration, serialNumber: "", dueAt: isOverdue ? null : dueAt },
      localization,
    );
    return isOverdue
      ? [
          ...facts,
          {
            text: t("calibration.overdue", {
              date: formatter.formatDate(dueAt),
            }),
            font: "strong",
          },
        ]
      : facts;
  });
  return lines.length > 0 ? lines : [t("calibration.none")];
}

/** A sensor that gave only spot readings needs no row for its empty log. */
function omitEmptyLogs(sources: SourceSummary[]): SourceSummary[] {
  const spotSensorIds = sources
    .filter(({ kind }) => kind === "spot")
    .map(({ sensorId }) => sensorId);
  return sources.filter(
    ({ recordCount, sensorId }) =>
      recordCount > 0 || !spotSensorIds.includes(sensorId),
  );
}

export function buildSourceSection(
  { sources }: PlaceReport,
  context: ReportContext,
  title: string = context.t("report.source.title"),
): Section {
  const { t, formatter, width } = context;
  return buildTable(
    {
      title,
      columns: [
        { title: t("report.source.name") },
        { title: t("report.source.span"), width: TIME_COLUMN_WIDTH + 10 },
        { title: t("report.source.interval"), width: 46, isNumeric: true },
        { title: t("report.records"), width: 54, isNumeric: true },
        { title: t("calibration.title") },
      ],
      items: omitEmptyLogs(sources),
      buildCells: (source) => [
        describeIdentity(source, context),
        [
          `${formatter.formatDateTime(source.from)} –`,
          formatter.formatDateTime(source.to),
        ],
        source.meanStepSeconds === null
          ? MISSING_VALUE
          : formatter.formatInterval(source.meanStepSeconds),
        formatter.formatCount(source.recordCount),
        describeCalibrations(source, context),
      ],
    },
    width,
  );
}
