import { describe } from 'vitest';
import { getReferencePath } from '../../dev/reference-data.ts';
import { defineJourneyProperties } from '../support/journey-properties.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp({
  regionConfigPath: getReferencePath('nantes/region.json'),
  startTime: '2026-12-01T08:30:00+01:00',
});

describe('journeys in Nantes', () => defineJourneyProperties(testApp, 500));
