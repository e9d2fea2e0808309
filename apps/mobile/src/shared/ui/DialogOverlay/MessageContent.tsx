import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { closeDialog, type MessageDialog } from '@/shared/model';

import { Button } from '../Button';

export function MessageContent({ buttons }: MessageDialog): ReactElement {
  return (
    <View sx={{ flexDirection: 'row', flexWrap: 'wrap', gap: 'sm', mt: 'sm' }}>
      {buttons.map(({ label, variant = 'secondary', onPress }) => (
        <Button
          key={label}
          label={label}
          variant={variant}
          onPress={() => {
            closeDialog();
            onPress?.();
          }}
          sx={{ flexGrow: 1, minWidth: '40%' }}
        />
      ))}
    </View>
  );
}
