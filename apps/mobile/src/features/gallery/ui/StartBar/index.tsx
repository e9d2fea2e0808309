import { View } from 'dripsy';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, Icon, Panel, RaisedPressable, ToolButton } from '@/shared/ui';

import type { StartActions } from '../../model/startActions';

const MIN_WIDTH_FOR_FULL_LABEL = 350;
const MIN_WIDTH_FOR_LABEL_AND_ICON = 384;

export function StartBar({
  onNewBlank,
  onChoosePageShape,
  onDescribe,
  onCircleLayout,
  onImportPhoto,
}: StartActions): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = width / fontScale;

  return (
    <Panel sx={{ pl: 'sm', pr: 'md' }}>
      <View sx={{ flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: 'column', gap: 2 }}>
        <View sx={{ flex: 1, flexDirection: 'row', mr: 'xs' }}>
          <ToolButton icon="sparkles" label="Describe it" onPress={onDescribe} sx={{ flexGrow: 1 }} />
          <ToolButton
            icon="lasso"
            label="Layout"
            aria-label="Circle a layout"
            onPress={onCircleLayout}
            sx={{ flexGrow: 1 }}
          />
          <ToolButton
            icon="image"
            label="Import"
            aria-label="Import photo"
            onPress={onImportPhoto}
            sx={{ flexGrow: 1 }}
          />
        </View>
        <Button
          aria-label="New blank"
          label={textWidth >= MIN_WIDTH_FOR_FULL_LABEL ? 'New blank' : 'New'}
          icon={textWidth >= MIN_WIDTH_FOR_LABEL_AND_ICON ? 'plus' : undefined}
          onPress={onNewBlank}
        />
        <RaisedPressable
          aria-label="Choose a page shape"
          fill="primary"
          edge="primaryEdge"
          highlight="primaryHighlight"
          onPress={onChoosePageShape}
          faceSx={{ alignItems: 'center', justifyContent: 'center' }}
        >
          <Icon name="chevron-up" color="onPrimary" />
        </RaisedPressable>
      </View>
    </Panel>
  );
}
