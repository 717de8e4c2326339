import { useListTariffs, type Tariff } from '@/shared/api';

export function useTariff(service: Tariff['service']): Tariff | undefined {
  return useListTariffs().data?.tariffs.find((tariff) => tariff.service === service);
}
