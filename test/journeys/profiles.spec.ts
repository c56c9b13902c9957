import { expect, test } from '../support/browser-test.ts';
import { chooseFile, createImage } from '../support/images.ts';
import {
  getButton,
  getFebruaryCell,
  getInput,
  getText,
  pressButton,
  pressRow,
  selectTab,
} from '../support/page-actions.ts';

function getLoadedWidth(page, name) {
  return page.getByRole('img', { name }).evaluate((image) => image.naturalWidth);
}

async function openDefaultPosting(page) {
  await getFebruaryCell(page, 12).click();
  await pressRow(page, 'Sample Dental');
}

test('three views today and one 31 days ago show as 1 on My Page', async ({ server, openApp }) => {
  const worker = await server.createWorker();
  const clinic = await server.createClinic();
  const otherClinic = await server.createClinic();
  await server.createApplication(worker, await server.createPosting(clinic));
  await server.runSql(
    'insert into profile_views (worker_id, clinic_id, viewed_at) values ($1, $2, $3)',
    [worker.userId, otherClinic.clinicId, '2027-01-05T09:00:00+09:00'],
  );
  const clinicPage = await openApp(clinic);
  await selectTab(clinicPage, 'Applicants');
  for (let viewCount = 0; viewCount < 3; viewCount++) {
    const response = clinicPage.waitForResponse(`**/workers/${worker.userId}`);
    await pressRow(clinicPage, 'Sample Worker');
    await response;
    await pressButton(clinicPage, 'Back');
  }

  const page = await openApp(worker);
  await selectTab(page, 'My Page');

  await expect(getText(page, /Views, last 30 days\s*1$/)).toBeVisible();
});

test('a worker sends a licence, is rejected, sends it again and can apply once approved', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createWorker({ verified: 'pending' }));
  await server.createPosting(await server.createClinic());
  await selectTab(page, 'My Page');
  await pressButton(page, 'Send your document');
  await getInput(page, 'Legal name').fill('見本 花');
  await getInput(page, 'Licence number').fill('第１２３４５６号');
  const licence = await createImage({ width: 2400, height: 1200 }).png().toBuffer();
  await chooseFile(getButton(page, 'Choose an image'), licence);
  await getButton(page, 'Choose another image').waitFor();
  await pressButton(page, 'Send for verification');
  await getButton(page, 'See what you sent').waitFor();

  await server.runSql(
    `update worker_profiles set verified = 'rejected', rejection_reason = 'The number differs.'`,
  );
  await expect(getText(page, 'Reason: The number differs.')).toBeVisible();
  await pressButton(page, 'Send your document');
  await expect(getInput(page, 'Licence number')).toHaveValue('123456');
  await expect.poll(() => getLoadedWidth(page, 'Image of your licence')).toBe(2000);
  await getInput(page, 'Licence number').fill('123457');
  await pressButton(page, 'Send for verification');
  await getButton(page, 'See what you sent').waitFor();

  await server.runSql(`update worker_profiles set verified = 'approved'`);
  await getButton(page, 'Licence verification Verified').waitFor();
  await selectTab(page, 'Calendar');
  await openDefaultPosting(page);
  await expect(getButton(page, 'Apply')).toBeEnabled();
});

test('a text file chosen as a licence is refused with a message', async ({ server, openApp }) => {
  const page = await openApp(await server.createWorker({ verified: 'pending' }));
  await selectTab(page, 'My Page');
  await pressButton(page, 'Send your document');
  await chooseFile(getButton(page, 'Choose an image'), Buffer.from('not an image'));

  await expect(getText(page, /This image can't be read/)).toBeVisible();
});

test('a photo that a clinic adds shows on its posting', async ({ server, openApp }) => {
  const clinic = await server.createClinic();
  await server.createPosting(clinic);
  const clinicPage = await openApp(clinic);
  await selectTab(clinicPage, 'Clinic profile');
  await chooseFile(getButton(clinicPage, 'Add a photo'), await createImage().png().toBuffer());
  await getButton(clinicPage, 'Remove photo 1').waitFor();

  const page = await openApp(await server.createWorker());
  await openDefaultPosting(page);

  await expect.poll(() => getLoadedWidth(page, 'Clinic photo 1')).toBe(400);
});

test("a posting first opened offline shows the clinic's name and address", async ({
  server,
  openApp,
}) => {
  await server.createPosting(await server.createClinic());
  const page = await openApp(await server.createWorker());
  await getFebruaryCell(page, 12).click();
  await getText(page, 'Sample Dental').waitFor();
  await page.context().setOffline(true);
  await pressRow(page, 'Sample Dental');

  await expect(page.getByRole('heading', { name: 'Sample Dental' })).toBeVisible();
  await expect(getText(page, '1-1 Sample, Chiyoda')).toBeVisible();
});

test('the suggested wage is taken in one tap', async ({ server, openApp }) => {
  const clinic = await server.createClinic();
  for (const wage of [1900, 2100, 2500]) await server.createPosting(clinic, { wage });
  const page = await openApp(await server.createWorker());
  await selectTab(page, 'My Page');
  await expect(getText(page, /within 10 km pay a median of ¥2,100/)).toBeVisible();
  await pressButton(page, 'Ask for ¥2,100');

  await expect(getText(page, 'Your desired wage is now ¥2,100.')).toBeVisible();
  expect(await server.runSql('select desired_wage from worker_profiles')).toEqual([
    { desired_wage: 2100 },
  ]);
});
