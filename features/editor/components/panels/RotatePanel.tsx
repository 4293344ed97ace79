import type { ReactElement } from 'react';

import { ORIENTATION_ACTIONS } from '../../config/orientationActions';
import { ActionTile } from '../controls/ActionTile';
import { ControlRow } from '../controls/ControlRow';
import { PanelSection } from '../controls/PanelSection';
import { useEditor } from '../EditorProvider';

export function RotatePanel(): ReactElement {
  const { session } = useEditor();
  return (
    <PanelSection>
      <ControlRow>
        {ORIENTATION_ACTIONS.map(({ update, ...tileProps }) => (
          <ActionTile
            {...tileProps}
            key={tileProps.label}
            text={tileProps.label.replace(' ', '\n')}
            onPress={() => session.updateDoc(update)}
          />
        ))}
      </ControlRow>
    </PanelSection>
  );
}
