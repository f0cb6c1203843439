import { LabeledControl } from "@/components/common/LabeledControl";
import { UnitToggle } from "@/components/common/UnitToggle";
import { AppCard } from "@/components/ui/AppCard";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { LANGUAGE_NAMES } from "@/config/i18n";
import { LANGUAGE_OPTIONS, THEME_OPTIONS } from "@/constants/preferences";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";

export function DisplayCard() {
  const { t } = useLocalization();
  const { preferences, updatePreferences } = useStoredPreferences();
  return (
    <AppCard title={t("settings.display")}>
      <UnitToggle
        label={t("settings.displayUnit")}
        value={preferences.displayUnit}
        onChange={(displayUnit) => updatePreferences({ displayUnit })}
      />
      <LabeledControl label={t("settings.theme")}>
        <RadioGroup
          label={t("settings.theme")}
          options={THEME_OPTIONS}
          value={preferences.theme}
          getOptionLabel={(theme) => t(`settings.themes.${theme}`)}
          onChange={(theme) => updatePreferences({ theme })}
        />
      </LabeledControl>
      <LabeledControl label={t("settings.language")}>
        <RadioGroup
          appearance="chips"
          label={t("settings.language")}
          options={LANGUAGE_OPTIONS}
          value={preferences.language}
          getOptionLabel={(language) =>
            language === "system"
              ? t("settings.systemLanguage")
              : LANGUAGE_NAMES[language]
          }
          onChange={(language) => updatePreferences({ language })}
        />
      </LabeledControl>
    </AppCard>
  );
}
