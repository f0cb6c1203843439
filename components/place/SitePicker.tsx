import { RadioGroup } from "@/components/ui/RadioGroup";
import { useLocalization } from "@/contexts/LocalizationContext";

interface SitePickerProps<Site> {
  /** Site names. A null among them is an option of its own, labelled `nullLabel`. */
  sites: Site[];
  nullLabel?: string;
  value: Site;
  onChange(site: Site): void;
}

export function SitePicker<Site extends string | null>({
  sites,
  nullLabel,
  value,
  onChange,
}: SitePickerProps<Site>) {
  const { t } = useLocalization();
  return (
    <RadioGroup
      appearance="chips"
      label={t("site.title")}
      options={sites}
      value={value}
      getOptionLabel={(site) => (site ?? nullLabel) || t("site.unnamed")}
      onChange={onChange}
    />
  );
}
