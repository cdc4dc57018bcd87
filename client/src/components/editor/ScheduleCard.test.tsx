import { fireEvent, screen } from '@testing-library/react-native';
import { device } from '@test/device';
import { renderEditor } from '@test/editor';
import { getInstantInDays } from '@test/fakeApi';
import { pressControl, typeText } from '@test/interactions';

// 18:00 to 21:00 in New York.
const EVENING = { startAt: '2099-07-17T22:00:00.000Z', endAt: '2099-07-18T01:00:00.000Z' };

/** The date picker answers in the event's zone, and the time picker in UTC. */
const chooseDay = (day: string) =>
  device.systemUi.presentDateTimePicker.mockResolvedValueOnce(new Date(`${day}T16:00Z`));
const chooseTime = (time: string) =>
  device.systemUi.presentDateTimePicker.mockResolvedValueOnce(new Date(`2099-01-01T${time}Z`));

describe('start', () => {
  it('asks for the date and then the time', async () => {
    const { getLocalFields } = await renderEditor({ startAt: null });
    chooseDay('2099-07-17');
    chooseTime('19:30');
    await pressControl(/^Starts/);
    expect(getLocalFields()?.startAt).toBe('2099-07-17T23:30:00.000Z');
  });

  it('stays empty when the time picker is cancelled', async () => {
    const { getLocalFields } = await renderEditor({ startAt: null });
    chooseDay('2099-07-17');
    await pressControl(/^Starts/);
    expect(getLocalFields()?.startAt).toBeNull();
  });

  it('is set by a quick pick', async () => {
    await renderEditor({ startAt: null });
    await pressControl(/^Next Saturday/);
    expect(screen.getByRole('button', { name: /^Start date, Sat/ })).toBeOnTheScreen();
  });

  it('is explained when it is in the past', async () => {
    await renderEditor({ startAt: getInstantInDays(-1) });
    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
  });

  it('is not flagged for a sent event that has begun', async () => {
    await renderEditor({ isSent: true, startAt: getInstantInDays(-0.1) });
    expect(screen.queryByText(/That time has passed/)).toBeNull();
  });

  it('is explained when it moves out of a daylight-saving gap', async () => {
    await renderEditor({ startAt: '2099-03-08T22:00:00.000Z' });
    chooseTime('02:30');
    await pressControl(/^Start time/);
    expect(screen.getByText('Clocks skip ahead that night, so this moved to 3:30 AM.')).toBeOnTheScreen();
  });
});

describe('end', () => {
  it('moves with the start', async () => {
    const { getLocalFields } = await renderEditor(EVENING);
    chooseDay('2099-07-24');
    await pressControl(/^Start date/);
    expect(getLocalFields()?.endAt).toBe('2099-07-25T01:00:00.000Z');
  });

  it('passes midnight', async () => {
    const { getLocalFields } = await renderEditor({ ...EVENING, endAt: null });
    chooseTime('01:00');
    await pressControl('Add an end time');
    expect(getLocalFields()?.endAt).toBe('2099-07-18T05:00:00.000Z');
  });

  it('is explained when it is before the start', async () => {
    await renderEditor({ ...EVENING, endAt: '2099-07-18T05:00:00.000Z' });
    chooseDay('2099-07-17');
    await pressControl(/^End date/);
    expect(screen.getByText('The end has to be after the start.')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const { getLocalFields } = await renderEditor(EVENING);
    await pressControl('Remove end');
    expect(getLocalFields()?.endAt).toBeNull();
  });
});

describe('time zone', () => {
  it('is found by city and keeps the wall-clock time', async () => {
    const { getLocalFields } = await renderEditor(EVENING);
    await pressControl(/^Time zone/);
    typeText('Search time zones', 'mumbai');
    fireEvent.press(screen.getByRole('radio', { name: /^India Time/ }));
    expect(getLocalFields()).toMatchObject({ timezone: 'Asia/Kolkata', startAt: '2099-07-17T12:30:00.000Z' });
  });
});
