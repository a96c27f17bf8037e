import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderFailureBanner } from '@/components/common/ReminderFailureBanner';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { NAVIGATION_ROW_INSET, NavigationRow } from '@/components/ui/NavigationRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Section } from '@/components/ui/Section';
import { TabScrollView } from '@/components/ui/TabScrollView';
import { useServices } from '@/hooks/useServices';

import { ArchiveSection } from './ArchiveSection';
import { PlanCard } from './PlanCard';
import { PreferencesSection } from './PreferencesSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen>
      <ScreenTitle title={t('tabs.settings')} />
      <TabScrollView>
        <PlanCard />
        <ArchiveSection />
        <PreferencesSection />
        <ReminderFailureBanner />
        <Section title={t('settings.aboutSection')}>
          <Card separatorInset={NAVIGATION_ROW_INSET}>
            <NavigationRow icon="lock-outline" label={t('privacy.title')} onPress={() => router.navigate('/privacy')} />
            <NavigationRow
              icon="information-outline"
              label={t('disclaimer.title')}
              onPress={() => router.navigate('/disclaimer')}
            />
          </Card>
        </Section>
        <Footnote isCentered text={t('settings.version', { version: system.getAppVersion() })} />
      </TabScrollView>
    </Screen>
  );
}
