import { View, type Sx } from 'dripsy';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/shared/config';
import { useLayoutClass } from '@/shared/lib';
import { DottedBackdrop, Text } from '@/shared/ui';

import type { StartActions } from '../../model/startActions';
import { BeforeAfterIllustration } from '../BeforeAfterIllustration';
import { StartTiles } from '../StartTiles';

/** The illustration takes the height that the text and tiles leave, within these limits. */
const MIN_PICTURE_HEIGHT = 88;
const MAX_PICTURE_HEIGHTS = { phone: 156, landscape: 156, tablet: 260 };
/** Smaller windows get compact tiles. */
const MIN_LONG_SIDE_FOR_DESCRIPTIONS = 660;

const STACKED_PANE: Sx = { width: '100%', maxHeight: 540 };
const SIDE_BY_SIDE_PANE: Sx = { flexGrow: 1, flexBasis: 0, alignSelf: 'stretch' };

export function EmptyGallery(actions: StartActions): ReactElement {
  const maxPictureHeight = MAX_PICTURE_HEIGHTS[useLayoutClass()];
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isSideBySide = width > height;
  const paneSx: Sx = { ...(isSideBySide ? SIDE_BY_SIDE_PANE : STACKED_PANE), justifyContent: 'center', px: 'lg' };

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={{
        flexGrow: 1,
        flexDirection: isSideBySide ? 'row' : 'column',
        alignItems: 'center',
        justifyContent: 'center',
        paddingBottom: Math.max(insets.bottom + space.sm, space.lg),
      }}
    >
      <View sx={{ ...paneSx, flexGrow: 1, alignItems: 'center', py: 'md' }}>
        <DottedBackdrop />
        <View sx={{ flexGrow: 1, alignSelf: 'stretch', minHeight: MIN_PICTURE_HEIGHT, maxHeight: maxPictureHeight }}>
          <BeforeAfterIllustration />
        </View>
        <Text role="heading" variant="display" sx={{ mt: 'xl', mb: 'xs', textAlign: 'center' }}>
          No drawings yet
        </Text>
        <Text variant="bodyMuted" sx={{ maxWidth: 280, textAlign: 'center' }}>
          Draw something, circle a part, and AI redraws it in your style.
        </Text>
      </View>
      <View sx={{ ...paneSx, maxWidth: 'column', pt: 'sm' }}>
        <StartTiles {...actions} isCompact={Math.max(width, height) / fontScale < MIN_LONG_SIDE_FOR_DESCRIPTIONS} />
      </View>
    </ScrollView>
  );
}
