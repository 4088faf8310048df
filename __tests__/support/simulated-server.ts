import { AppError } from '../../src/utils/app-error';

const FAULT_STATUSES = { lostRequest: undefined, serverError: 500, refusal: 422, expiry: 401 };

export const FAULTS = ['none', 'lostResponse', ...Object.keys(FAULT_STATUSES)];

function createFaultError(fault) {
  return new AppError({ code: fault, message: fault, status: FAULT_STATUSES[fault] });
}

/** An idempotent server. `faults` says what happens to each request in turn. */
export class SimulatedServer {
  appliedWrites = [];
  /** Writes that arrived before a record or an upload that they refer to. */
  prematureWrites = [];
  idempotencyKeys = new Set();
  /** The ids of records and the storage keys of uploads. */
  knownIds = new Set();
  hasSession = true;

  constructor(faults) {
    this.faults = [...faults];
  }

  receiveUpload() {
    return this.runWithFault(this.faults.shift(), () => {
      const storageKey = `file-${this.knownIds.size}`;
      this.knownIds.add(storageKey);
      return storageKey;
    });
  }

  receiveWrite({ headers: { 'Idempotency-Key': key }, data }) {
    const fault = this.faults.shift();
    if (this.idempotencyKeys.has(key)) {
      // A replay gets the stored response, so it can't be refused.
      return this.runWithFault(fault === 'refusal' ? 'none' : fault, () => undefined);
    }
    return this.runWithFault(fault, () => this.applyWrite(key, data));
  }

  applyWrite(key, { writeNumber, recordId, requiredIds }) {
    if (!requiredIds.every((id) => this.knownIds.has(id))) {
      this.prematureWrites.push(writeNumber);
    }
    this.idempotencyKeys.add(key);
    this.knownIds.add(recordId);
    this.appliedWrites.push(writeNumber);
  }

  runWithFault(fault, handleRequest) {
    this.hasSession = fault !== 'expiry';
    if (fault in FAULT_STATUSES) {
      throw createFaultError(fault);
    }
    const response = handleRequest();
    if (fault === 'lostResponse') {
      throw createFaultError(fault);
    }
    return response;
  }
}
