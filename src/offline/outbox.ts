import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { createSerialQueue } from '../utils/serial-queue';
import { findDependencyIds, findDependents, resolveBlockedStates } from './outbox-dependencies';
import { findStalledCreate, type OutboxItem, type OutboxWrite } from './outbox-item';
import type { ScopedStorage } from './scoped-storage';

const KEY_PREFIX = 'outbox/';

function buildItem(
  write: OutboxWrite,
  position: Pick<OutboxItem, 'id' | 'sequence' | 'dependencyIds'>,
): OutboxItem {
  const { referencedIds, requiresEarlierWrites, supersededOps, ...fields } = write;
  return {
    ...fields,
    ...position,
    recordId: write.baseRecord.id,
    state: 'pending',
    attempts: 0,
    serverErrorCount: 0,
    lastError: null,
    createdAt: new Date().toISOString(),
  };
}

/** One user's unsent writes, in order. Every change is persisted before it is published. */
export class Outbox {
  readonly store = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  private readonly runSerially = createSerialQueue();

  constructor(private readonly storage: ScopedStorage) {}

  getItems(): OutboxItem[] {
    return this.store.getState().items;
  }

  findItem(itemId: string): OutboxItem | undefined {
    return this.getItems().find((item) => item.id === itemId);
  }

  findItemsWithFile(localKey: string): OutboxItem[] {
    return this.getItems().filter((item) =>
      item.localFiles.some((file) => file.localKey === localKey),
    );
  }

  async restoreItems(): Promise<void> {
    const entries = await this.storage.readEntries<OutboxItem>(KEY_PREFIX);
    this.publishItems(entries.map((entry) => entry.value));
  }

  /** Appends a write. Creating or deleting a record whose create has stalled replaces that item. */
  addWrite(write: OutboxWrite): Promise<OutboxItem> {
    return this.runSerially(async () => {
      const stalledCreate = findStalledCreate(this.getItems(), write.baseRecord.id);
      if (stalledCreate && write.effect === 'create') {
        return this.replaceCreate(stalledCreate, write);
      }
      if (stalledCreate && write.effect === 'delete') {
        await this.deleteWithDependents([stalledCreate.id]);
      }
      return this.appendWrite(write, randomUUID());
    });
  }

  updateItem(itemId: string, changes: Partial<OutboxItem>): Promise<void> {
    return this.runSerially(async () => {
      const item = this.findItem(itemId);
      if (item) {
        await this.saveItem({ ...item, ...changes });
      }
    });
  }

  /** Stores an upload's result in every item that holds the file. */
  recordStorageKey(localKey: string, storageKey: string): Promise<void> {
    return this.runSerially(async () => {
      for (const item of this.findItemsWithFile(localKey)) {
        const localFiles = item.localFiles.map((file) =>
          file.localKey === localKey ? { ...file, storageKey } : file,
        );
        await this.saveItem({ ...item, localFiles });
      }
    });
  }

  /** Removes an item that the server has applied. */
  completeItem(itemId: string): Promise<void> {
    return this.runSerially(() => this.deleteItem(itemId));
  }

  /** Removes items that will not be sent, with the items that depend on them. */
  discardItems(itemIds: string[]): Promise<void> {
    return this.runSerially(() => this.deleteWithDependents(itemIds));
  }

  private async deleteWithDependents(itemIds: string[]): Promise<void> {
    const dependentIds = findDependents(this.getItems(), itemIds).map((item) => item.id);
    // Dependents go first, so that an interruption can't leave one unblocked.
    for (const itemId of [...itemIds, ...dependentIds].reverse()) {
      await this.deleteItem(itemId);
    }
  }

  private appendWrite(
    write: OutboxWrite,
    id: string,
    sequence = this.getNextSequence(),
  ): Promise<OutboxItem> {
    const earlierItems = this.getItems().filter(
      (item) => item.id !== id && item.sequence < sequence,
    );
    return this.saveItem(
      buildItem(write, { id, sequence, dependencyIds: findDependencyIds(earlierItems, write) }),
    );
  }

  /**
   * The new create keeps the item id, which its dependents refer to. It moves with them to the end
   * of the queue, because it may refer to records that were created after the first attempt.
   */
  private async replaceCreate(stalledCreate: OutboxItem, write: OutboxWrite): Promise<OutboxItem> {
    const sequence = this.getNextSequence();
    const dependents = findDependents(this.getItems(), [stalledCreate.id]);
    for (const [index, dependent] of [...dependents.entries()].reverse()) {
      if (
        dependent.recordId === stalledCreate.recordId &&
        write.supersededOps?.includes(dependent.op)
      ) {
        await this.deleteItem(dependent.id);
      } else {
        await this.saveItem({ ...dependent, sequence: sequence + 1 + index });
      }
    }
    return this.appendWrite(write, stalledCreate.id, sequence);
  }

  private getNextSequence(): number {
    return (this.getItems().at(-1)?.sequence ?? 0) + 1;
  }

  private async saveItem(item: OutboxItem): Promise<OutboxItem> {
    await this.storage.writeValue(KEY_PREFIX + item.id, item);
    this.publishItems([...this.getItems().filter(({ id }) => id !== item.id), item]);
    return item;
  }

  private async deleteItem(itemId: string): Promise<void> {
    await this.storage.removeValue(KEY_PREFIX + itemId);
    this.publishItems(this.getItems().filter(({ id }) => id !== itemId));
  }

  private publishItems(items: OutboxItem[]): void {
    this.store.setState({
      items: resolveBlockedStates(items.sort((left, right) => left.sequence - right.sequence)),
    });
  }
}
