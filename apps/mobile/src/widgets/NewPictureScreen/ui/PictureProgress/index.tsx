import { Canvas, Group } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { createRect, createRectPolygon, type Polygon } from '@/engine/geometry';
import type { NewPictureRequest } from '@/entities/aiRequest';
import { BalanceChip } from '@/entities/credits';
import { ProgressPanel, Shimmer } from '@/features/aiProgress';
import { convertRegionsToLoops, FittedPage, LoopOutlines } from '@/features/newPicture';
import { useAppRouter } from '@/shared/lib';
import { Screen, ScreenHeader } from '@/shared/ui';

import { PageWithPanel } from '../PageWithPanel';

type Props = { request: NewPictureRequest };

/** Returns a layout's loops, or the whole page. */
function getDrawnPolygons({ regions, pageSize }: NewPictureRequest): Polygon[] {
  return regions?.map(({ polygon }) => polygon) ?? [createRectPolygon(createRect(pageSize))];
}

export function PictureProgress({ request }: Props): ReactElement {
  const router = useAppRouter();
  const polygons = useMemo(() => getDrawnPolygons(request), [request]);

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title="New picture" onBack={router.goBack}>
        <BalanceChip />
      </ScreenHeader>
      <PageWithPanel
        page={
          <FittedPage pageSize={request.pageSize}>
            {scale => (
              <>
                <Canvas style={styles.canvas}>
                  <Group transform={[{ scale }]}>
                    {polygons.map((polygon, index) => (
                      <Shimmer key={index} polygon={polygon} />
                    ))}
                  </Group>
                </Canvas>
                <LoopOutlines loops={convertRegionsToLoops(request.regions ?? [])} pageSize={request.pageSize} />
              </>
            )}
          </FittedPage>
        }
      >
        <ProgressPanel request={request} />
      </PageWithPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
