import { minutesInDay } from 'date-fns/constants';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import type { Product, Tariff } from '../../modules/fares/fare-table.ts';
import {
  allowBlank,
  checkboxGroupSchema,
  checkboxSchema,
  createRequiredTextSchema,
  type FormState,
} from '../form-state.ts';
import {
  createCentsSchema,
  createDecimalSchema,
  createIntegerSchema,
  formatAmount,
} from '../number-fields.ts';

const vatPercentSchema = createDecimalSchema(0, 50);

export const productFormSchema = z
  .object({
    nameEn: createRequiredTextSchema(40),
    nameFr: createRequiredTextSchema(40),
    descriptionEn: createRequiredTextSchema(80),
    descriptionFr: createRequiredTextSchema(80),
    networkNameEn: createRequiredTextSchema(40),
    networkNameFr: createRequiredTextSchema(40),
    price: createCentsSchema(0.01),
    vatPercent: vatPercentSchema,
    validityMin: createIntegerSchema(1, 366 * minutesInDay),
    trips: createIntegerSchema(1, 100),
    feedIds: checkboxGroupSchema.refine(
      (feedIds) => feedIds.length > 0,
      'Choose at least one timetable.',
    ),
    maxDistanceKm: allowBlank(createIntegerSchema(1, 5000)),
    sortOrder: createIntegerSchema(0, 1000),
    isOnSale: checkboxSchema,
  })
  .transform((form): Omit<Product, 'id'> => ({
    name: { en: form.nameEn, fr: form.nameFr },
    description: { en: form.descriptionEn, fr: form.descriptionFr },
    networkName: { en: form.networkNameEn, fr: form.networkNameFr },
    priceCents: form.price,
    maxDistanceMeters: form.maxDistanceKm && form.maxDistanceKm * 1000,
    ...pick(form, ['vatPercent', 'validityMin', 'trips', 'feedIds', 'sortOrder', 'isOnSale']),
  }));

export const tariffFormSchema = z
  .object({
    basePrice: createCentsSchema(0),
    intervalMin: createIntegerSchema(1, minutesInDay),
    intervalPrice: createCentsSchema(0),
    dailyMaxPrice: allowBlank(createCentsSchema(0.01)),
    kilometrePrice: createCentsSchema(0),
    minimumPrice: createCentsSchema(0),
    vatPercent: vatPercentSchema,
  })
  .transform((form): Omit<Tariff, 'service'> => ({
    baseCents: form.basePrice,
    intervalMin: form.intervalMin,
    intervalCents: form.intervalPrice,
    dailyMaxCents: form.dailyMaxPrice,
    perKmCents: form.kilometrePrice,
    minimumCents: form.minimumPrice,
    vatPercent: form.vatPercent,
  }));

export const emissionFactorFormSchema = z.object({
  gramsPerKm: createDecimalSchema(0, 5000),
  source: createRequiredTextSchema(200),
});

export const NEW_PRODUCT_FORM: FormState = {
  values: { trips: '1', validityMin: '60', sortOrder: '100', isOnSale: 'on' },
};

export function createProductForm(product: Product): FormState {
  return {
    values: {
      nameEn: product.name.en,
      nameFr: product.name.fr,
      descriptionEn: product.description.en,
      descriptionFr: product.description.fr,
      networkNameEn: product.networkName.en,
      networkNameFr: product.networkName.fr,
      price: formatAmount(product.priceCents),
      vatPercent: String(product.vatPercent),
      validityMin: String(product.validityMin),
      trips: String(product.trips),
      feedIds: product.feedIds,
      maxDistanceKm: product.maxDistanceMeters ? String(product.maxDistanceMeters / 1000) : '',
      sortOrder: String(product.sortOrder),
      isOnSale: product.isOnSale ? 'on' : undefined,
    },
  };
}

export function createTariffForm(tariff: Tariff): FormState {
  return {
    values: {
      basePrice: formatAmount(tariff.baseCents),
      intervalMin: String(tariff.intervalMin),
      intervalPrice: formatAmount(tariff.intervalCents),
      dailyMaxPrice: formatAmount(tariff.dailyMaxCents),
      kilometrePrice: formatAmount(tariff.perKmCents),
      minimumPrice: formatAmount(tariff.minimumCents),
      vatPercent: String(tariff.vatPercent),
    },
  };
}
