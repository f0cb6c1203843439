import { useState } from "react";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { RadioRow } from "@/components/ui/RadioRow";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Choice } from "@/types/common/choice.types";
import { matchesSearch } from "@/utils/sensor/search";
import { SearchField } from "./SearchField";

const PAGE_SIZE = 8;

interface ChoiceListProps {
  label: string;
  choices: Choice[];
  value: string | null;
  onChange(id: string): void;
}

/** Radio rows. A long list gains a search field and shows a page at a time, but never hides the chosen row. */
export function ChoiceList({
  label,
  choices,
  value,
  onChange,
}: ChoiceListProps) {
  const { t } = useLocalization();
  const [query, setQuery] = useState("");
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const matches = choices.filter((choice) =>
    matchesSearch(query, [choice.label, choice.hint ?? ""]),
  );
  const page = new Set(matches.slice(0, maxCount));
  return (
    <>
      {choices.length > PAGE_SIZE && (
        <SearchField
          placeholder={t("list.search")}
          query={query}
          onChange={setQuery}
        />
      )}
      <Column role="radiogroup" aria-label={label} gap={12}>
        {choices
          .filter((choice) => page.has(choice) || choice.id === value)
          .map((choice) => (
            <RadioRow
              key={choice.id}
              {...choice}
              isSelected={choice.id === value}
              onSelect={onChange}
            />
          ))}
      </Column>
      {matches.length === 0 && <AppText isMuted>{t("place.noMatch")}</AppText>}
      {matches.length > maxCount && (
        <AppButton
          variant="text"
          label={t("common.showMore")}
          onPress={() => setMaxCount(maxCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
