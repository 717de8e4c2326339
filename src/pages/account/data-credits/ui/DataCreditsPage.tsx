import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { getErrorMessage, useRegion, type Region } from '@/shared/api';
import {
  Icon,
  ListCard,
  ListRow,
  NavigationHeader,
  Screen,
  SectionHeader,
  showToast,
  Text,
} from '@/shared/ui';

const BUNDLED_ATTRIBUTIONS: Region['attributions'] = [
  { name: 'MapLibre GL JS', licence: 'BSD 3-Clause', url: 'https://maplibre.org' },
  { name: 'Inter', licence: 'SIL Open Font License 1.1', url: 'https://rsms.me/inter' },
  { name: 'Material Design Icons', licence: 'Apache 2.0', url: 'https://pictogrammers.com' },
];

function openLink(url: string): void {
  Linking.openURL(url).catch((error) =>
    showToast({ tone: 'danger', message: getErrorMessage(error) }),
  );
}

function AttributionSection({
  title,
  attributions,
}: {
  title: string;
  attributions: Region['attributions'];
}): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {attributions.map(({ name, licence, url }) =>
          url ? (
            <ListRow
              key={name}
              role="link"
              title={name}
              subtitle={licence}
              trailing={<Icon name="open-in-new" size={18} color="text-secondary" />}
              onPress={() => openLink(url)}
            />
          ) : (
            <ListRow key={name} title={name} subtitle={licence} />
          ),
        )}
      </ListCard>
    </>
  );
}

export function DataCreditsPage(): ReactElement {
  const { t } = useTranslation('account');
  const { name, attributions } = useRegion();
  return (
    <Screen header={<NavigationHeader title={t('credits.title')} />}>
      <Text color="text-secondary">{t('credits.introduction', { region: name })}</Text>
      {attributions.length > 0 && (
        <AttributionSection title={t('credits.data')} attributions={attributions} />
      )}
      <AttributionSection title={t('credits.design')} attributions={BUNDLED_ATTRIBUTIONS} />
    </Screen>
  );
}
