import { expect, test } from '../support/browser-test.ts';
import { getLocationAtDistance } from '../support/builders.ts';
import {
  getButton,
  getFebruaryCell,
  getText,
  openPicker,
  pickDateTime,
  pressButton,
  pressRow,
  selectOption,
  selectTab,
} from '../support/page-actions.ts';

function pollAvailability(server) {
  return expect.poll(() =>
    server.runSql('select date, start_time, end_time from availabilities order by date'),
  );
}

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test.describe(`with the phone in ${timezoneId}`, () => {
    test('marking the 12th shows 1 and the day view lists the posting', async ({
      server,
      openApp,
    }) => {
      await server.createPosting(await server.createClinic(getLocationAtDistance(5)));
      const page = await openApp(await server.createWorker({ radiusKm: 10 }), { timezoneId });

      await getFebruaryCell(page, 12).click();
      await expect(getFebruaryCell(page, 12).getByText('1', { exact: true })).toBeVisible();
      await selectTab(page, 'Day');

      await expect(page.getByRole('button', { name: 'Sample Dental' })).toContainText('5.0 km');
      await pollAvailability(server).toMatchObject([{ date: '2027-02-12' }]);
    });

    test('Apply is disabled for a posting that overlaps a booked shift', async ({
      server,
      openApp,
    }) => {
      const worker = await server.createWorker();
      const clinic = await server.createClinic();
      await server.createShift(
        worker,
        await server.createPosting(clinic, { start: '10:00', end: '13:00' }),
      );
      await server.createPosting(clinic, { start: '12:00', end: '14:00' });
      const page = await openApp(worker, { timezoneId });

      await getFebruaryCell(page, 12).click();
      await pressRow(page, '12:00–14:00');

      await expect(getButton(page, 'Apply')).toBeDisabled();
      await expect(getText(page, 'This overlaps a shift that is already booked.')).toBeVisible();
    });
  });
}

test('two taps mark every remaining Tuesday morning', async ({ server, openApp }) => {
  const page = await openApp(await server.createWorker());
  await pressButton(page, 'Mark every Tuesday left in this month');
  await selectTab(page, 'AM');

  const expected = ['2027-02-09', '2027-02-16', '2027-02-23'].map((date) => ({
    date,
    end_time: '13:00',
  }));
  await pollAvailability(server).toMatchObject(expected);
});

test('Undo restores a cleared day with its chosen hours', async ({ server, openApp }) => {
  const page = await openApp(await server.createWorker());
  await getFebruaryCell(page, 12).click();
  await selectTab(page, 'Hours');
  await pickDateTime(page, 'End', '15:30');
  await pressButton(page, 'Save');

  await getFebruaryCell(page, 12).click();
  await pollAvailability(server).toEqual([]);
  await pressButton(page, 'Undo');

  await pollAvailability(server).toEqual([
    { date: '2027-02-12', start_time: '09:00', end_time: '15:30' },
  ]);
});

test('an empty day offers a wider radius that finds the shift', async ({ server, openApp }) => {
  await server.createPosting(await server.createClinic(getLocationAtDistance(15)));
  const page = await openApp(await server.createWorker({ radiusKm: 10 }));
  await getFebruaryCell(page, 12).click();
  await pressButton(page, '1 shift within 20 km');

  await expect(getText(page, 'Sample Dental')).toBeVisible();
});

test('adding a prefecture away from home adds its shifts', async ({ server, openApp }) => {
  await server.createPosting(await server.createClinic({ prefecture: 1, lat: 43.06, lng: 141.35 }));
  const page = await openApp(await server.createWorker());
  await openPicker(page, 'Search area');
  await openPicker(page, 'Prefecture away from home');
  await selectOption(page, 'Hokkaido');
  await pressButton(page, 'Save');

  await expect(getFebruaryCell(page, 12)).toHaveAccessibleName(/Shifts on offer/);
});

test('a swipe changes the month without marking a day, and Today returns', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createWorker());
  await getFebruaryCell(page, 19).dragTo(getFebruaryCell(page, 15), { steps: 10 });
  await expect(getText(page, 'Mar 2027')).toBeVisible();

  await pressButton(page, 'Today');
  await expect(getFebruaryCell(page, 19)).toHaveAccessibleName(/Not marked/);
});
