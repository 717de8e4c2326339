import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { signInStaff } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const { app, context } = await createTestApp();
const staff = await signInStaff(app, context);

const FIELDS = {
  type: 'closure',
  road: 'Avenue Pasteur',
  position: '47.02107, 1.97963',
  delayMin: '',
  textEn: 'Burst water main.',
};

let id;
beforeEach(() => {
  id = randomUUID();
});

function postForm(fields = {}) {
  return staff.post(`/admin/incidents/${id}`, { ...FIELDS, ...fields });
}

async function findOnTrafficMap() {
  return (await app.inject('/traffic')).json().incidents.find((incident) => incident.id === id);
}

it('puts a published incident on the traffic map', async () => {
  await postForm();

  expect(await findOnTrafficMap()).toMatchObject({
    type: 'closure',
    lat: 47.02107,
    lon: 1.97963,
    delayMin: null,
    text: { fr: 'Burst water main.' },
  });
});

it('fills the edit form with the saved values', async () => {
  await postForm({ delayMin: '15' });

  const { body } = await staff.get(`/admin/incidents/${id}/edit`);

  expect(body).toContain('value="47.02107, 1.97963" checked');
  expect(body).toContain('value="15"');
  expect(body).toContain('value="2027-03-16T08:41"');
});

it('updates an incident', async () => {
  await postForm();

  await postForm({ delayMin: '15' });

  expect(await findOnTrafficMap()).toMatchObject({ delayMin: 15 });
});

it('takes an ended incident off the traffic map', async () => {
  await postForm();

  await staff.post(`/admin/incidents/${id}/end`);

  expect(await findOnTrafficMap()).toBeUndefined();
});

it('does not revive an incident that a colleague has ended, and keeps the input', async () => {
  await postForm();
  await staff.post(`/admin/incidents/${id}/end`);

  const { statusCode, body } = await postForm({ delayMin: '15' });

  expect(statusCode).toBe(409);
  expect(body).toContain('value="15"');
  expect(await findOnTrafficMap()).toBeUndefined();
});

it.each([
  [{ position: [] }, 'Choose where the incident is.'],
  [{ position: '1.97963, 47.02107' }, 'The latitude comes first.'],
  [{ road: '' }, 'Enter the name of the road.'],
  [{ delayMin: '1.5' }, 'Enter a whole number of minutes.'],
])('refuses %j and keeps the input', async (fields, expectedError) => {
  const { statusCode, body } = await postForm(fields);

  expect(statusCode).toBe(422);
  expect(body).toContain(expectedError);
  expect(body).toContain('Burst water main.</textarea>');
});

it.each(['120 avenue pasteur', '47.02107,1.97963'])(
  'finds the position for "%s"',
  async (query) => {
    const { body } = await staff.get(`/admin/incidents/position-choices?query=${query}`);

    expect(body).toMatch(/value="47\.02\d+, 1\.97\d+"/);
  },
);
