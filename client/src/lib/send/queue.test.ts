import {
  type Attempt,
  EMPTY_QUEUE,
  getGuestIdsByStatus,
  isQueueFinished,
  type QueueAction,
  reduceQueue,
} from './queue';

const guestIds = ['ann', 'bo', 'cy'];
const attempt: Attempt = { id: 'attempt-1', guestIds: ['ann'], sentVia: 'sms', isGroupText: false };

function createQueue(...actions: QueueAction[]) {
  return actions.reduce(reduceQueue, { ...EMPTY_QUEUE, guestIds });
}

describe('reduceQueue', () => {
  it('leaves a guest pending after an abandoned attempt', () => {
    const queue = createQueue({ type: 'composerOpened', attempt }, { type: 'attemptAbandoned' });
    expect(getGuestIdsByStatus(queue, 'pending')).toEqual(guestIds);
  });

  it('asks for confirmation when the composer reports nothing', () => {
    const queue = createQueue({ type: 'composerOpened', attempt }, { type: 'composerUnconfirmed' });
    expect(queue.step).toEqual({ type: 'confirming', attempt });
  });

  it('asks for confirmation when it resumes with the composer open', () => {
    const queue = createQueue({ type: 'composerOpened', attempt }, { type: 'resumed', guestIds });
    expect(queue.step).toEqual({ type: 'confirming', attempt });
  });

  it('drops the confirmation when its guest has left the queue', () => {
    const queue = createQueue({ type: 'composerOpened', attempt }, { type: 'resumed', guestIds: ['bo'] });
    expect(queue.step).toEqual({ type: 'idle' });
  });

  it('drops the confirmation when the server knows its guest as sent', () => {
    const queue = createQueue(
      { type: 'composerOpened', attempt },
      { type: 'composerUnconfirmed' },
      { type: 'serverStateReceived', sentGuestIds: ['ann'] },
    );
    expect(queue.step).toEqual({ type: 'idle' });
  });

  it('keeps the first attempt of a guest who is sent twice', () => {
    const queue = createQueue(
      { type: 'attemptSent', attempt },
      { type: 'attemptSent', attempt: { ...attempt, id: 'attempt-2' } },
    );
    expect(queue.outcomes.ann).toEqual({ status: 'sent', attemptId: 'attempt-1' });
  });

  it('returns a guest to pending when another device marked them unsent', () => {
    const queue = createQueue({ type: 'attemptSent', attempt }, { type: 'serverStateReceived', sentGuestIds: [] });
    expect(getGuestIdsByStatus(queue, 'pending')).toEqual(guestIds);
  });

  it('keeps skips when it receives the server state', () => {
    const queue = createQueue(
      { type: 'guestSkipped', guestId: 'ann' },
      { type: 'serverStateReceived', sentGuestIds: [] },
    );
    expect(getGuestIdsByStatus(queue, 'skipped')).toEqual(['ann']);
  });

  it('is finished when every guest is sent or skipped', () => {
    const queue = createQueue(
      { type: 'attemptSent', attempt: { ...attempt, guestIds: ['ann', 'bo'] } },
      { type: 'guestSkipped', guestId: 'cy' },
    );
    expect(isQueueFinished(queue)).toBe(true);
  });
});
