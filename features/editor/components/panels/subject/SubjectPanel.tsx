import { useState, type ReactElement } from 'react';

import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';

import { PanelSection } from '../../controls/PanelSection';
import { EdgeTab, OutlineTab, ShadowTab } from './EffectTabs';
import { PositionTab } from './PositionTab';

const TABS = { position: PositionTab, shadow: ShadowTab, outline: OutlineTab, edge: EdgeTab };

type TabId = keyof typeof TABS;

const TAB_OPTIONS: readonly SegmentOption<TabId>[] = [
  { value: 'position', label: 'Position' },
  { value: 'shadow', label: 'Shadow' },
  { value: 'outline', label: 'Outline' },
  { value: 'edge', label: 'Edge' },
];

export function SubjectPanel(): ReactElement {
  const [tabId, setTabId] = useState<TabId>('position');
  const Tab = TABS[tabId];
  return (
    <>
      <SegmentedControl<TabId>
        label="Subject settings"
        options={TAB_OPTIONS}
        value={tabId}
        onChange={setTabId}
      />
      <PanelSection>
        <Tab />
      </PanelSection>
    </>
  );
}
