import { minutesInDay } from 'date-fns/constants';
import type { JSX } from 'preact';
import { LEG_MODES } from '../../routing/planner/leg-modes.ts';
import { TARIFF_SERVICES } from '../../db/schema/fares.ts';
import {
  findEmissionFactor,
  findTariff,
  type FareTable,
  type Product,
} from '../../modules/fares/fare-table.ts';
import { LinkButton } from '../components/buttons.tsx';
import { Badge, Card, EmptyState, Money } from '../components/content.tsx';
import { Page } from '../components/page.tsx';
import { Table } from '../components/table.tsx';
import { formatCount } from '../format-count.ts';
import { MODE_NAMES } from './mode-names.ts';

export function FareListPage({
  products,
  table,
}: {
  products: Product[];
  table: FareTable;
}): JSX.Element {
  return (
    <Page
      title="Fares"
      description="What travellers can buy, and how journeys are priced. Prices include VAT."
      actions={
        <LinkButton href="/admin/fares/products/new" icon="mdiPlus">
          New product
        </LinkButton>
      }
    >
      <Card title="Tickets and passes">
        <ProductTable products={products} />
      </Card>
      <Card title="Tariffs">
        <TariffTable table={table} />
      </Card>
      <Card title="Emission factors">
        <EmissionFactorTable table={table} />
      </Card>
    </Page>
  );
}

function formatValidity({ validityMin, trips }: Product): string {
  const prefix = trips > 1 ? `${trips} × ` : '';
  if (validityMin % minutesInDay === 0)
    return prefix + formatCount(validityMin / minutesInDay, 'day');
  return (
    prefix + (validityMin % 60 === 0 ? formatCount(validityMin / 60, 'hour') : `${validityMin} min`)
  );
}

function ProductTable({ products }: { products: Product[] }): JSX.Element {
  return (
    <Table
      rows={products}
      empty={
        <EmptyState icon="mdiTicketOutline" title="No products yet">
          Add a product to start selling tickets in the app.
        </EmptyState>
      }
      columns={[
        {
          header: 'Product',
          renderCell: ({ id, name, description }) => (
            <>
              <a href={`/admin/fares/products/${id}`}>{name.en}</a>
              <small>{description.en}</small>
            </>
          ),
        },
        {
          header: 'Status',
          renderCell: ({ isOnSale }) =>
            isOnSale ? <Badge tone="success">On sale</Badge> : <Badge>Withdrawn</Badge>,
        },
        { header: 'Network', renderCell: ({ networkName }) => networkName.en },
        { header: 'Validity', renderCell: formatValidity },
        {
          header: 'Price',
          isNumeric: true,
          renderCell: ({ priceCents }) => <Money cents={priceCents} />,
        },
      ]}
    />
  );
}

function TariffTable({ table }: { table: FareTable }): JSX.Element {
  return (
    <Table
      rows={TARIFF_SERVICES.map((service) => ({ service, tariff: findTariff(table, service) }))}
      columns={[
        {
          header: 'Service',
          renderCell: ({ service }) => (
            <a href={`/admin/fares/tariffs/${service}`}>{MODE_NAMES[service]}</a>
          ),
        },
        {
          header: 'Time',
          renderCell: ({ tariff }) =>
            tariff ? (
              <>
                <Money cents={tariff.intervalCents} /> per{' '}
                {tariff.intervalMin === 1 ? 'minute' : `${tariff.intervalMin} min`}
              </>
            ) : (
              <Badge tone="warning">Not set</Badge>
            ),
        },
        {
          header: 'Base',
          isNumeric: true,
          renderCell: ({ tariff }) => tariff && <Money cents={tariff.baseCents} />,
        },
        {
          header: 'Per km',
          isNumeric: true,
          renderCell: ({ tariff }) => tariff && <Money cents={tariff.perKmCents} />,
        },
        {
          header: 'Minimum',
          isNumeric: true,
          renderCell: ({ tariff }) => tariff && <Money cents={tariff.minimumCents} />,
        },
      ]}
    />
  );
}

function EmissionFactorTable({ table }: { table: FareTable }): JSX.Element {
  return (
    <Table
      rows={LEG_MODES.map((mode) => ({ mode, factor: findEmissionFactor(table, mode) }))}
      columns={[
        {
          header: 'Mode',
          renderCell: ({ mode }) => (
            <a href={`/admin/fares/emission-factors/${mode}`}>{MODE_NAMES[mode]}</a>
          ),
        },
        {
          header: 'Source',
          renderCell: ({ factor }) => factor?.source ?? <Badge tone="warning">Not set</Badge>,
        },
        {
          header: 'g CO₂e per km',
          isNumeric: true,
          renderCell: ({ factor }) => factor?.gramsPerKm.toFixed(1),
        },
      ]}
    />
  );
}
