import type { SkImage } from '@shopify/react-native-skia';

import type { DraftState } from '@/core/draft';
import type { DocUpdate, EditDoc } from '@/core/editDoc';
import type { Point, Size } from '@/core/geometry/types';
import type { DetailRegion } from '@/core/geometry/viewport';
import type { Mask } from '@/core/mask/types';
import type { Stroke } from '@/core/stroke';
import type { EffectRequirements, SceneImages, SceneResources } from '@/render/scene/types';

import type { PickedPhoto } from '../interfaces';

/** Preview-sized images of a draft. They are disposed of once replaced and no longer retained. */
export interface Preview {
  images: SceneImages;
  resources: SceneResources;
  /** Keeps `images` alive. Returns a function that releases them. */
  retain(): () => void;
}

/** Everything an export reads, at full size. */
export interface DraftContent {
  title: string;
  doc: EditDoc;
  source: SkImage;
  mask: Mask | null;
  backgroundImage: SkImage | null;
}

export interface EditorSnapshot {
  draftId: string;
  title: string;
  state: DraftState;
  sourceSize: Size;
  doc: EditDoc;
  hasMask: boolean;
  historyCursor: number;
  canUndo: boolean;
  canRedo: boolean;
  /** True while the last segmentation found a subject under 1% that `acceptSmallSubject` can use. */
  hasSmallSubject: boolean;
  /** Failed saves since the last successful one. */
  saveFailureCount: number;
  preview: Preview;
  /** True while an undo or redo rebuilds the mask from the draft's files, which is slow. */
  isReplayingHistory: boolean;
  /** True while `preview` lacks an edit because rendering failed. The next change retries. */
  hasPreviewFailed: boolean;
}

export type SegmentationResult =
  | { status: 'succeeded'; isLowConfidence: boolean }
  | { status: 'failed' }
  | { status: 'cancelled' };

/**
 * One open draft: its doc, mask, history and autosave. Synchronous edits apply in call order. An
 * asynchronous edit applies to the draft as it is when the edit finishes. Methods may be called
 * unbound. Once the session is disposed of, edits and preview requests do nothing.
 */
export interface EditorSession {
  getSnapshot(): EditorSnapshot;
  /** Calls `listener` synchronously after each change. Returns a function that removes it. */
  subscribe(listener: (snapshot: EditorSnapshot) => void): () => void;

  /**
   * Changes `doc` synchronously, as one history entry. An update that changes nothing adds none.
   * Throws when the result violates `editDocSchema`.
   */
  updateDoc(update: DocUpdate): void;
  /** Adds one history entry synchronously. The stroke is pending in `preview` until painted. */
  applyStroke(stroke: Stroke): void;
  /** Clears the connected component or flood-fill region at the point. False if there is none. */
  removeRegion(sourcePoint: Point): Promise<boolean>;
  /** Imports `photo` and selects it as the background, as one history entry. */
  setBackgroundImage(photo: PickedPhoto): Promise<void>;
  undo(): void;
  redo(): void;

  /**
   * Sets `state` to `processing` synchronously, or joins the segmentation in progress. On success
   * it resolves once `preview` shows the cutout. Never rejects.
   */
  removeBackground(): Promise<SegmentationResult>;
  /** Restores `state` synchronously. */
  cancelSegmentation(): void;
  acceptSmallSubject(): void;

  /** Sizes `preview` in physical pixels. Until the first call it has thumbnail size. */
  setPreviewLongEdge(longEdge: number): Promise<void>;
  /** Requests `preview.images.subjectDetail`, or drops it when `region` is null. */
  setDetailRegion(region: DetailRegion | null): void;
  /** Makes `preview` include effect images that the doc itself does not need, as a preset may. */
  setAdditionalEffects(requirements: EffectRequirements | null): void;
  /** Resolves once the mask and `preview` include every edit made so far. */
  waitUntilIdle(): Promise<void>;
  /** Runs `callback` with content that includes every edit and stays alive until it settles. */
  readContent<Result>(callback: (content: DraftContent) => Promise<Result>): Promise<Result>;

  /** Writes the log and record now; the thumbnail follows. Resolves to false if a write failed. */
  save(): Promise<boolean>;
  /** Saves and releases the caller's reference. Edits that could not be saved stay in memory. */
  close(): Promise<void>;
  /** Releases the caller's reference and drops the edits that could not be saved. */
  closeWithoutSaving(): Promise<void>;
}
