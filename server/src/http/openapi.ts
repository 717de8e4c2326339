import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { problemSchema } from './problem.ts';

const problemResponse = {
  description: 'The request was refused or failed',
  content: { 'application/problem+json': { schema: problemSchema } },
};

/** Collects the schemas of the routes that are registered afterwards into `app.swagger()`. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Vialo API', version: '1.0.0' },
      components: {
        securitySchemes: {
          bearerToken: { type: 'http', scheme: 'bearer' },
          ingestToken: { type: 'http', scheme: 'bearer' },
        },
      },
      security: [{ bearerToken: [] }],
    },
    transform: (input) => {
      const { schema, route, url } = input;
      // Routes without an operation ID, such as back office pages, are not part of the API.
      if (!schema?.operationId) return { url, schema: { hide: true } };
      const response = {
        ...(schema.response ?? {}),
        '4xx': problemResponse,
        '5xx': problemResponse,
      };
      const security = schema.security ?? (route.config?.isPublic ? [] : undefined);
      return jsonSchemaTransform({ ...input, schema: { ...schema, response, security } });
    },
    transformObject: jsonSchemaTransformObject,
  });
}
