import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Card, Fact, Hero, SettingsScreen, SpecimenPill, Text } from '@/components';
import { SERVER_ADDRESS } from '@/device/server-address';
import { useT, useWording } from '@/lang';
import { INFO_PAGES } from '@/lang/info-pages';
import { goBack } from '@/navigation/go';

export function AboutScreen(): ReactNode {
  const t = useT();
  return (
    <SettingsScreen title={t('profile.about')} onBack={goBack}>
      <Hero
        icon="ribbon"
        title={t('common.appName')}
        subtitle={t('profile.version', { version: Constants.expoConfig?.version })}
      >
        <SpecimenPill />
      </Hero>
      <Paragraphs page="about" />
      <Card>
        <Fact label={t('profile.server')} value={SERVER_ADDRESS} />
      </Card>
    </SettingsScreen>
  );
}

export const FaqScreen = (): ReactNode => <InfoScreen page="faq" />;
export const TermsScreen = (): ReactNode => <InfoScreen page="terms" />;
export const PrivacyPolicyScreen = (): ReactNode => <InfoScreen page="privacy" />;

function InfoScreen({ page }: { page: keyof typeof INFO_PAGES }): ReactNode {
  const t = useT();
  return (
    <SettingsScreen title={t(`profile.${page}`)} onBack={goBack}>
      <Paragraphs page={page} />
    </SettingsScreen>
  );
}

function Paragraphs({ page }: { page: keyof typeof INFO_PAGES }): ReactNode {
  const say = useWording();
  return INFO_PAGES[page].map(({ heading, text }) => (
    <Card key={heading.en}>
      <Text variant="value" role="heading">
        {say(heading)}
      </Text>
      <Text muted selectable>
        {say(text)}
      </Text>
    </Card>
  ));
}
