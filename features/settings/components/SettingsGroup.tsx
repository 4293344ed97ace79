import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';

interface SettingsGroupProps extends PropsWithChildren {
  title: string;
  icon: IconName;
}

/** A titled card with a divider between its children. */
export function SettingsGroup({ title, icon, children }: SettingsGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <Icon name={icon} size={16} color="primary" />
        <AppText
          variant="caption"
          color="textSecondary"
          accessibilityRole="header"
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <Card padding={0} style={styles.card}>
        {Children.map(children, (child, index) => (
          <View style={index > 0 && styles.divided}>{child}</View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
  card: { borderRadius: RADII.xl },
  divided: { borderTopWidth: 1, borderColor: COLORS.border },
});
