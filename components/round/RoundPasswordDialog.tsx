import { valibotResolver } from "@hookform/resolvers/valibot";
import type { ParseKeys } from "i18next";
import { useState } from "react";
import { useForm } from "react-hook-form";
import * as v from "valibot";
import { FormDialog } from "@/components/form/FormDialog";
import { Checkbox } from "@/components/ui/Checkbox";
import { EMPTY_CREDENTIALS } from "@/constants/password";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import type { Round, RoundEntry } from "@/types/round/round.types";
import type { Credentials } from "@/types/sensor/password.types";
import { CredentialFields } from "./CredentialFields";

const CREDENTIALS_SCHEMA = v.object({
  password: v.pipe(
    v.string(),
    v.nonEmpty("error.passwordRequired" satisfies ParseKeys),
  ),
  shouldRemember: v.boolean(),
});

interface RoundPasswordDialogProps {
  round: Round;
  entry: RoundEntry;
  onClose(): void;
}

export function RoundPasswordDialog({
  round,
  entry,
  onClose,
}: RoundPasswordDialogProps) {
  const { t } = useLocalization();
  const { retryWithPassword } = useFacade().round;
  const showError = useErrorToast();
  const [appliesToAll, setAppliesToAll] = useState(false);
  const form = useForm({
    resolver: valibotResolver(CREDENTIALS_SCHEMA),
    defaultValues: EMPTY_CREDENTIALS,
  });
  const lockedIds = round.unreadEntries
    .filter(({ visit }) => visit?.cause === "needsPassword")
    .map(({ place }) => place.id);

  /** The dialog closes at once, since the command lasts as long as the round. */
  async function submitPassword(credentials: Credentials): Promise<void> {
    retryWithPassword(
      appliesToAll ? lockedIds : [entry.place.id],
      credentials,
    ).catch(showError);
  }

  return (
    <FormDialog
      title={entry.label}
      confirmLabel={t("round.tryPassword")}
      form={form}
      onSubmit={submitPassword}
      onClose={onClose}
    >
      <CredentialFields control={form.control} />
      {lockedIds.length > 1 && (
        <Checkbox
          label={t("round.passwordForAll", { total: lockedIds.length })}
          isChecked={appliesToAll}
          onChange={setAppliesToAll}
        />
      )}
    </FormDialog>
  );
}
