import { fetchEvent } from '../support/api';
import { answerDateTimePicker, answerSystemDialog, setDeviceSize } from '../support/device';
import { getField, getSaveStatus, openEditor, pickValue } from '../support/editor';
import { expect, test } from '../support/fixtures';

/** A fixed year would make these dates past one day, so the device's clock is fixed instead. */
const JANUARY_NOON = new Date('2027-01-12T17:00:00Z');

test.describe('dates', () => {
  test('a March evening entered in January uses daylight-saving time', async ({ openDevice }) => {
    const { page, host, eventId } = await openEditor(openDevice, { startAt: null });
    await page.clock.setSystemTime(JANUARY_NOON);
    await pickValue(page, /^Starts/, '2027-03-20');
    await answerDateTimePicker(page, '19:00');
    await expect.poll(async () => (await fetchEvent(host, eventId)).startAt).toBe('2027-03-20T23:00:00.000Z');
  });

  test('an Auckland event edited on a UTC device keeps its day and zone', async ({ openDevice }) => {
    const fields = { startAt: '2027-07-01T12:30:00.000Z', timezone: 'Pacific/Auckland' };
    const { page, host, eventId } = await openEditor(openDevice, fields, { timeZone: 'UTC' });
    await expect(page.getByRole('button', { name: /^Start date, Fri, Jul 2/ })).toBeVisible();
    await pickValue(page, 'Start time, 12:30 AM', '00:45');
    await expect
      .poll(() => fetchEvent(host, eventId))
      .toMatchObject({ ...fields, startAt: '2027-07-01T12:45:00.000Z' });
  });

  test('a time inside a daylight-saving gap moves forward and says so', async ({ openDevice }) => {
    const { page } = await openEditor(openDevice, { startAt: '2027-03-14T23:00:00.000Z' });
    await page.clock.setSystemTime(JANUARY_NOON);
    await page.reload();
    await pickValue(page, /^Start time/, '02:30');
    await expect(page.getByText('Clocks skip ahead that night, so this moved to 3:30 AM.')).toBeVisible();
  });

  test('later today is not past', async ({ openDevice }) => {
    const { page } = await openEditor(openDevice, { startAt: '2027-01-12T16:00:00.000Z' });
    await page.clock.setSystemTime(JANUARY_NOON);
    await page.reload();
    await expect(page.getByText('That time has passed')).toBeVisible();
    await pickValue(page, /^Start time/, '12:30');
    await expect(page.getByRole('button', { name: 'Start time, 12:30 PM' })).toBeVisible();
    await expect(page.getByText('That time has passed')).toBeHidden();
  });

  test('cancelling the time picker leaves the draft without a date', async ({ openDevice }) => {
    const { page } = await openEditor(openDevice, { startAt: null });
    await pickValue(page, /^Starts/, '2099-03-20');
    await answerSystemDialog(page, 'Cancel');
    await expect(page.getByText('Choose a date')).toBeVisible();
  });
});

test('app and server both accept a message of 1,000 emoji', async ({ openDevice }) => {
  const { page, host, eventId } = await openEditor(openDevice);
  const message = '🎉'.repeat(1000);
  await getField(page, 'Message').fill(message);
  await expect.poll(async () => (await fetchEvent(host, eventId)).message).toBe(message);
});

test('an over-long message survives a reload and syncs once it is shortened', async ({ openDevice }) => {
  const { page, host, eventId } = await openEditor(openDevice);
  await getField(page, 'Message').fill('a'.repeat(1001));
  await expect(getSaveStatus(page)).toHaveText('Only on this phone');
  await page.reload();
  await getField(page, 'Message').press('ControlOrMeta+End');
  await page.keyboard.press('Backspace');
  await expect.poll(async () => (await fetchEvent(host, eventId)).message).toBe('a'.repeat(1000));
});

test('folding and unfolding keep the text and the focus', async ({ openDevice }) => {
  const { page } = await openEditor(openDevice, { message: '' });
  await getField(page, 'Message').focus();
  for (const size of ['flatFold', 'halfFold', 'tablet', 'phone'] as const) {
    await setDeviceSize(page, size);
    await page.keyboard.type(`${size} `);
  }
  await expect(getField(page, 'Message')).toHaveValue('flatFold halfFold tablet phone ');
});

test('unfolding keeps the scroll position', async ({ openDevice }) => {
  const { page } = await openEditor(openDevice);
  const potluckSwitch = page.getByRole('switch', { name: /^Potluck/ });
  await potluckSwitch.evaluate((element) => element.scrollIntoView());
  await setDeviceSize(page, 'flatFold');
  await expect(page.getByRole('region', { name: 'Live preview' })).toBeVisible();
  await expect(potluckSwitch).toBeInViewport();
});

test('the tablet preview follows typing without restarting the scene', async ({ openDevice }) => {
  const { page } = await openEditor(openDevice, { title: '' }, { size: 'tablet' });
  const preview = page.getByRole('region', { name: 'Live preview' });
  const canvas = await preview.locator('canvas').elementHandle();
  await getField(page, 'Title').pressSequentially('Cookout');
  await expect(preview.getByText('Cookout')).toBeVisible();
  expect(await canvas?.evaluate((element) => element.isConnected)).toBe(true);
});

test('a title of any length and script stays inside the title zone', async ({ openDevice }) => {
  const { page } = await openEditor(openDevice, {}, { size: 'tablet', contextOptions: { reducedMotion: 'reduce' } });
  const zone = page.getByTestId('card-title-zone');
  const samples = [
    'Mum’s wonderful summer weekend ',
    'WOW MOM ',
    'Donaudampfschifffahrtsgesellschaft',
    'День рождения Маши ',
    'お誕生日おめでとう',
    '생일 파티에 초대합니다 ',
    'حفلة عيد ميلاد سارة ',
    'दिवाली की शुभकामनाएँ ',
    '🎉🎂',
  ];

  for (const sample of samples) {
    for (const length of [8, 14, 24, 50, 120]) {
      const title = Array.from(sample.repeat(length)).slice(0, length).join('').trim();
      await getField(page, 'Title').fill(title);
      await expect(zone).toContainText(title);
      const overflow = await zone.evaluate(
        (element) => element.getBoundingClientRect().top - element.children[0].getBoundingClientRect().top,
      );
      expect.soft(overflow, title).toBeLessThan(1);
    }
  }
});
