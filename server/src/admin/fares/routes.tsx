import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { LEG_MODES } from '../../routing/planner/leg-modes.ts';
import { TARIFF_SERVICES } from '../../db/schema/fares.ts';
import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../../modules/context.ts';
import {
  getProduct,
  listAllProducts,
  saveEmissionFactor,
  saveProduct,
  saveTariff,
} from '../../modules/fares/edit-fares.ts';
import { loadFareTable } from '../../modules/fares/fare-cache.ts';
import { findEmissionFactor, findTariff, type Product } from '../../modules/fares/fare-table.ts';
import { parseForm } from '../form-state.ts';
import { redirectWithNotice, sendPage } from '../responses.tsx';
import { getStaffMember } from '../staff-authentication.ts';
import {
  createProductForm,
  createTariffForm,
  emissionFactorFormSchema,
  NEW_PRODUCT_FORM,
  productFormSchema,
  tariffFormSchema,
} from './fare-forms.ts';
import { EmissionFactorPage, ProductPage, TariffPage } from './form-pages.tsx';
import { FareListPage } from './list-page.tsx';

const LIST_PATH = '/admin/fares';

function registerProductPages(app: ApiInstance, context: AppContext): void {
  const options = { schema: { params: z.object({ id: z.uuid() }) } };

  async function submitProduct(reply: FastifyReply, product?: Product): Promise<FastifyReply> {
    const { data, form } = parseForm(productFormSchema, reply.request.body);
    if (!data)
      return sendPage(
        reply,
        <ProductPage product={product} timetable={context.region.timetable} form={form} />,
        422,
      );
    await saveProduct(context, getStaffMember(reply.request).email, { ...data, id: product?.id });
    return redirectWithNotice(reply, LIST_PATH, `“${data.name.en}” is saved.`);
  }

  app.get(`${LIST_PATH}/products/new`, (_request, reply) =>
    sendPage(reply, <ProductPage timetable={context.region.timetable} form={NEW_PRODUCT_FORM} />),
  );
  app.post(`${LIST_PATH}/products/new`, (_request, reply) => submitProduct(reply));

  app.get(`${LIST_PATH}/products/:id`, options, async (request, reply) => {
    const product = await getProduct(context.database, request.params.id);
    return sendPage(
      reply,
      <ProductPage
        product={product}
        timetable={context.region.timetable}
        form={createProductForm(product)}
      />,
    );
  });
  app.post(`${LIST_PATH}/products/:id`, options, async (request, reply) =>
    submitProduct(reply, await getProduct(context.database, request.params.id)),
  );
}

function registerTariffPages(app: ApiInstance, context: AppContext): void {
  const path = `${LIST_PATH}/tariffs/:service`;
  const options = { schema: { params: z.object({ service: z.enum(TARIFF_SERVICES) }) } };

  app.get(path, options, async (request, reply) => {
    const { service } = request.params;
    const tariff = findTariff(await loadFareTable(context.database), service);
    return sendPage(
      reply,
      <TariffPage service={service} form={tariff && createTariffForm(tariff)} />,
    );
  });

  app.post(path, options, async (request, reply) => {
    const { service } = request.params;
    const { data, form } = parseForm(tariffFormSchema, request.body);
    if (!data) return sendPage(reply, <TariffPage service={service} form={form} />, 422);
    await saveTariff(context, getStaffMember(request).email, { ...data, service });
    return redirectWithNotice(reply, LIST_PATH, 'The tariff is saved.');
  });
}

function registerEmissionFactorPages(app: ApiInstance, context: AppContext): void {
  const path = `${LIST_PATH}/emission-factors/:mode`;
  const options = { schema: { params: z.object({ mode: z.enum(LEG_MODES) }) } };

  app.get(path, options, async (request, reply) => {
    const { mode } = request.params;
    const factor = findEmissionFactor(await loadFareTable(context.database), mode);
    const values = { gramsPerKm: factor?.gramsPerKm.toString(), source: factor?.source };
    return sendPage(reply, <EmissionFactorPage mode={mode} form={{ values }} />);
  });

  app.post(path, options, async (request, reply) => {
    const { mode } = request.params;
    const { data, form } = parseForm(emissionFactorFormSchema, request.body);
    if (!data) return sendPage(reply, <EmissionFactorPage mode={mode} form={form} />, 422);
    await saveEmissionFactor(context, getStaffMember(request).email, { ...data, mode });
    return redirectWithNotice(reply, LIST_PATH, 'The emission factor is saved.');
  });
}

export function registerFarePages(app: ApiInstance, context: AppContext): void {
  app.get(LIST_PATH, async (_request, reply) => {
    const products = await listAllProducts(context.database);
    return sendPage(
      reply,
      <FareListPage products={products} table={await loadFareTable(context.database)} />,
    );
  });
  registerProductPages(app, context);
  registerTariffPages(app, context);
  registerEmissionFactorPages(app, context);
}
