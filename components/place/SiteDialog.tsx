import { valibotResolver } from "@hookform/resolvers/valibot";
import { useForm } from "react-hook-form";
import { FormDialog } from "@/components/form/FormDialog";
import { FormTextField } from "@/components/form/FormTextField";
import { ErrorText } from "@/components/ui/ErrorText";
import { MAX_SITE_NAME_LENGTH } from "@/constants/limits";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useFormField } from "@/hooks/common/useFormField";
import { useAppSelector } from "@/store/appStore";
import { selectSites } from "@/store/placeSelectors";
import type { PlaceId } from "@/types/place/place.types";
import {
  createSiteSchema,
  type SiteFormValues,
} from "@/utils/validation/siteForm";
import { SitePicker } from "./SitePicker";

export interface SiteRequest {
  placeIds: PlaceId[];
  /** The site that all of those places are in. */
  currentSite: string;
  /** The site that is chosen on opening. Null is a new one. */
  initialSite?: string | null;
}

interface SiteDialogProps extends SiteRequest {
  onClose(): void;
}

/** Puts places into another site or a new one, or renames the site that they are in. */
export function SiteDialog({
  placeIds,
  currentSite,
  initialSite = currentSite,
  onClose,
}: SiteDialogProps) {
  const { t } = useLocalization();
  const { places } = useFacade();
  const sites = useAppSelector(selectSites).map(({ name }) => name);
  const form = useForm({
    resolver: valibotResolver(createSiteSchema(currentSite, sites)),
    defaultValues: { site: initialSite, currentName: currentSite, newName: "" },
  });
  const { control } = form;
  const {
    value: chosenSite,
    errorMessage,
    onChange,
  } = useFormField({ control, name: "site" });

  async function saveSite({
    site,
    currentName,
    newName,
  }: SiteFormValues): Promise<void> {
    if (site === currentSite) await places.renameSite(site, currentName);
    else await places.setSite(placeIds, site ?? newName);
    showSuccessToast(t("site.saved"));
  }

  return (
    <FormDialog
      title={t("site.title")}
      message={t("site.message")}
      confirmLabel={t("common.save")}
      form={form}
      onSubmit={saveSite}
      onClose={onClose}
    >
      <SitePicker
        sites={[...sites, null]}
        nullLabel={t("site.new")}
        value={chosenSite}
        onChange={onChange}
      />
      {errorMessage && <ErrorText message={errorMessage} />}
      {chosenSite === currentSite && (
        <FormTextField
          label={t("site.name")}
          hint={t("site.nameHint")}
          control={control}
          name="currentName"
          maxLength={MAX_SITE_NAME_LENGTH}
        />
      )}
      {chosenSite === null && (
        <FormTextField
          label={t("site.newName")}
          control={control}
          name="newName"
          maxLength={MAX_SITE_NAME_LENGTH}
        />
      )}
    </FormDialog>
  );
}
