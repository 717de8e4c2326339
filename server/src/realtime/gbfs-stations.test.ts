import { describe, expect, it } from 'vitest';
import { parseGbfsStations } from './gbfs-stations.ts';

const NOW = new Date('2027-03-16T08:00:00Z');
const INFORMATION = { station_id: '1', name: 'Mairie', lat: 47, lon: 2 };
const STATUS = {
  station_id: '1',
  num_bikes_available: 7,
  num_docks_available: 4,
  is_installed: true,
  is_renting: true,
  is_returning: true,
  last_reported: NOW.getTime() / 1000 - 60,
};

function createFile(stations) {
  return { last_updated: NOW.getTime() / 1000, data: { stations } };
}

function parseStation(status = {}, information = {}) {
  return parseGbfsStations(
    createFile([{ ...INFORMATION, ...information }]),
    createFile([{ ...STATUS, ...status }]),
    NOW,
  ).items[0];
}

describe('parseGbfsStations', () => {
  it('reads a version 2 station', () => {
    expect(parseStation()).toEqual({
      id: '1',
      name: 'Mairie',
      lat: 47,
      lon: 2,
      vehicleCount: 7,
      dockCount: 4,
      isRenting: true,
      isReturning: true,
      updatedAt: new Date('2027-03-16T07:59:00Z'),
    });
  });

  it('reads a version 3 station as the same station', () => {
    const station = parseStation(
      {
        num_bikes_available: undefined,
        num_vehicles_available: 7,
        last_reported: '2027-03-16T08:59:00+01:00',
      },
      { name: [{ text: 'Mairie', language: 'fr' }] },
    );

    expect(station).toEqual(parseStation());
  });

  it('accepts numeric IDs and numeric booleans', () => {
    expect(
      parseStation({ station_id: 1, is_installed: 1, is_renting: 1, is_returning: 1 }),
    ).toEqual(parseStation());
  });

  it('offers no bikes at a station that is not renting, whatever its count', () => {
    expect(parseStation({ is_renting: false })).toMatchObject({ vehicleCount: 0, dockCount: 4 });
  });

  it('offers no docks at a station that is not returning, whatever its count', () => {
    expect(parseStation({ is_returning: false })).toMatchObject({ vehicleCount: 7, dockCount: 0 });
  });

  it('gives a station with unlimited capacity no dock count', () => {
    expect(parseStation({ num_docks_available: undefined }).dockCount).toBeNull();
  });

  it('leaves out a station that is not installed', () => {
    expect(parseStation({ is_installed: false })).toBeUndefined();
  });

  it("limits a station's report time to the file's time", () => {
    expect(parseStation({ last_reported: '2030-01-01T00:00:00Z' }).updatedAt).toEqual(NOW);
  });

  it('counts invalid and unknown stations, and keeps the others', () => {
    const statuses = [
      STATUS,
      { ...STATUS, station_id: '2' },
      { ...STATUS, num_bikes_available: -1 },
      null,
    ];

    const result = parseGbfsStations(createFile([INFORMATION]), createFile(statuses), NOW);

    expect(result).toMatchObject({ items: [{ id: '1' }], unmatchedCount: 3 });
  });

  it('rejects a file in which no station is usable', () => {
    expect(() => parseStation({ num_bikes_available: 'many' })).toThrow(
      'none of its 1 stations is valid',
    );
  });

  it('names the file and the field that are malformed', () => {
    expect(() => parseGbfsStations(createFile([]), { last_updated: 0, data: {} }, NOW)).toThrow(
      /station_status.json is not valid GBFS \(data.stations/,
    );
  });
});
