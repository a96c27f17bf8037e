import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '@/components/common/CurrencySheet';
import { Card } from '@/components/ui/Card';
import { NAVIGATION_ROW_INSET, NavigationRow } from '@/components/ui/NavigationRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/components/ui/theme';
import { LANGUAGES, type Language, type Settings } from '@/domain/records';
import { useModal } from '@/hooks/useModal';
import { useAppDispatch, useAppSelector } from '@/hooks/useRedux';
import { selectLanguage } from '@/redux/selectors/settings';
import { updateSettings } from '@/redux/thunks/settings';
import { showErrorToast } from '@/utils/toast';

import { AppLockRow } from './AppLockRow';

// Each language is named in itself, so that it can be found whatever the current one is.
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ja: '日本語', 'zh-Hans': '简体中文' };

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const currentLanguage = useAppSelector(selectLanguage);
  const languageModal = useModal();
  const currencyModal = useModal();

  function changeSettings(changes: Partial<Settings>): void {
    dispatch(updateSettings(changes)).unwrap().catch(showErrorToast);
  }

  function chooseLanguage(language: Language | null): void {
    changeSettings({ language });
    languageModal.closeModal();
  }

  return (
    <Section title={t('settings.preferencesSection')}>
      <Card separatorInset={NAVIGATION_ROW_INSET}>
        <NavigationRow
          icon="translate"
          label={t('settings.language')}
          value={LANGUAGE_NAMES[currentLanguage]}
          onPress={languageModal.openModal}
        />
        <NavigationRow
          icon="cash-multiple"
          label={t('settings.defaultCurrency')}
          value={settings.defaultCurrency}
          onPress={currencyModal.openModal}
        />
        <AppLockRow />
      </Card>
      <Sheet modal={languageModal} title={t('settings.language')}>
        <Card separatorInset={SPACING.lg}>
          {[null, ...LANGUAGES].map((language) => (
            <OptionRow
              key={language ?? 'system'}
              label={language ? LANGUAGE_NAMES[language] : t('settings.systemLanguage')}
              isSelected={language === settings.language}
              onPress={() => chooseLanguage(language)}
            />
          ))}
        </Card>
      </Sheet>
      <CurrencySheet
        modal={currencyModal}
        title={t('settings.defaultCurrency')}
        value={settings.defaultCurrency}
        onChange={(defaultCurrency) => changeSettings({ defaultCurrency })}
      />
    </Section>
  );
}
