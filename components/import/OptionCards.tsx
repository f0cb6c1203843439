import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Inspection } from "@/hooks/import/useLogFile";
import type { LogChoice, RefusalCause } from "@/types/import/logFile.types";
import {
  DateOrderControl,
  DeviceColumnControl,
  UnitControl,
  type OptionControlProps,
} from "./OptionControls";
import { ZoneControl } from "./ZoneControl";

const CHOICES: LogChoice[] = ["unit", "dateOrder", "timeZone"];
const CONTROLS = {
  unit: UnitControl,
  dateOrder: DateOrderControl,
  timeZone: ZoneControl,
};

/** The choices that can lift a refusal. They are offered even when the file has never given a preview. */
const REMEDIES: Partial<Record<RefusalCause, LogChoice[]>> = {
  impossibleValue: ["unit"],
  dateOrderMismatch: ["dateOrder"],
  futureTime: ["dateOrder", "timeZone"],
};

function listSettledChoices({
  options,
  preview,
  error,
  askedQuestions,
}: Inspection): LogChoice[] {
  const remedies = error?.refusal && REMEDIES[error.refusal.cause];
  return CHOICES.filter(
    (choice) =>
      !askedQuestions.includes(choice) &&
      (preview || options[choice] || remedies?.includes(choice)),
  );
}

function renderControl(choice: LogChoice, props: OptionControlProps) {
  const Control = CONTROLS[choice];
  return <Control key={choice} {...props} />;
}

/** What the file leaves open. An answered question stays here, so that nothing moves under the finger. */
export function QuestionCard(props: OptionControlProps) {
  const { t } = useLocalization();
  const { preview, askedQuestions, askedColumns } = props.inspection;
  if (askedQuestions.length === 0) return null;
  return (
    <AppCard
      title={t("fileImport.questionsTitle")}
      tone={preview?.questions.length ? "warning" : "neutral"}
    >
      {CHOICES.filter((choice) => askedQuestions.includes(choice)).map(
        (choice) => renderControl(choice, props),
      )}
      {askedColumns.map((column) => (
        <DeviceColumnControl key={column.index} column={column} {...props} />
      ))}
    </AppCard>
  );
}

export function SettledChoicesCard(props: OptionControlProps) {
  const { t } = useLocalization();
  const { preview } = props.inspection;
  const choices = listSettledChoices(props.inspection);
  const ignoredColumns = preview?.ignoredColumns ?? [];
  if (choices.length + ignoredColumns.length === 0) return null;
  return (
    <AppCard title={t("fileImport.choicesTitle")}>
      {choices.map((choice) =>
        preview?.[choice] === null ? (
          <AppText key={choice} variant="detail" isMuted>
            {t(`fileImport.statedByRows.${choice}`)}
          </AppText>
        ) : (
          renderControl(choice, props)
        ),
      )}
      {ignoredColumns.length > 0 && (
        <AppText variant="detail" isMuted>
          {t("fileImport.ignoredColumns", {
            names: ignoredColumns.join(" · "),
          })}
        </AppText>
      )}
    </AppCard>
  );
}
