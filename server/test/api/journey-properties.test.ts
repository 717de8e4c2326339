import { describe } from 'vitest';
import { defineJourneyProperties } from '../support/journey-properties.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();

describe('journeys in the demo region', () => defineJourneyProperties(testApp, 300));
