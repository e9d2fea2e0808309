import { View } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';

import type { ColorToken, IconName } from '@/shared/config';
import { Frame, Icon, IconButton, RaisedPressable, Text } from '@/shared/ui';

import type { StartActions } from '../../model/startActions';

type TileProps = {
  label: string;
  description: string;
  icon: IconName;
  iconFill: ColorToken;
  isCompact: boolean;
  onPress(): void;
  /** A second control, in the top right corner. */
  children?: ReactNode;
};

type Props = StartActions & {
  /** Leaves out the descriptions, for a short window. */
  isCompact: boolean;
};

function Tile({ label, description, icon, iconFill, isCompact, onPress, children }: TileProps): ReactElement {
  return (
    <View sx={{ flexGrow: 1, flexBasis: '40%' }}>
      <RaisedPressable
        aria-label={label}
        accessibilityHint={description}
        fill="surface"
        edge="surfaceInset"
        notch="card"
        onPress={onPress}
        sx={{ flexGrow: 1 }}
        faceSx={isCompact ? { py: 'md', pl: 'md' } : { p: 14, pr: 'sm' }}
      >
        <Frame
          fill={iconFill}
          sx={{ size: isCompact ? 36 : 44, alignItems: 'center', justifyContent: 'center', mb: 10 }}
        >
          <Icon name={icon} color="onLight" />
        </Frame>
        <Text variant="subheading">{label}</Text>
        {!isCompact && (
          <Text variant="caption" sx={{ mt: 2 }}>
            {description}
          </Text>
        )}
      </RaisedPressable>
      <View sx={{ position: 'absolute', top: 'xs', right: 'xs' }}>{children}</View>
    </View>
  );
}

export function StartTiles({ isCompact, ...actions }: Props): ReactElement {
  return (
    <View sx={{ flexDirection: 'row', flexWrap: 'wrap', gap: isCompact ? 'sm' : 'md' }}>
      <Tile
        label="New blank"
        description="A fresh page"
        icon="pencil"
        iconFill="text"
        isCompact={isCompact}
        onPress={actions.onNewBlank}
      >
        <IconButton
          icon="proportions"
          label="Choose a page shape"
          color="textMuted"
          onPress={actions.onChoosePageShape}
        />
      </Tile>
      <Tile
        label="Describe it"
        description="Start from a sentence"
        icon="sparkles"
        iconFill="primary"
        isCompact={isCompact}
        onPress={actions.onDescribe}
      />
      <Tile
        label="Circle a layout"
        description="Say what goes where"
        icon="lasso"
        iconFill="secondary"
        isCompact={isCompact}
        onPress={actions.onCircleLayout}
      />
      <Tile
        label="Import photo"
        description="Trace it or color it"
        icon="image"
        iconFill="success"
        isCompact={isCompact}
        onPress={actions.onImportPhoto}
      />
    </View>
  );
}
