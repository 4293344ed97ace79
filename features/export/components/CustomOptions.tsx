import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { EditDoc } from '@/core/editDoc';
import { createCustomPlan, supportsJpeg } from '@/core/export/plan';
import type { CustomExportTarget } from '@/core/export/types';
import type { Size } from '@/core/geometry/types';

import { EXPORT_SIZES } from '../config/sizes';
import { formatPixelSize } from '../formatting';
import { SizeCard } from './SizeCard';

const JPEG_DISABLED_REASON = "JPEG can't be transparent. Add a background to use it.";

interface CustomOptionsProps {
  doc: EditDoc;
  sourceSize: Size;
  target: CustomExportTarget;
  onChange(target: CustomExportTarget): void;
}

/** The format and size of an export without a preset. */
export function CustomOptions({
  doc,
  sourceSize,
  target,
  onChange,
}: CustomOptionsProps): ReactElement {
  const isJpegDisabled = !supportsJpeg(doc);
  return (
    <>
      <SegmentedControl
        label="Format"
        options={[
          { value: 'png', label: 'PNG' },
          { value: 'jpeg', label: 'JPEG', isDisabled: isJpegDisabled },
        ]}
        value={createCustomPlan(doc, sourceSize, target).format}
        onChange={(format) => onChange({ ...target, format })}
      />
      {isJpegDisabled && (
        <AppText variant="small" color="textSecondary" align="center">
          {JPEG_DISABLED_REASON}
        </AppText>
      )}
      {EXPORT_SIZES.map(({ label, icon, maxLongEdge }) => (
        <SizeCard
          key={label}
          label={label}
          detail={formatPixelSize(
            createCustomPlan(doc, sourceSize, { ...target, maxLongEdge }).size,
          )}
          icon={icon}
          isSelected={maxLongEdge === target.maxLongEdge}
          onPress={() => onChange({ ...target, maxLongEdge })}
        />
      ))}
    </>
  );
}
