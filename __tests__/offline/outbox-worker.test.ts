import { isFailingRepeatedly } from '../../src/offline/outbox-item';
import { OutboxWorker } from '../../src/offline/outbox-worker';
import { AppError } from '../../src/utils/app-error';
import { buildWrite, openOutbox } from '../factories/outbox';
import { delayResponse } from '../support/fake-api';

function createError(status, code = 'any_code') {
  return new AppError({ status, code, message: code });
}

async function startWorker(sendRequest, writes = [buildWrite()]) {
  const outbox = await openOutbox();
  await Promise.all(writes.map((write) => outbox.addWrite(write)));
  const worker = new OutboxWorker({
    outbox,
    sendRequest,
    canSend: () => true,
    prepareRequest: async (item) => item.payload,
    onItemSent: jest.fn(),
    onItemRejected: jest.fn(),
    onIdle: jest.fn(),
  });
  worker.resume();
  await jest.advanceTimersByTimeAsync(0);
  return { outbox, worker };
}

it('holds later items back while the first is retried', async () => {
  const sendRequest = jest.fn().mockRejectedValueOnce(createError(503));
  await startWorker(sendRequest, [buildWrite({ recordId: 'a' }), buildWrite({ recordId: 'b' })]);

  await jest.advanceTimersByTimeAsync(1000);

  expect(sendRequest.mock.calls.map(([request]) => request.url)).toEqual([
    '/a/update',
    '/a/update',
    '/b/update',
  ]);
});

it("sends the item's id as the Idempotency-Key of every attempt", async () => {
  const sendRequest = jest.fn().mockRejectedValue(createError(undefined));
  const { outbox } = await startWorker(sendRequest);

  await jest.advanceTimersByTimeAsync(1000);

  const [{ id }] = outbox.getItems();
  expect(sendRequest.mock.calls.map(([request]) => request.headers['Idempotency-Key'])).toEqual([
    id,
    id,
  ]);
});

it.each([
  [undefined, 'pending'],
  [401, 'pending'],
  [408, 'pending'],
  [429, 'pending'],
  [500, 'pending'],
  [403, 'rejected'],
  [404, 'rejected'],
  [409, 'rejected'],
  [422, 'rejected'],
])('after status %s the item is %s', async (status, expectedState) => {
  const { outbox } = await startWorker(jest.fn().mockRejectedValue(createError(status)));

  expect(outbox.getItems()[0].state).toBe(expectedState);
});

it('doubles the retry delay up to one minute', async () => {
  const startedAt = Date.now();
  const attemptSeconds = [];
  await startWorker(async () => {
    attemptSeconds.push((Date.now() - startedAt) / 1000);
    throw createError(503);
  });

  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

it('retries at once when resumed', async () => {
  const { outbox, worker } = await startWorker(
    jest.fn().mockRejectedValueOnce(createError(undefined)),
  );

  worker.resume();
  await jest.advanceTimersByTimeAsync(0);

  expect(outbox.getItems()).toEqual([]);
});

it('continues with independent items after a rejection', async () => {
  const { outbox } = await startWorker(jest.fn().mockRejectedValueOnce(createError(422)), [
    buildWrite({ recordId: 'a' }),
    buildWrite({ recordId: 'b' }),
  ]);

  expect(outbox.getItems()).toMatchObject([{ recordId: 'a' }]);
});

it('treats 404 on a delete as success', async () => {
  const write = buildWrite({ effect: 'delete', payload: { method: 'delete', url: '/a' } });

  const { outbox } = await startWorker(jest.fn().mockRejectedValue(createError(404, 'not_found')), [
    write,
  ]);

  expect(outbox.getItems()).toEqual([]);
});

it.each([
  [7000, false],
  [15_000, true],
])('after %i ms of 500 responses, flags the item: %s', async (durationMs, isFlagged) => {
  const { outbox } = await startWorker(jest.fn().mockRejectedValue(createError(500)));

  await jest.advanceTimersByTimeAsync(durationMs);

  expect(isFailingRepeatedly(outbox.getItems()[0])).toBe(isFlagged);
});

it('sends the next item without delay when a failing one is discarded in flight', async () => {
  const sendRequest = jest
    .fn()
    .mockImplementationOnce(delayResponse(100, () => Promise.reject(createError(500))));
  const { outbox } = await startWorker(sendRequest, [
    buildWrite({ recordId: 'a' }),
    buildWrite({ recordId: 'b' }),
  ]);

  await outbox.discardItems([outbox.getItems()[0].id]);
  await jest.advanceTimersByTimeAsync(100);

  expect(outbox.getItems()).toEqual([]);
});
