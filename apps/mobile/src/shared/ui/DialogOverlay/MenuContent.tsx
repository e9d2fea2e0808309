import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { closeDialog, type MenuDialog } from '@/shared/model';

import { Button } from '../Button';
import { ListRow } from '../ListRow';

export function MenuContent({ items }: MenuDialog): ReactElement {
  return (
    <View>
      {items.map(({ isSelected, onPress, ...rowProps }) => (
        <ListRow
          key={rowProps.label}
          {...rowProps}
          aria-selected={isSelected}
          trailingIcon={isSelected ? 'check' : undefined}
          onPress={() => {
            closeDialog();
            onPress();
          }}
        />
      ))}
      <Button label="Cancel" variant="secondary" size="small" onPress={closeDialog} sx={{ mt: 'md' }} />
    </View>
  );
}
