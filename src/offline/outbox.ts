import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { createSerialQueue } from '../utils/serial-queue';
import { findDependencyIds, findDependents, resolveBlockedStates } from './outbox-dependencies';
import { findStalledCreate, type OutboxItem, type OutboxWrite } from './outbox-item';
import { findRejectedEdits, omitOverwrittenFields } from './overwritten-edits';
import type { ScopedStorage } from './scoped-storage';

const KEY_PREFIX = 'outbox/';

type ItemPosition = Pick<OutboxItem, 'id' | 'sequence' | 'supersededIds'>;

function buildItem(
  write: OutboxWrite,
  position: ItemPosition,
  dependencyIds: string[],
): OutboxItem {
  const { referencedIds, requiresEarlierWrites, supersededOps, ...fields } = write;
  return {
    ...fields,
    ...position,
    dependencyIds,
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
    const items = entries.map((entry) => entry.value);
    const supersededIds = items.flatMap((item) => item.supersededIds ?? []);
    await this.removeStoredItems(supersededIds);
    this.publishItems(items.filter(({ id }) => !supersededIds.includes(id)));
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
      return this.saveWrite(write, { id: randomUUID(), sequence: this.getNextSequence() });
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

  /** Removes an item that the server has applied. No retry of an earlier edit can undo it. */
  completeItem(sentItem: OutboxItem): Promise<void> {
    return this.runSerially(async () => {
      for (const edit of findRejectedEdits(this.getItems(), sentItem)) {
        const remainingEdit = omitOverwrittenFields(edit, sentItem);
        await (remainingEdit ? this.saveItem(remainingEdit) : this.deleteItems([edit.id]));
      }
      await this.deleteItems([sentItem.id]);
    });
  }

  /** Removes items that will not be sent, with the items that depend on them. */
  discardItems(itemIds: string[]): Promise<void> {
    return this.runSerially(() => this.deleteWithDependents(itemIds));
  }

  private async deleteWithDependents(itemIds: string[]): Promise<void> {
    const dependentIds = findDependents(this.getItems(), itemIds).map((item) => item.id);
    // Dependents go first, so that an interruption can't leave one unblocked.
    await this.deleteItems([...itemIds, ...dependentIds].reverse());
  }

  private saveWrite(write: OutboxWrite, position: ItemPosition): Promise<OutboxItem> {
    const earlierItems = this.getItems().filter(
      (item) => item.id !== position.id && item.sequence < position.sequence,
    );
    return this.saveItem(buildItem(write, position, findDependencyIds(earlierItems, write)));
  }

  /**
   * The new create keeps the item id, which its dependents refer to. It moves with them to the end
   * of the queue, because it may refer to records that were created after the first attempt.
   */
  private async replaceCreate(stalledCreate: OutboxItem, write: OutboxWrite): Promise<OutboxItem> {
    const sequence = this.getNextSequence();
    const dependents = findDependents(this.getItems(), [stalledCreate.id]);
    const supersededIds = dependents
      .filter(
        ({ recordId, op }) =>
          recordId === stalledCreate.recordId && write.supersededOps?.includes(op),
      )
      .map(({ id }) => id);

    // In this order, an interruption after any step loses no write and reorders none.
    for (const [index, dependent] of [...dependents.entries()].reverse()) {
      await this.saveItem({ ...dependent, sequence: sequence + 1 + index });
    }
    const item = await this.saveWrite(write, { id: stalledCreate.id, sequence, supersededIds });
    await this.deleteItems(supersededIds);
    return item;
  }

  private getNextSequence(): number {
    return (this.getItems().at(-1)?.sequence ?? 0) + 1;
  }

  private async saveItem(item: OutboxItem): Promise<OutboxItem> {
    await this.storage.writeValue(KEY_PREFIX + item.id, item);
    this.publishItems([...this.getItems().filter(({ id }) => id !== item.id), item]);
    return item;
  }

  /** Publishes once, so that the worker doesn't start an item that is about to be deleted. */
  private async deleteItems(itemIds: string[]): Promise<void> {
    await this.removeStoredItems(itemIds);
    this.publishItems(this.getItems().filter(({ id }) => !itemIds.includes(id)));
  }

  private async removeStoredItems(itemIds: string[]): Promise<void> {
    for (const itemId of itemIds) {
      await this.storage.removeValue(KEY_PREFIX + itemId);
    }
  }

  private publishItems(items: OutboxItem[]): void {
    this.store.setState({
      items: resolveBlockedStates(items.sort((left, right) => left.sequence - right.sequence)),
    });
  }
}
