import type { EditingServices } from '../appServices';
import { createSessionController, type SessionController } from '../editor/sessionController';
import type { EditorSession } from '../editor/types';
import type { KeyedMutex } from '../tasks';
import type { DraftRepository } from './draftRepository';

interface OpenDraft {
  repository: DraftRepository;
  controller: SessionController;
  session: EditorSession;
  referenceCount: number;
}

/** Owns the one reference-counted session of each open draft. */
export interface SessionRegistry {
  openSession(draftId: string): Promise<EditorSession>;
  findOpenDraft(draftId: string): OpenDraft | undefined;
  /** Disposes of the session even if it is referenced. The caller must hold the draft's lock. */
  disposeSession(draftId: string): Promise<void>;
  /** Retries the save of each session that only its unsaved edits keep open. */
  closeUnreferencedSessions(): Promise<void>;
}

export function createSessionRegistry(
  services: EditingServices,
  runExclusive: KeyedMutex['runExclusive'],
  openRepository: (draftId: string) => Promise<DraftRepository>,
): SessionRegistry {
  const openDrafts = new Map<string, OpenDraft>();

  async function disposeSession(draftId: string): Promise<void> {
    const openDraft = openDrafts.get(draftId);
    openDrafts.delete(draftId);
    await openDraft?.controller.dispose();
  }

  async function closeIfUnreferenced(draftId: string): Promise<void> {
    const openDraft = openDrafts.get(draftId);
    if (openDraft?.referenceCount !== 0) return;
    openDraft.session.cancelSegmentation();
    await openDraft.controller.suspend();
    if (!openDraft.repository.hasUnsavedChanges()) await disposeSession(draftId);
  }

  function releaseReference(
    draftId: string,
    onLastRelease: (draftId: string) => Promise<void>,
  ): Promise<void> {
    return runExclusive(draftId, async () => {
      const openDraft = openDrafts.get(draftId);
      if (openDraft === undefined || openDraft.referenceCount === 0) return;
      openDraft.referenceCount -= 1;
      if (openDraft.referenceCount === 0) await onLastRelease(draftId);
    });
  }

  async function createOpenDraft(draftId: string): Promise<OpenDraft> {
    const repository = await openRepository(draftId);
    const controller = await createSessionController(services, repository);
    const session: EditorSession = {
      ...controller.editor,
      async close() {
        await Promise.all([session.save(), releaseReference(draftId, closeIfUnreferenced)]);
      },
      closeWithoutSaving: () => releaseReference(draftId, disposeSession),
    };
    return { repository, controller, session, referenceCount: 0 };
  }

  return {
    openSession: (draftId) =>
      runExclusive(draftId, async () => {
        const openDraft = openDrafts.get(draftId) ?? (await createOpenDraft(draftId));
        openDrafts.set(draftId, openDraft);
        openDraft.referenceCount += 1;
        return openDraft.session;
      }),
    findOpenDraft: (draftId) => openDrafts.get(draftId),
    disposeSession,
    async closeUnreferencedSessions() {
      for (const draftId of [...openDrafts.keys()]) {
        await runExclusive(draftId, () => closeIfUnreferenced(draftId));
      }
    },
  };
}
