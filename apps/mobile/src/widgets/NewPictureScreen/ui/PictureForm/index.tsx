import { View } from 'dripsy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Size } from '@/engine/geometry';
import { BalanceChip } from '@/entities/credits';
import { DescribeForm, LayoutForm, LayoutPage, type NewPictureOptions } from '@/features/newPicture';
import { useLayoutClass } from '@/shared/lib';
import { Screen, ScreenHeader, SegmentedControl } from '@/shared/ui';

import { PageWithPanel } from '../PageWithPanel';

const TABS = [
  { value: 'describe', label: 'Describe it' },
  { value: 'layout', label: 'Circle a layout' },
] as const;

type Props = {
  tab: NewPictureOptions['mode'];
  pageSize: Size;
  errorMessage: string | null;
  onTabChange(tab: NewPictureOptions['mode']): void;
  onGenerate(options: NewPictureOptions): void;
  onBack(): void;
};

export function PictureForm({ tab, pageSize, onTabChange, onBack, ...formProps }: Props): ReactElement {
  const isLandscape = useLayoutClass() === 'landscape';
  const tabs = <SegmentedControl label="How to start" options={TABS} value={tab} onChange={onTabChange} />;

  return (
    <KeyboardAvoidingView behavior="padding" enabled={tab === 'describe'} style={styles.root}>
      <Screen hasBottomInset={false}>
        <ScreenHeader title="New picture" onBack={onBack}>
          {isLandscape && <View sx={{ width: '45%', mt: 'sm', mr: 'lg' }}>{tabs}</View>}
          <BalanceChip />
        </ScreenHeader>
        <View sx={{ alignSelf: 'center', width: '100%', maxWidth: 'column', px: 'lg', pb: isLandscape ? 'sm' : 'md' }}>
          {!isLandscape && tabs}
        </View>
        {tab === 'describe' ? (
          <DescribeForm {...formProps} />
        ) : (
          <PageWithPanel page={<LayoutPage pageSize={pageSize} />}>
            <LayoutForm {...formProps} />
          </PageWithPanel>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
