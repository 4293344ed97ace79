import type { ReactElement } from 'react';

import { useBackgroundImagePicker } from '../../../hooks/useBackgroundImagePicker';
import { ActionTile } from '../../controls/ActionTile';
import { PanelHint } from '../../controls/PanelHint';

export function ImageTab(): ReactElement {
  const { pickBackgroundImage } = useBackgroundImagePicker();
  return (
    <>
      <ActionTile label="Choose another image" icon="image" onPress={pickBackgroundImage} />
      <PanelHint>Drag and pinch the picture to place it.</PanelHint>
    </>
  );
}
