import { ItemUploader } from '../../src/offline/item-uploader';
import { Outbox } from '../../src/offline/outbox';
import { OutboxWorker } from '../../src/offline/outbox-worker';
import { buildWrite } from '../factories/outbox';

const WRITES_PER_RECORD = 3;

/** One launch of the app. After a kill, its storage and network calls neither start nor return. */
class AppProcess {
  isKilled = false;

  async runCall(operation) {
    const [result] = this.isKilled ? [] : await Promise.allSettled([operation()]);
    if (this.isKilled) {
      return new Promise(() => undefined);
    }
    return result.status === 'fulfilled' ? result.value : Promise.reject(result.reason);
  }
}

/**
 * A record's first write creates it, and the others edit it. Every second record refers to the
 * previous one, and every second write has a file.
 */
function buildNumberedWrite(writeNumber) {
  const recordIndex = Math.floor(writeNumber / WRITES_PER_RECORD);
  const recordId = `record-${recordIndex}`;
  const isCreate = writeNumber % WRITES_PER_RECORD === 0;
  const referencedIds = recordIndex % 2 === 1 ? [`record-${recordIndex - 1}`] : [];
  const localKeys = writeNumber % 2 === 1 ? [`local-${writeNumber}`] : [];
  const requiredIds = [...referencedIds, ...localKeys, ...(isCreate ? [] : [recordId])];
  return buildWrite({
    recordId,
    referencedIds,
    effect: isCreate ? 'create' : 'update',
    localFiles: localKeys.map((localKey) => ({ localKey })),
    payload: { method: 'post', url: '/', data: { writeNumber, recordId, requiredIds } },
  });
}

async function runMicrotasks(count) {
  for (let index = 0; index < count; index++) {
    await Promise.resolve();
  }
}

/** The real outbox, uploader and worker on a simulated phone. */
export class OutboxSimulation {
  /** The numbers of the writes that the user saw as saved. */
  acknowledgedWrites = [];
  storedValues = new Map();
  writeCount = 0;

  constructor(server) {
    this.server = server;
  }

  /** Runs each step with some progress in between, then sends what is left without faults. */
  async runSteps(steps) {
    await this.launchApp();
    for (const { action, microtaskCount } of steps) {
      await this[action]();
      await runMicrotasks(microtaskCount);
    }
    this.server.faults = [];
    do {
      this.signIn();
      await runMicrotasks(200);
    } while (this.outbox.getItems().some((item) => item.state === 'pending'));
    this.worker.stop();
  }

  async launchApp() {
    const { server, storedValues } = this;
    const appProcess = new AppProcess();
    const outbox = new Outbox({
      // Storage returns entries in no particular order.
      readEntries: async () =>
        [...storedValues.values()].map((text) => ({ value: JSON.parse(text) })).reverse(),
      writeValue: (key, value) =>
        appProcess.runCall(async () => storedValues.set(key, JSON.stringify(value))),
      removeValue: (key) => appProcess.runCall(async () => storedValues.delete(key)),
    });
    const uploader = new ItemUploader(outbox, () =>
      appProcess.runCall(async () => server.receiveUpload()),
    );
    this.worker = new OutboxWorker({
      outbox,
      canSend: () => server.hasSession,
      prepareRequest: (item) => uploader.prepareRequest(item),
      sendRequest: (request) => appProcess.runCall(async () => server.receiveWrite(request)),
      onItemSent: () => appProcess.runCall(async () => undefined),
      onItemRejected: () => undefined,
      onIdle: () => undefined,
    });
    this.appProcess = appProcess;
    this.outbox = outbox;
    await outbox.restoreItems();
  }

  restartApp() {
    this.appProcess.isKilled = true;
    this.worker.stop();
    return this.launchApp();
  }

  queueWrite() {
    const writeNumber = this.writeCount++;
    void this.outbox
      .addWrite(buildNumberedWrite(writeNumber))
      .then(() => this.acknowledgedWrites.push(writeNumber));
  }

  signIn() {
    this.server.hasSession = true;
    this.worker.resume();
  }

  fireRetryTimeout() {
    jest.runOnlyPendingTimers();
  }
}
