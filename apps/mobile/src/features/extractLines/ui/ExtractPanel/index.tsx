import type { ReactElement } from 'react';

import type { ExtractionPreset, ExtractionSettings } from '@/engine/lines';
import type { IconName } from '@/shared/config';
import { Button, SegmentedControl, Slider } from '@/shared/ui';

import type { ExtractionStatus } from '../../model/useExtractedLines';

const PRESET_OPTIONS: { value: ExtractionPreset; label: string; icon: IconName }[] = [
  { value: 'photo', label: 'Photo', icon: 'camera' },
  { value: 'drawing', label: 'Drawing', icon: 'pencil' },
];

type Props = {
  settings: ExtractionSettings;
  status: ExtractionStatus;
  onChange(settings: ExtractionSettings): void;
  onKeep(): void;
};

export function ExtractPanel({ settings, status, onChange, onKeep }: Props): ReactElement {
  return (
    <>
      <SegmentedControl
        label="Kind of picture"
        options={PRESET_OPTIONS}
        value={settings.preset}
        onChange={preset => onChange({ ...settings, preset })}
      />
      <Slider
        label="Detail"
        value={Math.round(100 * settings.detail)}
        min={0}
        max={100}
        step={5}
        formatValue={percentage => `${percentage}%`}
        onChange={percentage => onChange({ ...settings, detail: percentage / 100 })}
      />
      <Button
        label="Keep lines"
        variant="success"
        haptic={null}
        disabled={status === 'empty' || status === 'failed'}
        isLoading={status === 'loading'}
        onPress={onKeep}
      />
    </>
  );
}
