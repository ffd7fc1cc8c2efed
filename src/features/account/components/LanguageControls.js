import LanguagesIcon from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { ButtonRow } from '../../../components/ui/Button';
import { Card, Section } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { ListRow, SelectionMark } from '../../../components/ui/ListRow';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { LANGUAGE_NAMES } from '../../../i18n';
import { setLanguage } from '../../../i18n/language';
import { mergeClassNames } from '../../../lib/classNames';
import { useDisclosure } from '../../../lib/useDisclosure';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export function LanguageCards() {
  const { t, i18n } = useTranslation();
  return (
    <Section title={t('account.languageBilingual')}>
      <ButtonRow>
        {LANGUAGE_OPTIONS.map(({ value, label }) => (
          <Card
            key={value}
            role="radio"
            aria-checked={value === i18n.language}
            className={mergeClassNames(
              'min-h-[60px] flex-row items-center justify-between gap-1 border-2 px-3.5 py-2',
              value === i18n.language ? 'border-textPrimary' : 'border-surface',
            )}
            onPress={() => setLanguage(value)}
          >
            <AppText variant="heading">{label}</AppText>
            <SelectionMark isSelected={value === i18n.language} />
          </Card>
        ))}
      </ButtonRow>
    </Section>
  );
}

export function LanguageToggle() {
  const { i18n } = useTranslation();
  const otherLanguage = LANGUAGE_OPTIONS.find(({ value }) => value !== i18n.language);
  return (
    <Chip
      icon={LanguagesIcon}
      label={otherLanguage.label}
      onPress={() => setLanguage(otherLanguage.value)}
    />
  );
}

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon={LanguagesIcon}
        title={t('account.language')}
        value={LANGUAGE_NAMES[i18n.language]}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('account.languageBilingual')}
          options={LANGUAGE_OPTIONS}
          value={i18n.language}
          onChange={setLanguage}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
