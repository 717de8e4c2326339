import { isAfter } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeverityBadge } from '@/entities/disruption';
import { LineBadge, useLineLabel } from '@/entities/line';
import type { Disruption } from '@/shared/api';
import { useClockValue } from '@/shared/clock';
import { useFormatters, useStartOfToday } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Badge, Card, Icon, ListCard, ListRow, SectionHeader, Text } from '@/shared/ui';

function AffectedLines({ lines }: Pick<Disruption, 'lines'>): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useAppNavigation();
  const getLineLabel = useLineLabel();
  return (
    <>
      <SectionHeader title={t('disruption.lines', { count: lines.length })} />
      <ListCard>
        {lines.map(({ id, mode, shortName, longName, color }) => (
          <ListRow
            key={id}
            leading={<LineBadge mode={mode} name={shortName} color={color} />}
            title={longName || getLineLabel(mode, shortName)}
            hasChevron
            onPress={() => navigation.push('LineDetail', { lineId: id })}
          />
        ))}
      </ListCard>
    </>
  );
}

function AffectedStops({ stops }: Pick<Disruption, 'stops'>): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title={t('disruption.stops', { count: stops.length })} />
      <ListCard>
        {stops.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<Icon name="map-marker-outline" size={22} />}
            title={name}
            hasChevron
            onPress={() => navigation.push('StopDetail', { stopId: id })}
          />
        ))}
      </ListCard>
    </>
  );
}

export function DisruptionContent({ disruption }: { disruption: Disruption }): ReactElement {
  const { t } = useTranslation('live');
  const { formatDayAndTime } = useFormatters();
  const today = useStartOfToday();
  const { body, endAt, lines, severity, startAt, stops, title } = disruption;
  const hasEnded = useClockValue((now) => endAt !== null && !isAfter(endAt, now));

  return (
    <>
      <View className="items-start gap-2">
        {hasEnded ? (
          <Badge tone="success" icon="check" label={t('disruption.ended')} />
        ) : (
          <SeverityBadge severity={severity} />
        )}
        <Text role="heading" variant="display">
          {title}
        </Text>
      </View>
      {body !== '' && (
        <Card>
          <Text selectable>{body}</Text>
        </Card>
      )}
      <ListCard>
        {startAt && (
          <ListRow
            leading={<Icon name="clock-start" size={22} />}
            title={t('disruption.start')}
            value={formatDayAndTime(startAt, today)}
          />
        )}
        <ListRow
          leading={<Icon name="clock-end" size={22} />}
          title={t(hasEnded ? 'disruption.end' : 'disruption.expectedEnd')}
          value={endAt ? formatDayAndTime(endAt, today) : t('disruption.unknownEnd')}
        />
      </ListCard>
      {lines.length > 0 && <AffectedLines lines={lines} />}
      {stops.length > 0 && <AffectedStops stops={stops} />}
    </>
  );
}
