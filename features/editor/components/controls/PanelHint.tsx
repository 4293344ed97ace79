import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';

export function PanelHint({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="label" weight="regular" color="textSecondary" align="center">
      {children}
    </AppText>
  );
}
