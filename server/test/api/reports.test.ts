import { describe, expect, it } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import { formatProblem } from '../support/customer.ts';
import { createMobilityApp, createRider, MINUTE_MS } from '../support/rider.ts';
import { signInStaff } from '../support/sign-in.ts';

const testApp = await createMobilityApp();
const { app, context, clock, simulators } = testApp;
const staff = await signInStaff(app, context);

async function reportTicket(message = 'The tram never came.') {
  const rider = await createRider(testApp);
  const { lineId } = await rider.buyTicket();
  const body = { lineId, reason: 'service_not_received', message };
  return { rider, body, report: (await rider.sendRequest('POST', '/reports', body)).json() };
}

async function reportBike() {
  const rider = await createRider(testApp);
  const session = await rider.startSession('bike');
  clock.advance(40 * MINUTE_MS);
  const { reportId } = (await rider.sendAction(session, 'report-return', { message: '' })).json();
  return { rider, session, report: { id: reportId } };
}

function sendAnswer(report, amount = '') {
  return staff.post(`/admin/reports/${report.id}`, { answer: 'We are sorry.', amount });
}

describe('reporting a problem', () => {
  it('returns the first report for a repeated request', async () => {
    const { rider, body, report } = await reportTicket();

    expect((await rider.sendRequest('POST', '/reports', body)).json().id).toBe(report.id);
  });

  it('refuses a different report while one is open on the line', async () => {
    const { rider, body } = await reportTicket();

    const response = await rider.sendRequest('POST', '/reports', { ...body, message: 'Hello' });

    expect(formatProblem(response)).toBe('409 report_already_open');
  });

  it("hides another user's line and report", async () => {
    const { body, report } = await reportTicket();
    const otherRider = await createRider(testApp);

    expect(formatProblem(await otherRider.sendRequest('POST', '/reports', body))).toBe(
      '404 statement_line_not_found',
    );
    expect((await otherRider.getJson(`/reports/${report.id}`)).code).toBe('report_not_found');
  });
});

describe('the back office queue', () => {
  it('lists line reports and bike reports together, until they are answered', async () => {
    const [{ report: lineReport }, { report: bikeReport }] = [
      await reportTicket(),
      await reportBike(),
    ];
    expect((await staff.get('/admin/reports')).body).toMatch(
      new RegExp(`${lineReport.id}.*${bikeReport.id}`),
    );

    await sendAnswer(lineReport);

    expect((await staff.get('/admin/reports')).body).not.toContain(lineReport.id);
    expect((await staff.get('/admin/reports?state=resolved')).body).toContain(lineReport.id);
  });

  it("shows the traveller's message as text", async () => {
    const { report } = await reportTicket('<b>Late</b>');

    expect((await staff.get(`/admin/reports/${report.id}`)).body).toContain('&lt;b>Late');
  });

  it('sends the answer by push and email, and shows it in the app', async () => {
    const { rider, report } = await reportTicket();

    await sendAnswer(report);
    await runQueuedJobs(context);

    expect((await rider.getJson(`/reports?lineId=${report.lineId}`)).reports).toMatchObject([
      { state: 'resolved', answer: 'We are sorry.', creditedCents: null },
    ]);
    expect(rider.listPushes()).toMatchObject([
      { body: 'We are sorry.', data: { reportId: report.id, lineId: report.lineId } },
    ]);
    expect(simulators.mail.listMessages(rider.email)[0].text).toContain('We are sorry.');
  });

  it('refunds a credit once when the form is sent twice', async () => {
    const { rider, report } = await reportTicket();

    await Promise.all([sendAnswer(report, '0,50'), sendAnswer(report, '0,50')]);
    await runQueuedJobs(context);

    expect(await rider.listCharges()).toEqual(['fare 180', 'credit -50']);
    expect(rider.getNetChargedCents()).toBe(130);
  });

  it.each([
    ['a credit above the line', reportTicket, '1.81', 'Enter at most 1.80.'],
    ['a fare above the meter', reportBike, '2.01', 'Enter at most 2.00.'],
    ['an empty fare', reportBike, '', 'Enter a number'],
  ])(
    'refuses %s and keeps the typed answer',
    async (_name, createReport, amount, expectedError) => {
      const { body } = await sendAnswer((await createReport()).report, amount);

      expect(body).toContain(expectedError);
      expect(body).toContain('We are sorry.');
    },
  );

  it.each([
    ['1.00', 100],
    ['0', 0],
  ])('bills a held bike ride at the fare %s', async (amount, expectedCents) => {
    const { rider, session, report } = await reportBike();

    await sendAnswer(report, amount);
    await runQueuedJobs(context);

    expect(await rider.getSession(session)).toMatchObject({
      amountCents: expectedCents,
      isUnderReview: false,
    });
    expect(await rider.listCharges()).toEqual([`fare ${expectedCents}`]);
    expect(rider.getNetChargedCents()).toBe(expectedCents);
  });
});
