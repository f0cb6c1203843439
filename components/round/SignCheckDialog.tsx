import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState } from "react";
import { useForm } from "react-hook-form";
import * as v from "valibot";
import { Notice } from "@/components/common/Notice";
import { NoteDialog } from "@/components/excursions/NoteDialog";
import { FormDialog } from "@/components/form/FormDialog";
import { FormInitialsField } from "@/components/form/FormInitialsField";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useDialog } from "@/hooks/common/useDialog";
import { useAppSelector } from "@/store/appStore";
import type { NoteRequest } from "@/types/place/noteRequest.types";
import type { Round } from "@/types/round/round.types";
import { listLabels } from "@/utils/format/roundText";
import { REQUIRED_TEXT_SCHEMA } from "@/utils/validation/formSchemas";
import { NoteOffers } from "./NoteOffers";

/** The next places move up as these are noted. */
const MAX_OFFERED_PLACE_COUNT = 4;
const SIGNATURE_SCHEMA = v.object({ initials: REQUIRED_TEXT_SCHEMA });

interface SignCheckDialogProps {
  round: Round;
  onClose(): void;
}

export function SignCheckDialog({ round, onClose }: SignCheckDialogProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { signCheck } = useFacade().round;
  const noteDialog = useDialog<NoteRequest>();
  const form = useForm({
    resolver: valibotResolver(SIGNATURE_SCHEMA),
    // A note that is written meanwhile stores its initials.
    values: { initials: useAppSelector((state) => state.preferences.initials) },
    resetOptions: { keepDirtyValues: true },
  });
  // The dialog covers the cards, so figures that change behind it have not been seen.
  const [shownRound] = useState(round);
  const unread = shownRound.unsignedEntries.filter(
    ({ status }) => status === "notRead",
  );
  const unnoted = round.entries.filter(({ alerts }) =>
    alerts.includes("unnoted"),
  );

  async function submitSignature({
    initials,
  }: v.InferOutput<typeof SIGNATURE_SCHEMA>): Promise<void> {
    await signCheck(shownRound, initials);
    showSuccessToast(t("check.signed"));
  }

  return (
    <FormDialog
      title={t("check.sign")}
      message={t("check.message")}
      confirmLabel={t(
        unnoted.length > 0 ? "check.confirmWithoutNotes" : "check.confirm",
      )}
      isConfirmDelayed
      form={form}
      onSubmit={submitSignature}
      onClose={onClose}
    >
      {unnoted.slice(0, MAX_OFFERED_PLACE_COUNT).map(({ place, label }) => (
        <NoteOffers
          key={place.id}
          place={place}
          label={label}
          onAddNote={noteDialog.openDialog}
        />
      ))}
      {unread.length > 0 && (
        <Notice
          tone="warning"
          message={t("check.unread", {
            names: listLabels(unread, localization),
          })}
        />
      )}
      <FormInitialsField control={form.control} name="initials" />
      {noteDialog.item && (
        <NoteDialog
          request={noteDialog.item}
          onClose={noteDialog.closeDialog}
        />
      )}
    </FormDialog>
  );
}
