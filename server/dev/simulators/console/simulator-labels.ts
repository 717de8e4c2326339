import { startCase } from 'es-toolkit';
import type { IconName } from '../../../src/admin/components/icon.tsx';

interface SimulatorLabel {
  title: string;
  protocol?: string;
  icon: IconName;
}

const LABELS: Record<string, SimulatorLabel> = {
  api: { title: 'Vialo API', protocol: 'Every route', icon: 'mdiApi' },
  mail: { title: 'Email', protocol: 'SMTP', icon: 'mdiEmailOutline' },
  push: { title: 'Push', protocol: 'gorush', icon: 'mdiBellOutline' },
  payments: { title: 'Payments', protocol: 'Hyperswitch', icon: 'mdiCreditCardOutline' },
  'gtfs-realtime': { title: 'Transit', protocol: 'GTFS Realtime', icon: 'mdiTrain' },
  gbfs: { title: 'Bikes and cars', protocol: 'GBFS', icon: 'mdiBike' },
  partners: { title: 'Ride partners', protocol: 'TOMP', icon: 'mdiTaxi' },
  ingest: { title: 'Roads and car parks', protocol: 'Ingest routes', icon: 'mdiCarMultiple' },
};

export function getSimulatorLabel(name: string): SimulatorLabel {
  return LABELS[name] ?? { title: startCase(name), icon: 'mdiConnection' };
}
