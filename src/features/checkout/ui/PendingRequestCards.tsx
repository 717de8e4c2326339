import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTicketText } from '@/entities/ticket';
import { useIsOffline, type PurchaseSummary } from '@/shared/api';
import { useRequireSignIn } from '@/shared/auth';
import { joinSpoken } from '@/shared/lib';
import { Button, Card, IconCircle, ListRow, Spinner } from '@/shared/ui';

import {
  discardRequest,
  getRequestStatus,
  pendingRequestStore,
  useRequestStatuses,
  type PendingRequest,
} from '../model/pendingRequestStore';
import { sendPendingRequest } from '../model/requestLifecycle';
import { useOperationContext } from '../model/useOperationContext';

function UnconfirmedCard({ description }: { description: string }): ReactElement {
  const { t } = useTranslation('wallet');
  const isOffline = useIsOffline();
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconCircle name="clock-outline" color="warning" />}
        title={description}
        subtitle={t(isOffline ? 'pending.offline' : 'pending.unconfirmed.title')}
        trailing={!isOffline && <Spinner color="text-secondary" />}
      />
    </Card>
  );
}

function NotReceivedCard({ request }: { request: PendingRequest }): ReactElement {
  const { t } = useTranslation('wallet');
  const context = useOperationContext();
  const isOffline = useIsOffline();
  const requireSignIn = useRequireSignIn();
  return (
    <Card isPadded={false} className="pb-4 pt-1">
      <ListRow
        leading={<IconCircle name="alert-outline" color="warning" />}
        title={request.description}
        subtitle={`${t('pending.notReceived.title')}. ${t('pending.notReceived.message')}`}
      />
      <View className="flex-row flex-wrap gap-2 px-4">
        <Button
          label={t('pending.discard')}
          aria-label={joinSpoken([t('pending.discard'), request.description])}
          variant="secondary"
          size="small"
          className="min-w-[40%] grow"
          onPress={() => void discardRequest(request.id)}
        />
        <Button
          label={t('pending.resend')}
          aria-label={joinSpoken([t('pending.resend'), request.description])}
          variant="tonal"
          size="small"
          className="min-w-[40%] grow"
          isDisabled={isOffline}
          onPress={() => requireSignIn('expired', () => void sendPendingRequest(context, request))}
        />
      </View>
    </Card>
  );
}

/** This device's pending requests, then the server's pending purchases that another device sent. */
export function PendingRequestCards({
  serverPurchases = [],
}: {
  serverPurchases?: PurchaseSummary[];
}): ReactElement {
  const { formatProduct } = useTicketText();
  const { records: requests } = pendingRequestStore.useRecords();
  const statuses = useRequestStatuses();
  const otherPurchases = serverPurchases.filter(({ idempotencyKey }) =>
    requests.every(({ id }) => id !== idempotencyKey),
  );
  return (
    <>
      {requests.map((request) =>
        getRequestStatus(statuses, request.id) === 'notReceived' ? (
          <NotReceivedCard key={request.id} request={request} />
        ) : (
          <UnconfirmedCard key={request.id} description={request.description} />
        ),
      )}
      {otherPurchases.map(({ id, product, quantity }) => (
        <UnconfirmedCard key={id} description={formatProduct(product, quantity)} />
      ))}
    </>
  );
}
