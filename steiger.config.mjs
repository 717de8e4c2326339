import featureSlicedDesign from '@feature-sliced/steiger-plugin';
import { defineConfig } from 'steiger';

export default defineConfig([
  ...featureSlicedDesign.configs.recommended,
  { ignores: ['**/*.test.ts', '**/*.test.tsx'] },
  // The data model names one entity in the plural: Preferences.
  { files: ['./src/entities/**'], rules: { 'fsd/inconsistent-naming': 'off' } },
]);
