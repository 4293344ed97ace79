import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useBatchActions } from '@/features/batch/hooks/useBatchActions';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { useDraftActions } from '../hooks/useDraftActions';
import type { DraftSelection } from '../hooks/useDraftSelection';

interface BarActionProps {
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress(): void;
}

function BarAction({ label, icon, isDisabled, onPress }: BarActionProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.action}
    >
      <Icon name={icon} />
      <AppText variant="tiny" isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

export function SelectionBar({ selection }: { selection: DraftSelection }): ReactElement {
  const { deleteDrafts } = useDraftActions();
  const { exportDrafts } = useBatchActions();
  const { selectedDrafts, selectAll, endSelection } = selection;
  const readableIds = selectedDrafts
    .filter(({ status }) => status === 'readable')
    .map(({ id }) => id);
  const countText = `${selectedDrafts.length} selected`;
  useAnnouncement(countText);

  async function exportSelection(): Promise<void> {
    if (await exportDrafts(readableIds)) endSelection();
  }

  async function deleteSelection(): Promise<void> {
    if (await deleteDrafts(selectedDrafts)) endSelection();
  }

  return (
    <View style={styles.bar}>
      <IconButton icon="x" label="Cancel selection" onPress={endSelection} />
      <AppText weight="semibold" isCompact style={styles.count}>
        {countText}
      </AppText>
      <BarAction label="Select all" icon="check-square" onPress={selectAll} />
      <BarAction
        label="Export"
        icon="download"
        isDisabled={readableIds.length === 0}
        onPress={exportSelection}
      />
      <BarAction
        label="Delete"
        icon="trash-2"
        isDisabled={selectedDrafts.length === 0}
        onPress={deleteSelection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    backgroundColor: COLORS.primaryLight,
  },
  count: { flex: 1 },
  action: { alignItems: 'center', gap: 2, paddingHorizontal: SPACING.sm },
});
