import { afterAll, describe, expect, it } from 'vitest';
import { buildConsoleApp } from '../../dev/simulators/control-api.ts';
import { createTestApp } from '../support/test-app.ts';

const stack = await createTestApp();
const consoleApp = buildConsoleApp(stack);
afterAll(() => consoleApp.close());

function runScenario(id, payload = {}) {
  return consoleApp.inject({ method: 'POST', url: `/scenarios/${id}`, payload });
}

async function getNearestPlace(kind) {
  return (await stack.app.inject(`/nearby?lat=47&lon=2&kinds=${kind}`)).json().places[0];
}

describe('the simulator console', () => {
  it("shows the clock in the region's time zone", async () => {
    expect((await consoleApp.inject('/')).body).toContain('<time>08:41</time>');
  });

  it("shows an email's subject as text", async () => {
    await stack.context.gateways.mail.sendEmail({
      to: 'ada@example.com',
      subject: '<b>Hello</b>',
      text: 'Hello',
      html: '<p>Hello</p>',
    });

    expect((await consoleApp.inject('/')).body).toContain('&lt;b>Hello');
  });

  it('sets the number of bikes at a station that is named without accents', async () => {
    await runScenario('set-bike-count', { station: 'republique', count: '12' });

    expect(await getNearestPlace('bike_station')).toMatchObject({ bikes: 12, docks: 4 });
  });

  it('says why a scenario cannot run', async () => {
    const response = await runScenario('set-bike-count', { count: '17' });

    expect(response.json().detail).toBe('count="17" is not an integer from 0 to 16');
  });

  it('fills the central car park', async () => {
    await runScenario('fill-car-park');

    expect(await getNearestPlace('car_park')).toMatchObject({
      name: 'Parking République',
      free: 0,
    });
  });

  it('reports an accident on a road', async () => {
    await runScenario('report-accident', { road: 'Pasteur' });

    expect((await stack.app.inject('/traffic')).json().incidents[0]).toMatchObject({
      type: 'accident',
      road: 'Avenue Pasteur',
    });
  });

  it.each([
    ['2027-03-17T03:00:00+01:00', ['fluid']],
    ['2027-03-17T08:30:00+01:00', ['fluid', 'slow', 'jammed']],
  ])('at %s simulates the traffic levels %j without any incident', async (time, expectedLevels) => {
    stack.clock.set(time);

    await runScenario('clear-incidents');

    const { segments } = (await stack.app.inject('/traffic')).json();
    expect(new Set(segments.map(({ level }) => level))).toEqual(new Set(expectedLevels));
  });
});
