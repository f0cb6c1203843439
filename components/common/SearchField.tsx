import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { MAX_HEADER_FONT_SCALE } from "@/constants/typography";
import { useLocalization } from "@/contexts/LocalizationContext";

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({
  placeholder,
  query,
  onChange,
}: SearchFieldProps) {
  const { t } = useLocalization();
  return (
    <TextField
      label={t("list.search")}
      isLabelHidden
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      icon="search-outline"
      placeholder={placeholder}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      suffix={
        query !== "" && (
          <IconButton
            icon="close-circle"
            tone="neutral"
            label={t("list.clearSearch")}
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}
