import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { useServices } from '@/shared/services';
import { Button, SegmentedControl, Sheet } from '@/shared/ui';

import type { ExportRequest } from '../../lib/exportFile';
import { saveDrawingToPhotos, shareDrawing } from '../../model/exportActions';

const BACKGROUND_OPTIONS = [
  { value: 'paper', label: 'On paper' },
  { value: 'transparent', label: 'Transparent' },
] as const;

type Props = {
  isOpen: boolean;
  request: ExportRequest;
  onHasPaperChange(hasPaper: boolean): void;
  onHeightChange(coveredHeight: number): void;
  onClose(): void;
};

export function ExportSheet({ request, onHasPaperChange, ...sheetProps }: Props): ReactElement {
  const services = useServices();
  const { width, height } = request.layers.size;

  async function runExport(exportDrawing: typeof shareDrawing): Promise<void> {
    await exportDrawing(services, request);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} title="Save or share" subtitle={`PNG, ${width} × ${height}`} backdrop="clear">
      <SegmentedControl
        label="Background"
        options={BACKGROUND_OPTIONS}
        value={request.hasPaper ? 'paper' : 'transparent'}
        onChange={value => onHasPaperChange(value === 'paper')}
      />
      <View sx={{ flexDirection: 'row', flexWrap: 'wrap', gap: 'sm' }}>
        <Button
          label="Share"
          icon="share"
          variant="secondary"
          onPress={() => void runExport(shareDrawing)}
          sx={{ flexGrow: 1 }}
        />
        <Button
          label="Save to Photos"
          icon="download"
          onPress={() => void runExport(saveDrawingToPhotos)}
          sx={{ flexGrow: 1 }}
        />
      </View>
    </Sheet>
  );
}
