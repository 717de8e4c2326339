import featureSlicedDesign from '@feature-sliced/steiger-plugin';
import { defineConfig } from 'steiger';

export default defineConfig([
  ...featureSlicedDesign.configs.recommended,
  { ignores: ['**/*.test.ts', '**/*.test.tsx'] },
]);
