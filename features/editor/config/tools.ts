import type { IconName } from '@/components/Icon';
import type { ToolId } from '@/stores/editorStore';

export interface Tool {
  id: ToolId;
  label: string;
  icon: IconName;
}

export const TOOLS: readonly Tool[] = [
  { id: 'removeBackground', label: 'Remove BG', icon: 'zap' },
  { id: 'brush', label: 'Brush', icon: 'edit-3' },
  { id: 'background', label: 'Background', icon: 'image' },
  { id: 'crop', label: 'Crop', icon: 'crop' },
  { id: 'rotate', label: 'Rotate', icon: 'rotate-cw' },
  { id: 'adjust', label: 'Adjust', icon: 'sliders' },
  { id: 'filters', label: 'Filters', icon: 'filter' },
  { id: 'text', label: 'Text', icon: 'type' },
  { id: 'stickers', label: 'Stickers', icon: 'smile' },
  { id: 'subject', label: 'Subject', icon: 'move' },
];
