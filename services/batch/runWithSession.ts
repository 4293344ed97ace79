import type { DraftLibrary } from '../drafts/types';
import type { EditorSession } from '../editor/types';

export async function runWithSession<Result>(
  draftLibrary: DraftLibrary,
  draftId: string,
  task: (session: EditorSession) => Promise<Result>,
): Promise<Result> {
  const session = await draftLibrary.openDraft(draftId);
  try {
    return await task(session);
  } finally {
    await session.close();
  }
}
