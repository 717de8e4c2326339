import { defineConfig } from 'orval';

export default defineConfig({
  vialo: {
    input: './server/openapi.json',
    output: {
      mode: 'split',
      target: './src/shared/api/generated/endpoints.ts',
      client: 'react-query',
      httpClient: 'axios',
      headers: true,
      urlEncodeParameters: true,
      override: {
        header: () => [
          'Generated from server/openapi.json by `npm run generate:api`. Do not edit.',
        ],
        mutator: { path: './src/shared/api/sendRequest.ts', name: 'sendRequest' },
      },
    },
  },
});
