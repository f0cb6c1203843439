import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Stack";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import type { LogbookRow } from "@/hooks/place/useLogbook";
import type { Signature } from "@/types/place/logbook.types";
import { draftWithdrawal } from "@/utils/place/draftWithdrawal";
import { ConfirmChangeDialog } from "./ConfirmChangeDialog";

interface WithdrawalDialogProps {
  row: LogbookRow;
  onClose(): void;
}

/** Withdraws an entry, or reinstates a withdrawn one. */
export function WithdrawalDialog({
  row: { item, text },
  onClose,
}: WithdrawalDialogProps) {
  const { t } = useLocalization();
  const { logbook } = useFacade();
  const action = item.isWithdrawn ? "reinstate" : "withdraw";
  const change = draftWithdrawal(item);

  async function applyWithdrawal(signature: Signature): Promise<void> {
    await logbook.applyChange(change, signature);
    showSuccessToast(t("logbook.saved"));
  }

  return (
    <ConfirmChangeDialog
      title={t(`logbook.${action}.title`)}
      message={t(`logbook.${action}.message`)}
      confirmLabel={t(`logbook.${action}.action`)}
      change={change}
      onConfirm={applyWithdrawal}
      onClose={onClose}
    >
      <Column gap={2}>
        <AppText variant="strong">{text.title}</AppText>
        <AppText variant="detail">
          {text.details.at(0) ?? text.signature}
        </AppText>
      </Column>
    </ConfirmChangeDialog>
  );
}
