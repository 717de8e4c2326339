import { describe, expect, it } from 'vitest';
import { classifyArea, classifyCyclePath, classifyLine } from './feature-classes.ts';

describe('classifyCyclePath', () => {
  it.each([
    [{ highway: 'cycleway' }, 'track'],
    [{ highway: 'path', bicycle: 'designated' }, 'track'],
    [{ highway: 'primary', 'cycleway:right': 'track' }, 'track'],
    [{ highway: 'residential', cycleway: 'opposite_lane' }, 'lane'],
    [{ highway: 'primary', 'cycleway:both': 'separate' }, undefined],
    [{ highway: 'construction', cycleway: 'track' }, undefined],
    [{ highway: 'cycleway', access: 'private' }, undefined],
  ])('classifies %o as %s', (tags, expectedKind) => {
    expect(classifyCyclePath(tags)?.properties.kind).toBe(expectedKind);
  });
});

describe('classifyLine', () => {
  it.each([
    { highway: 'footway', footway: 'sidewalk' },
    { waterway: 'river', tunnel: 'yes' },
    { railway: 'abandoned' },
    { highway: 'constructor' },
  ])('omits %o', (tags) => {
    expect(classifyLine(tags)).toBeUndefined();
  });
});

describe('classifyArea', () => {
  it.each([
    [{ building: 'church' }, 'buildings'],
    [{ building: 'no', leisure: 'park' }, 'landuse'],
    [{ waterway: 'riverbank' }, 'water'],
    [{ building: 'parking', location: 'underground' }, undefined],
  ])('puts %o in the layer %s', (tags, expectedLayer) => {
    expect(classifyArea(tags)?.layer).toBe(expectedLayer);
  });
});
