import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckmarkBadge } from '@/components/CheckmarkBadge';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SHADOWS } from '@/constants/shadows';
import { SPACING } from '@/constants/spacing';
import type { StoragePath } from '@/services/interfaces';

import { BADGES, type Badge, type BadgeId } from '../config/badges';
import { Thumbnail, type ThumbnailFit } from './Thumbnail';

const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'More actions' }];
const CHECKMARK_SIZE = 24;
const BADGE_INSET = 6;

export interface TileContent {
  title: string;
  detail?: string;
  thumbnailPath?: StoragePath;
  /** Shown when there is no `thumbnailPath`. */
  placeholderIcon?: IconName;
  badgeId?: BadgeId | null;
}

interface TileBodyProps extends TileContent {
  thumbnailFit?: ThumbnailFit;
  /** Undefined when the tile is not selectable. */
  isSelected?: boolean;
}

interface TileProps extends TileBodyProps {
  accessibilityRole?: 'button' | 'checkbox' | 'radio';
  onPress?(): void;
  onLongPress?(): void;
}

function StateBadge({ badgeId }: { badgeId: BadgeId }): ReactElement {
  const { label, icon, fill, content, isIconOnly = false }: Badge = BADGES[badgeId];
  return (
    <View style={[styles.badge, isIconOnly && styles.iconBadge, { backgroundColor: COLORS[fill] }]}>
      <Icon name={icon} size={12} color={content} />
      {!isIconOnly && (
        <AppText
          variant="tiny"
          weight="semibold"
          color={content}
          isCompact
          style={styles.badgeLabel}
        >
          {label}
        </AppText>
      )}
    </View>
  );
}

/** Memoized, because every autosave and batch step renders the whole grid again. */
const TileBody = memo(function TileBody({
  title,
  detail,
  thumbnailPath,
  thumbnailFit = 'cover',
  placeholderIcon = 'image',
  badgeId = null,
  isSelected,
}: TileBodyProps): ReactElement {
  return (
    <>
      <View style={styles.picture}>
        {thumbnailPath === undefined ? (
          <Icon name={placeholderIcon} size={32} color="iconIdle" />
        ) : (
          <Thumbnail path={thumbnailPath} contentFit={thumbnailFit} />
        )}
        {badgeId !== null && <StateBadge badgeId={badgeId} />}
        {isSelected === false && <View style={[styles.selectionMark, styles.emptyMark]} />}
        {isSelected === true && (
          <CheckmarkBadge size={CHECKMARK_SIZE} style={styles.selectionMark} />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="caption" isCompact>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" color="textSecondary" isCompact>
            {detail}
          </AppText>
        )}
      </View>
      <View style={[styles.border, isSelected === true && styles.selectedBorder]} />
    </>
  );
});

export function Tile({
  accessibilityRole,
  onPress,
  onLongPress,
  ...bodyProps
}: TileProps): ReactElement {
  const { title, detail, badgeId = null, isSelected } = bodyProps;
  const labelParts = [title, detail, badgeId === null ? undefined : BADGES[badgeId].label];
  return (
    <Touchable
      accessibilityRole={accessibilityRole}
      accessibilityLabel={labelParts.filter((part) => part !== undefined).join(', ')}
      aria-checked={isSelected}
      accessibilityActions={onLongPress === undefined ? undefined : LONG_PRESS_ACTIONS}
      onAccessibilityAction={onLongPress}
      isDisabled={onPress === undefined}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.tile}
    >
      <TileBody {...bodyProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.lg, backgroundColor: COLORS.surface, boxShadow: SHADOWS.tile },
  picture: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: COLORS.surfaceMuted,
    overflow: 'hidden',
  },
  text: { padding: SPACING.sm },
  badge: {
    position: 'absolute',
    left: BADGE_INSET,
    bottom: BADGE_INSET,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.control,
  },
  iconBadge: { width: 22, height: 22, justifyContent: 'center', paddingHorizontal: 0 },
  badgeLabel: { flexShrink: 1 },
  selectionMark: {
    position: 'absolute',
    top: BADGE_INSET,
    right: BADGE_INSET,
    borderWidth: 2,
    borderColor: COLORS.surface,
    boxShadow: SHADOWS.control,
  },
  emptyMark: {
    width: CHECKMARK_SIZE,
    height: CHECKMARK_SIZE,
    borderRadius: RADII.full,
    borderColor: COLORS.iconIdle,
    backgroundColor: COLORS.surface,
  },
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.lg,
  },
  selectedBorder: { borderWidth: 2, borderColor: COLORS.primary },
});
