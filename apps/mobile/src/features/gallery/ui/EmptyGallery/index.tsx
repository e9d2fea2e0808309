import { View } from 'dripsy';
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

export function EmptyGallery(actions: StartActions): ReactElement {
  const layoutClass = useLayoutClass();
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isSideBySide = layoutClass === 'landscape';

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={{
        flexGrow: 1,
        flexDirection: isSideBySide ? 'row' : 'column',
        paddingBottom: Math.max(insets.bottom + space.sm, space.lg),
      }}
    >
      <View
        sx={{
          flexGrow: 2,
          flexBasis: isSideBySide ? 0 : 'auto',
          alignItems: 'center',
          justifyContent: 'center',
          px: 'lg',
          py: 'md',
        }}
      >
        <DottedBackdrop />
        <View
          sx={{
            flexGrow: 1,
            alignSelf: 'stretch',
            minHeight: MIN_PICTURE_HEIGHT,
            maxHeight: MAX_PICTURE_HEIGHTS[layoutClass],
          }}
        >
          <BeforeAfterIllustration />
        </View>
        <Text role="heading" variant="display" sx={{ mt: 'xl', mb: 'xs', textAlign: 'center' }}>
          No drawings yet
        </Text>
        <Text variant="bodyMuted" sx={{ maxWidth: 280, textAlign: 'center' }}>
          Draw something, circle a part, and AI redraws it in your style.
        </Text>
      </View>
      <View
        sx={
          isSideBySide
            ? { flexGrow: 2, flexBasis: 0, justifyContent: 'center', px: 'lg' }
            : {
                flexGrow: layoutClass === 'tablet' ? 1 : 0,
                alignSelf: 'center',
                width: '100%',
                maxWidth: 'column',
                px: 'lg',
                pt: 'sm',
              }
        }
      >
        <StartTiles {...actions} isCompact={Math.max(width, height) / fontScale < MIN_LONG_SIDE_FOR_DESCRIPTIONS} />
      </View>
    </ScrollView>
  );
}
