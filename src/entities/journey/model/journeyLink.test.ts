import { createJourneyLink, parseJourneyLink } from './journeyLink';

it('round-trips labels that contain URL delimiters', () => {
  const link = {
    from: { lat: 47.2, lon: -1.55, label: '12, rue A&B #3 = 100%' },
    to: { lat: -33.9, lon: 151.2, label: 'Musée d’arts?' },
    time: { timeMode: 'arrive_by', dateTime: '2027-03-16T09:00:00+01:00' },
  } as const;

  const params = Object.fromEntries(new URL(createJourneyLink(link)).searchParams);

  expect(parseJourneyLink(params)).toEqual(link);
});

it.each([
  undefined,
  {},
  { to: 'Nantes' },
  { to: '95,0,North' },
  { to: '4.7.2,0,A' },
  { to: '47,-1,' },
  { to: '47,-1,A', dateTime: 'soon' },
])('rejects the parameters %j', (params) => {
  expect(parseJourneyLink(params)).toBeNull();
});
