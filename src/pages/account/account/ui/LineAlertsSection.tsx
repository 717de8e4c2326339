import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavourites } from '@/entities/favourite';
import { LineAlertRow } from '@/features/toggle-line-alerts';
import { getErrorMessage } from '@/shared/api';
import { IconCircle, ListCard, ListRow, ListSkeleton, Notice, SectionHeader } from '@/shared/ui';

function LineAlertList(): ReactElement {
  const { t } = useTranslation(['account', 'ui']);
  const { favourites, query } = useFavourites();
  const lineFavourites = favourites.filter(({ kind }) => kind === 'line');

  if (query.isLoading) return <ListSkeleton rowCount={2} />;
  if (query.isLoadingError) {
    return (
      <Notice
        tone="neutral"
        title={getErrorMessage(query.error)}
        action={{ label: t('ui:action.retry'), onPress: query.refetch }}
      />
    );
  }
  return (
    <ListCard>
      {lineFavourites.length === 0 && (
        <ListRow
          leading={<IconCircle name="bell-outline" />}
          title={t('alerts.emptyTitle')}
          subtitle={t('alerts.emptyMessage')}
        />
      )}
      {lineFavourites.map(({ id, label, isAvailable, lines: [line] }) =>
        line ? (
          <LineAlertRow key={id} line={line} label={label} />
        ) : (
          <ListRow
            key={id}
            title={label}
            subtitle={isAvailable ? '' : t('favourites.unavailable')}
          />
        ),
      )}
    </ListCard>
  );
}

export function LineAlertsSection(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <SectionHeader title={t('alerts.title')} />
      <LineAlertList />
    </>
  );
}
