import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { draftStateSchema, type Draft } from '@/core/draft';
import { parseJson } from '@/core/json';

import type { FileStorage, StoragePath } from '../interfaces';
import { coalesceRuns, ignoreError } from '../tasks';
import { resolveDraftPath } from './paths';
import type { DraftList, DraftListItem, DraftSummary } from './types';

/** Enough tiles to fill a tablet's screen. */
export const FIRST_PAGE_SIZE = 30;

const FIRST_PAGE_PATH = 'data/draft-index/first-page.json';
const LATER_PAGES_PATH = 'data/draft-index/later-pages.json';

const itemsSchema = z.array(
  z.discriminatedUnion('status', [
    z.object({
      status: z.literal('readable'),
      id: z.string(),
      title: z.string(),
      updatedAt: z.int(),
      state: draftStateSchema,
      thumbnailPath: z.string(),
    }),
    z.object({ status: z.enum(['unreadable', 'newerFormat']), id: z.string() }),
  ]),
);

const indexFileSchema = z.object({ items: itemsSchema, totalCount: z.int() });

/** Home's list. Its files are a cache of the records, so failing to read or write them is harmless. */
export interface DraftIndex {
  /** Publishes the first page and then the whole list. Publishes nothing if no index is stored. */
  load(): Promise<void>;
  getDraftIds(): string[];
  /** Changes the list in memory only. `load` must have resolved. */
  setItem(draftId: string, item: DraftListItem | null): void;
  /** Publishes and stores the list. */
  commit(): Promise<void>;
  /** Loads the index if necessary, sets the item and commits. A null `item` removes the draft. */
  updateItem(draftId: string, item: DraftListItem | null): Promise<void>;
  subscribe(listener: (list: DraftList) => void): () => void;
}

export function createDraftSummary(record: Draft): DraftSummary {
  const { id, title, updatedAt, state } = record;
  const thumbnailPath = resolveDraftPath(id, record.thumbnailPath);
  return { status: 'readable', id, title, updatedAt, state, thumbnailPath };
}

function getSortKey(item: DraftListItem): number {
  return item.status === 'readable' ? item.updatedAt : Number.MIN_SAFE_INTEGER;
}

export function createDraftIndex(files: FileStorage): DraftIndex {
  const itemsById = new Map<string, DraftListItem>();
  const storedLists = new Map<StoragePath, DraftList>();
  const listStore = createStore<DraftList>(() => ({ items: [], totalCount: 0 }));
  let loading: Promise<void> | undefined;

  function publishList(totalCount: number): void {
    const items = [...itemsById.values()].sort(
      (first, second) => getSortKey(second) - getSortKey(first),
    );
    listStore.setState({ items, totalCount });
  }

  async function readIndexFile(path: StoragePath): Promise<void> {
    const list = parseJson(await files.readText(path).catch(() => ''), indexFileSchema);
    if (list === null) return;
    storedLists.set(path, list);
    list.items
      .filter((item) => !itemsById.has(item.id))
      .forEach((item) => itemsById.set(item.id, item));
    publishList(Math.max(list.totalCount, itemsById.size));
  }

  async function writeIndexFile(path: StoragePath, list: DraftList): Promise<void> {
    if (isEqual(list, storedLists.get(path))) return;
    storedLists.delete(path);
    if (list.items.length === 0) await files.deletePath(path);
    else await files.writeFile(path, JSON.stringify(list));
    storedLists.set(path, list);
  }

  // The draft being edited is on the first page, so its autosaves never rewrite the later pages.
  const writeIndexFiles = coalesceRuns(async () => {
    const { items, totalCount } = listStore.getState();
    await writeIndexFile(FIRST_PAGE_PATH, { items: items.slice(0, FIRST_PAGE_SIZE), totalCount });
    await writeIndexFile(LATER_PAGES_PATH, { items: items.slice(FIRST_PAGE_SIZE), totalCount });
  });

  function load(): Promise<void> {
    loading ??= readIndexFile(FIRST_PAGE_PATH).then(() => readIndexFile(LATER_PAGES_PATH));
    return loading;
  }

  function setItem(draftId: string, item: DraftListItem | null): void {
    if (item === null) itemsById.delete(draftId);
    else if (!isEqual(item, itemsById.get(draftId))) itemsById.set(draftId, item);
  }

  function commit(): Promise<void> {
    publishList(itemsById.size);
    return writeIndexFiles().catch(ignoreError);
  }

  return {
    load,
    getDraftIds: () => [...itemsById.keys()],
    setItem,
    commit,
    async updateItem(draftId, item) {
      await load();
      setItem(draftId, item);
      await commit();
    },
    subscribe: (listener) => listStore.subscribe((list) => listener(list)),
  };
}
