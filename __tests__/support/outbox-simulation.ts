import { ItemUploader } from '../../src/offline/item-uploader';
import { Outbox } from '../../src/offline/outbox';
import { OutboxWorker } from '../../src/offline/outbox-worker';
import { AppError } from '../../src/utils/app-error';
import { buildWrite } from '../factories/outbox';

const FAULT_STATUSES = { lostRequest: undefined, serverError: 500, refusal: 422, expiry: 401 };

/**
 * The real outbox and worker between a simulated phone and an idempotent server. `faults` says what
 * happens to each request in turn. A killed process stops at its next storage or network call.
 */
export class OutboxSimulation {
  /** The numbers of the writes that the user saw as saved, and of those that the server applied. */
  acknowledgedWrites = [];
  appliedWrites = [];
  storedValues = new Map();
  appliedKeys = new Set();
  writeCount = 0;
  isSignedIn = true;

  constructor(faults) {
    this.faults = [...faults];
  }

  async launchApp() {
    this.worker?.stop();
    const processId = (this.processId = Symbol());
    const runInProcess =
      (operation) =>
      async (...args) => {
        const haltIfKilled = () =>
          this.processId === processId ? undefined : new Promise(() => undefined);
        const result = haltIfKilled() ?? operation(...args);
        await Promise.resolve();
        return haltIfKilled() ?? result;
      };

    this.outbox = new Outbox({
      readEntries: async () =>
        [...this.storedValues.values()].map((text) => ({ value: JSON.parse(text) })).reverse(),
      writeValue: runInProcess((key, value) => this.storedValues.set(key, JSON.stringify(value))),
      removeValue: runInProcess((key) => this.storedValues.delete(key)),
    });
    const uploader = new ItemUploader(this.outbox);
    this.worker = new OutboxWorker({
      outbox: this.outbox,
      canSend: () => this.isSignedIn,
      prepareRequest: (item) => uploader.prepareRequest(item),
      sendRequest: runInProcess((request) => this.handleRequest(request)),
      onItemSent: runInProcess(() => undefined),
      onQueueDrained: () => undefined,
    });
    await this.outbox.restoreItems();
  }

  handleRequest({ headers, data: writeNumber }) {
    const fault = this.faults.shift();
    const isReplay = this.appliedKeys.has(headers['Idempotency-Key']);
    this.isSignedIn = fault !== 'expiry';
    if (fault in FAULT_STATUSES && !(fault === 'refusal' && isReplay)) {
      throw new AppError({ code: fault, message: fault, status: FAULT_STATUSES[fault] });
    }
    if (!isReplay) {
      this.appliedKeys.add(headers['Idempotency-Key']);
      this.appliedWrites.push(writeNumber);
    }
    if (fault === 'lostResponse') {
      throw new AppError({ code: 'network_error', message: fault });
    }
  }

  /** Every third write creates a record, and the next two edit it. */
  queueWrite() {
    const writeNumber = this.writeCount++;
    const write = buildWrite({
      recordId: `record-${Math.floor(writeNumber / 3)}`,
      effect: writeNumber % 3 === 0 ? 'create' : 'update',
      payload: { method: 'post', url: '/', data: writeNumber },
    });
    void this.outbox.addWrite(write).then(() => this.acknowledgedWrites.push(writeNumber));
  }

  signIn() {
    this.isSignedIn = true;
    this.worker.resume();
  }

  fireRetryTimeout() {
    jest.runOnlyPendingTimers();
  }

  async runMicrotasks(count) {
    for (let index = 0; index < count; index++) {
      await Promise.resolve();
    }
  }

  /** Runs each step with some progress in between, then sends what is left without faults. */
  async runSteps(steps) {
    await this.launchApp();
    for (const [action, microtaskCount] of steps) {
      await this[action]();
      await this.runMicrotasks(microtaskCount);
    }
    this.faults = [];
    do {
      this.signIn();
      await this.runMicrotasks(200);
    } while (this.outbox.getItems().some((item) => item.state === 'pending'));
    this.worker.stop();
  }
}
