import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/node';

import type * as endpoints from '@/shared/api/generated/endpoints';

import openApi from '../server/openapi.json';

export const API_URL = 'http://api.vialo.test';

type Endpoints = typeof endpoints;
type OperationId = {
  [Name in keyof Endpoints]: ReturnType<Endpoints[Name]> extends Promise<unknown> ? Name : never;
}[keyof Endpoints];
type ResponseBody<Id extends OperationId> = Awaited<ReturnType<Endpoints[Id]>>;

interface RecordedRequest {
  params: Record<string, unknown>;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
}

interface ApiMock {
  requests: RecordedRequest[];
}

function createProblemResponse(status: number, code: string, parameters?: object): Response {
  return HttpResponse.json(
    { type: 'about:blank', title: code, status, detail: code, code, parameters },
    { status },
  );
}

// A page test renders the whole app, so requests of other screens get a 404 instead of a mock each.
export const apiServer = setupServer(http.all('*', () => createProblemResponse(404, 'not_found')));

function findRoute(operationId: string): { method: string; path: string } {
  const paths: Record<string, Record<string, { operationId: string }>> = openApi.paths;
  for (const [path, operations] of Object.entries(paths)) {
    const method = Object.keys(operations).find(
      (key) => operations[key]?.operationId === operationId,
    );
    if (method) return { method: method.toUpperCase(), path: path.replace(/\{(\w+)\}/g, ':$1') };
  }
  throw new Error(`server/openapi.json has no operationId="${operationId}"`);
}

function mockOperation(
  operationId: OperationId,
  respond: (request: RecordedRequest) => Response | Promise<Response>,
): ApiMock {
  const { method, path } = findRoute(operationId);
  const requests: RecordedRequest[] = [];
  apiServer.use(
    http.all(API_URL + path, async ({ request, params }) => {
      if (request.method !== method) return undefined;
      const text = await request.text();
      const recordedRequest = {
        params: { ...params },
        query: Object.fromEntries(new URL(request.url).searchParams),
        headers: Object.fromEntries(request.headers),
        body: text ? JSON.parse(text) : undefined,
      };
      requests.push(recordedRequest);
      return respond(recordedRequest);
    }),
  );
  return { requests };
}

/** Answers an operation of the generated client. A later mock of the same operation wins. */
export function mockApi<Id extends OperationId>(
  operationId: Id,
  response:
    ResponseBody<Id> | ((request: RecordedRequest) => ResponseBody<Id> | Promise<ResponseBody<Id>>),
): ApiMock {
  return mockOperation(operationId, async (request) => {
    const body = response instanceof Function ? await response(request) : response;
    return body == null
      ? new HttpResponse(null, { status: 204 })
      : HttpResponse.json(body as JsonBodyType);
  });
}

export function mockApiProblem(
  operationId: OperationId,
  status: number,
  code: string,
  parameters?: object,
): ApiMock {
  return mockOperation(operationId, () => createProblemResponse(status, code, parameters));
}

export function mockApiNetworkError(operationId: OperationId): ApiMock {
  return mockOperation(operationId, () => HttpResponse.error());
}

const pendingResolvers: ((response: Response) => void)[] = [];

export function closePendingRequests(): void {
  pendingResolvers.splice(0).forEach((resolve) => resolve(HttpResponse.error()));
}

/** Does not answer during the test, for loading states. */
export function mockApiPending(operationId: OperationId): ApiMock {
  return mockOperation(operationId, () => new Promise((resolve) => pendingResolvers.push(resolve)));
}
