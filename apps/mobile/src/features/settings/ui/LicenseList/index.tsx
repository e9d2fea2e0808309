import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, space } from '@/shared/config';
import { ListRow, Text } from '@/shared/ui';

import licenses from '../../config/licenses.json';

function LicenseRow({ name, license, text }: (typeof licenses)[number]): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <ListRow
        label={name}
        description={license}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text variant="caption" sx={{ p: 'lg', bg: 'surface' }}>
          {text}
        </Text>
      )}
    </>
  );
}

export function LicenseList(): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <FlatList
      data={licenses}
      keyExtractor={({ name }) => name}
      renderItem={({ item }) => <LicenseRow {...item} />}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: sizes.column, paddingHorizontal: space.lg },
});
