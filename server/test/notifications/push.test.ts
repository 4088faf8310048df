// Test files share one job queue, so every test that queues or runs a job is in this file.
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { runInTransaction } from '../../src/database/connection.js';
import { Session } from '../../src/database/models/session.js';
import { startJobWorker } from '../../src/jobs/job-worker.js';
import { notifyUsers } from '../../src/modules/notifications/notify-users.js';
import { registerPushToken } from '../../src/modules/notifications/push-settings.service.js';
import { createAccount, createMember } from '../factories/members.js';
import { findNotificationTypes } from '../factories/notifications.js';
import { services } from '../support/client.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { createJobServices, runQueuedJobs } from '../support/jobs.js';

const WAIT_OPTIONS = { timeout: 40_000 };

const buildPushToken = () => `ExponentPushToken[${randomUUID()}]`;
const buildErrorReport = (error) => ({ status: 'error', message: error, details: { error } });

/** A member with a registered device, and a manager who can assign them a task. */
async function createRecipient() {
  const manager = await createMember({ role: 'manager', displayName: 'Max Keller' });
  const member = await createMember({ domain: manager.domain });
  const pushToken = buildPushToken();
  await member.rootClient.put('/me/push-token', { pushToken });
  const assignTask = (title = 'Replace pump') =>
    manager.client.post('/tasks', { title, assigneeId: member.userId });
  return { ...member, manager, pushToken, assignTask };
}

async function addDevice({ userId }) {
  const expiresAt = new Date(Date.now() + 86_400_000);
  const session = await Session.create({ userId, refreshTokenHash: randomUUID(), expiresAt });
  await registerPushToken(session.id, buildPushToken());
}

/** Suspends the sender's next request until `finishRequest` is called. */
function suspendNextRequest({ pushSender }) {
  const events = new EventEmitter();
  vi.spyOn(pushSender, 'sendMessages').mockImplementationOnce(async (messages) => {
    events.emit('start');
    await once(events, 'finish');
    return pushSender.sendMessages(messages);
  });
  return { requestStart: once(events, 'start'), finishRequest: () => events.emit('finish') };
}

describe('push messages', () => {
  it('sends an assignment once, with a link to the task', async () => {
    const { assignTask, pushToken, domainId, userId } = await createRecipient();
    const jobServices = createJobServices();

    const { body: task } = await assignTask();
    await runQueuedJobs(jobServices);

    expect(await runQueuedJobs(jobServices)).toMatchObject([
      {
        to: pushToken,
        title: 'Replace pump',
        body: 'Max Keller assigned you this task',
        data: { url: `worklane://domains/${domainId}/tasks/${task.id}`, userId },
      },
    ]);
  });

  it.each([
    [{ tasks: false }, 0],
    [{ fleet: false }, 1],
  ])('with the toggles %j an assignment sends %i messages', async (toggles, expectedCount) => {
    const recipient = await createRecipient();
    await recipient.rootClient.patch('/me/notification-settings', toggles);

    await recipient.assignTask();

    expect(await runQueuedJobs()).toHaveLength(expectedCount);
    expect(await findNotificationTypes(recipient)).toEqual(['task_assigned']);
  });

  it.each([
    ['left the domain', ({ client }) => client.post('/leave')],
    ['read the notification', ({ client }) => client.post('/notifications/read-all')],
    [
      'signed out',
      ({ rootClient, refreshToken }) => rootClient.post('/auth/logout', { refreshToken }),
    ],
    [
      'let the session expire',
      ({ userId }) => Session.update({ expiresAt: new Date(0) }, { where: { userId } }),
    ],
    [
      'handed the phone to another user',
      async ({ pushToken }) =>
        (await createAccount()).rootClient.put('/me/push-token', { pushToken }),
    ],
  ])('drops a queued message after the recipient has %s', async (_description, changeState) => {
    const recipient = await createRecipient();
    await recipient.assignTask();

    await changeState(recipient);

    expect(await runQueuedJobs()).toEqual([]);
  });

  it("uses only a session's latest token", async () => {
    const recipient = await createRecipient();
    const pushToken = buildPushToken();
    await recipient.rootClient.put('/me/push-token', { pushToken });

    await recipient.assignTask();

    expect(await runQueuedJobs()).toMatchObject([{ to: pushToken }]);
  });

  it('sends nothing for a write that is rolled back', async () => {
    const { manager, userId } = await createRecipient();
    const input = { type: 'claim_paid', userIds: [userId], recordId: randomUUID(), title: 'Lunch' };

    const write = runInTransaction(async () => {
      await notifyUsers(manager, input);
      throw new Error('Rollback');
    });

    await expect(write).rejects.toThrow('Rollback');
    expect(await runQueuedJobs()).toEqual([]);
  });

  it('sends at most 100 messages per request', async () => {
    const recipient = await createRecipient();
    await Promise.all(Array.from({ length: 100 }, () => addDevice(recipient)));
    const jobServices = createJobServices();
    const sendMessages = vi.spyOn(jobServices.pushSender, 'sendMessages');

    await recipient.assignTask();
    await runQueuedJobs(jobServices);

    expect(sendMessages.mock.calls.map(([messages]) => messages.length).sort()).toEqual([1, 100]);
  });
});

describe('push failures', () => {
  it.each([
    ['an outage', () => Promise.reject(new Error('Service unavailable'))],
    ['a rate limit', async () => [buildErrorReport('MessageRateExceeded')]],
  ])('sends the message again after %s', async (_description, failRequest) => {
    const recipient = await createRecipient();
    const jobServices = createJobServices();
    vi.spyOn(jobServices.pushSender, 'sendMessages').mockImplementation(failRequest);
    await recipient.assignTask();
    await runQueuedJobs(jobServices);

    expect(await runQueuedJobs()).toHaveLength(1);
  });

  it.each([
    ['sendMessages', async () => [buildErrorReport('DeviceNotRegistered')]],
    ['fetchReceipts', async ([id]) => ({ [id]: buildErrorReport('DeviceNotRegistered') })],
  ])('removes a token that %s reports as unregistered', async (methodName, reportFailure) => {
    const recipient = await createRecipient();
    const jobServices = createJobServices();
    vi.spyOn(jobServices.pushSender, methodName).mockImplementation(reportFailure);
    await recipient.assignTask();
    await runQueuedJobs(jobServices);
    await runQueuedJobs(jobServices);

    await recipient.assignTask();

    expect(await runQueuedJobs()).toEqual([]);
  });
});

describe('job worker', () => {
  it('finishes the job in progress before it stops', async () => {
    const recipient = await createRecipient();
    const jobServices = createJobServices();
    const { requestStart, finishRequest } = suspendNextRequest(jobServices);
    const worker = startJobWorker(jobServices);
    await recipient.assignTask();
    await requestStart;

    const sentCountAtStop = worker.stop().then(() => jobServices.pushSender.sentMessages.length);
    await recipient.client.get('/notifications');
    finishRequest();

    expect(await sentCountAtStop).toBe(1);
  });

  it('resumes after PostgreSQL was down at the end of a job', async () => {
    const recipient = await createRecipient();
    const proxy = await startDatabaseProxy(services.config.databaseUrl);
    const jobServices = createJobServices(proxy.url);
    const logError = vi.spyOn(jobServices.logger, 'error');
    const { requestStart, finishRequest } = suspendNextRequest(jobServices);
    onTestFinished(startJobWorker(jobServices).stop);
    await recipient.assignTask('Before');
    await requestStart;

    proxy.startOutage();
    finishRequest();
    await vi.waitUntil(
      () => logError.mock.calls.flat().includes('Job worker failed'),
      WAIT_OPTIONS,
    );
    proxy.endOutage();
    await recipient.assignTask('After');

    await expect
      .poll(() => jobServices.pushSender.sentMessages, WAIT_OPTIONS)
      .toMatchObject([{ title: 'Before' }, { title: 'After' }]);
  });
});
