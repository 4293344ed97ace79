import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Draft } from '@/core/draft';
import type { HistoryEntry } from '@/core/history/entry';
import { getHistoryFilePaths, getLastEntryId } from '@/core/history/history';
import { parseLog, serializeEntries } from '@/core/history/log';
import { createRecord, restoreDraft } from '@/core/history/record';
import type { WorkingDraft } from '@/core/history/workingDraft';

import type { FileStorage } from '../interfaces';
import { createMutex, ignoreError } from '../tasks';
import { replaceFile } from './fileReplacement';
import { LOG_FILE_NAME, resolveDraftPath } from './paths';
import { getRecordFilePaths, updateRecord, type ReadableDraft } from './recordFile';

interface CopiedDraft {
  draft: WorkingDraft;
  thumbnailPath: string;
}

/** A draft in memory and the only writer of its directory. Paths are relative to the directory. */
export interface DraftRepository {
  draftStore: StoreApi<WorkingDraft>;
  hasUnsavedChanges(): boolean;
  getThumbnailPath(): string;
  /** True for stored and for staged files. */
  hasFile(path: string): boolean;
  readFile(path: string): Promise<Uint8Array>;
  /** Keeps a file in memory until a save writes it, before the entry that names it. */
  stageFile(path: string, getContent: () => Promise<Uint8Array>): void;
  /** Takes ownership of a file that the caller has written into the directory. */
  registerFile(path: string): void;
  writeSnapshot(path: string, content: Uint8Array): Promise<void>;
  writeThumbnail(path: string, content: Uint8Array): Promise<void>;
  /** Writes staged files, the log and the record, in that order. Can be retried after a failure. */
  save(): Promise<void>;
  /** Copies the image files into another draft's directory. Resolves to the draft they belong to. */
  copyFiles(targetDraftId: string): Promise<CopiedDraft>;
  /** Resolves once the write in progress has ended. Later writes do nothing. */
  close(): Promise<void>;
  isClosed(): boolean;
}

/** Resolves to null when the source is missing, or the log is missing or damaged before its end. */
export async function openDraftRepository(
  files: FileStorage,
  storedDraft: ReadableDraft,
  onRecordSaved: (record: Draft) => Promise<void>,
): Promise<DraftRepository | null> {
  const draftId = storedDraft.record.id;
  const logPath = resolveDraftPath(draftId, LOG_FILE_NAME);
  const storedPaths = new Set(storedDraft.storedPaths);
  const logText = storedPaths.has(LOG_FILE_NAME) ? await files.readText(logPath) : null;
  if (logText === null && storedDraft.record.historyHeadId !== null) return null;
  const draft = restoreDraft(storedDraft.record, parseLog(logText ?? ''), storedPaths);
  if (draft === null || !storedPaths.has(draft.sourcePath)) return null;

  const draftStore = createStore(() => draft);
  const stagedFiles = new Map<string, () => Promise<Uint8Array>>();
  const loggedEntries = new WeakSet(draft.history.entries);
  const runExclusive = createMutex();
  const wasRepaired = getLastEntryId(draft.history.entries) !== storedDraft.record.historyHeadId;
  let savedDraft = wasRepaired ? null : draft;
  let savedRecord = storedDraft.record;
  let isLastLineTorn = logText !== null && !logText.endsWith('\n');
  let isClosed = false;

  function runWrite(write: () => Promise<void>): Promise<void> {
    return runExclusive(async () => {
      if (!isClosed) await write();
    });
  }

  async function writeFile(path: string, content: Uint8Array): Promise<void> {
    await replaceFile(files, resolveDraftPath(draftId, path), content);
    storedPaths.add(path);
    stagedFiles.delete(path);
  }

  async function writeStagedFiles(paths: readonly string[]): Promise<void> {
    for (const path of paths) {
      const getContent = stagedFiles.get(path);
      if (getContent !== undefined) await writeFile(path, await getContent());
    }
  }

  async function appendUnloggedEntries(entries: readonly HistoryEntry[]): Promise<void> {
    const unloggedEntries = entries.filter((entry) => !loggedEntries.has(entry));
    if (unloggedEntries.length === 0) return;
    const text = (isLastLineTorn ? '\n' : '') + serializeEntries(unloggedEntries);
    // Stays true if the append rejects, since it may have written part of a line.
    isLastLineTorn = true;
    await files.appendText(logPath, text);
    isLastLineTorn = false;
    unloggedEntries.forEach((entry) => loggedEntries.add(entry));
  }

  function findUnreferencedPaths(): string[] {
    const referencedPaths = new Set([
      ...getRecordFilePaths(savedRecord),
      ...getHistoryFilePaths(draftStore.getState().history),
    ]);
    return [...storedPaths, ...stagedFiles.keys()].filter((path) => !referencedPaths.has(path));
  }

  async function commitRecord(record: Draft): Promise<void> {
    await updateRecord(files, record);
    savedRecord = record;
    await onRecordSaved(record);
    for (const path of findUnreferencedPaths()) {
      storedPaths.delete(path);
      stagedFiles.delete(path);
      // A file that cannot be deleted now is an orphan at the next start-up.
      await files.deletePath(resolveDraftPath(draftId, path)).catch(ignoreError);
    }
  }

  async function saveChanges(): Promise<void> {
    const currentDraft = draftStore.getState();
    if (currentDraft === savedDraft) return;
    const record = createRecord(currentDraft, savedRecord.thumbnailPath);
    await writeStagedFiles(record.historyFilePaths);
    await appendUnloggedEntries(currentDraft.history.entries);
    await commitRecord(record);
    savedDraft = currentDraft;
  }

  async function copyFiles(targetDraftId: string): Promise<CopiedDraft> {
    const currentDraft = draftStore.getState();
    const { sourcePath, thumbnailPath } = savedRecord;
    for (const path of [sourcePath, thumbnailPath, ...getHistoryFilePaths(currentDraft.history)]) {
      const targetPath = resolveDraftPath(targetDraftId, path);
      const getContent = stagedFiles.get(path);
      if (getContent !== undefined) {
        await files.writeFile(targetPath, await getContent());
      } else if (storedPaths.has(path)) {
        await files.copyFile(resolveDraftPath(draftId, path), targetPath);
      }
    }
    return { draft: currentDraft, thumbnailPath };
  }

  return {
    draftStore,
    hasUnsavedChanges: () => draftStore.getState() !== savedDraft,
    getThumbnailPath: () => savedRecord.thumbnailPath,
    hasFile: (path) => storedPaths.has(path) || stagedFiles.has(path),
    readFile: (path) =>
      stagedFiles.get(path)?.() ?? files.readBytes(resolveDraftPath(draftId, path)),
    stageFile(path, getContent) {
      stagedFiles.set(path, getContent);
    },
    registerFile(path) {
      storedPaths.add(path);
    },
    writeSnapshot: (path, content) => runWrite(() => writeFile(path, content)),
    writeThumbnail: (thumbnailPath, content) =>
      runWrite(async () => {
        await writeFile(thumbnailPath, content);
        await commitRecord({ ...savedRecord, thumbnailPath });
      }),
    save: () => runWrite(saveChanges),
    copyFiles: (targetDraftId) => runExclusive(() => copyFiles(targetDraftId)),
    close() {
      isClosed = true;
      return runExclusive(() => Promise.resolve());
    },
    isClosed: () => isClosed,
  };
}
