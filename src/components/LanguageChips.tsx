import {type Language, LANGUAGE_NAMES, LANGUAGES} from '../../domain/language';
import {Chip, ChipRow} from './ui';

interface LanguageChipsProps {
  value: Language;
  onChange(language: Language): void;
  isCentered?: boolean;
  backgroundColor?: string;
}

export function LanguageChips({value, onChange, isCentered, backgroundColor}: LanguageChipsProps): React.JSX.Element {
  return (
    <ChipRow isCentered={isCentered}>
      {LANGUAGES.map(language => (
        <Chip
          key={language}
          label={LANGUAGE_NAMES[language]}
          isSelected={language === value}
          backgroundColor={backgroundColor}
          onPress={() => onChange(language)}
        />
      ))}
    </ChipRow>
  );
}
