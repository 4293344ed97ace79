import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { SPACING } from '@/constants/spacing';
import { LICENSES } from '@/features/settings/config/licenses';
import type { RootScreenProps } from '@/navigation/types';

export function LicenseScreen({ route, navigation }: RootScreenProps<'License'>): ReactElement {
  const { name, paragraphs } = LICENSES[route.params.licenseId];
  return (
    <Screen>
      <Header title="Licence" onBack={navigation.goBack} />
      <ScrollPage gap={SPACING.md} hasBottomInset>
        <AppText variant="heading" accessibilityRole="header">
          {name}
        </AppText>
        {paragraphs.map((paragraph, index) => (
          <AppText key={index} variant="label" weight="regular">
            {paragraph}
          </AppText>
        ))}
      </ScrollPage>
    </Screen>
  );
}
