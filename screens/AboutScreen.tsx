import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { CreditRow } from '@/features/settings/components/CreditRow';
import { SettingsGroup } from '@/features/settings/components/SettingsGroup';
import { SettingsRow } from '@/features/settings/components/SettingsRow';
import { CREDIT_GROUPS } from '@/features/settings/config/credits';
import { LICENSE_IDS, LICENSES } from '@/features/settings/config/licenses';
import { PRIVACY_HEADLINE, PRIVACY_PARAGRAPHS } from '@/features/settings/config/privacy';
import type { RootScreenProps } from '@/navigation/types';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <Screen>
      <Header title="About" onBack={navigation.goBack} />
      <ScrollPage hasBottomInset>
        <Card padding={SPACING.xl} style={styles.identity}>
          <Logo size={80} />
          <AppText variant="title" style={styles.appName}>
            Cutleaf
          </AppText>
          <AppText variant="subtitle" color="textSecondary" align="center">
            Background remover and editor
          </AppText>
          {version !== undefined && (
            <AppText variant="small" color="textSecondary">{`Version ${version}`}</AppText>
          )}
        </Card>
        <SettingsGroup title="Privacy" icon="shield">
          <View style={styles.privacy}>
            <AppText weight="semibold">{PRIVACY_HEADLINE}</AppText>
            {PRIVACY_PARAGRAPHS.map((paragraph) => (
              <AppText key={paragraph} variant="subtitle" color="textSecondary">
                {paragraph}
              </AppText>
            ))}
          </View>
        </SettingsGroup>
        {CREDIT_GROUPS.map(({ title, icon, credits }) => (
          <SettingsGroup key={title} title={title} icon={icon}>
            {credits.map((credit) => (
              <CreditRow key={credit.name} {...credit} />
            ))}
          </SettingsGroup>
        ))}
        <SettingsGroup title="Licences" icon="book-open">
          {LICENSE_IDS.map((licenseId) => (
            <SettingsRow
              key={licenseId}
              icon="file-text"
              label={LICENSES[licenseId].name}
              onPress={() => navigation.navigate('License', { licenseId })}
            />
          ))}
        </SettingsGroup>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, borderRadius: RADII.xl },
  appName: { marginTop: SPACING.sm },
  privacy: { gap: SPACING.md, padding: SPACING.lg },
});
