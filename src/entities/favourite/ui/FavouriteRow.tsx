import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getModeIcon, LineBadge } from '@/entities/line/@x/favourite';
import type { Favourite } from '@/shared/api';
import { joinDetails } from '@/shared/lib';
import { IconCircle, ListRow, type IconName } from '@/shared/ui';

import { getSelectedLines } from '../model/getSelectedLines';
import { getShortcut, SHORTCUT_ICONS } from '../model/shortcuts';

const MAX_LISTED_LINE_COUNT = 6;

const KIND_ICONS = {
  stop: 'bus-stop',
  line: 'transit-connection-variant',
  journey: 'map-marker-path',
  place: 'map-marker',
} as const;

function getIcon(favourite: Favourite): IconName {
  const shortcut = getShortcut(favourite);
  if (shortcut) return SHORTCUT_ICONS[shortcut];
  const [line] = favourite.lines;
  return line ? getModeIcon(line.mode) : KIND_ICONS[favourite.kind];
}

function listLineNames(favourite: Favourite): string {
  const names = [...new Set(getSelectedLines(favourite).map((line) => line.shortName))];
  const listedNames = names.slice(0, MAX_LISTED_LINE_COUNT).join(', ');
  const omittedCount = names.length - MAX_LISTED_LINE_COUNT;
  return omittedCount > 0 ? `${listedNames} +${omittedCount}` : listedNames;
}

function useDescription(favourite: Favourite): string {
  const { t } = useTranslation('account');
  const { kind, from, to, lines } = favourite;
  if (!favourite.isAvailable) return t('favourites.unavailable');
  if (kind === 'stop') return joinDetails([t('favourites.stop'), listLineNames(favourite)]);
  if (kind === 'line') return lines[0]?.longName ?? '';
  if (kind === 'place') return to?.label === favourite.label ? '' : (to?.label ?? '');
  return t('favourites.route', {
    from: from?.label ?? t('favourites.currentLocation'),
    to: to?.label ?? '',
  });
}

interface FavouriteRowProps {
  favourite: Favourite;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function FavouriteRow({ favourite, ...rowProps }: FavouriteRowProps): ReactElement {
  const description = useDescription(favourite);
  const line = favourite.kind === 'line' ? favourite.lines[0] : undefined;
  const leading = (
    <View aria-hidden className="min-w-12 items-center">
      {line ? (
        <LineBadge mode={line.mode} name={line.shortName} color={line.color} />
      ) : (
        <IconCircle name={getIcon(favourite)} />
      )}
    </View>
  );
  return <ListRow {...rowProps} leading={leading} title={favourite.label} subtitle={description} />;
}
