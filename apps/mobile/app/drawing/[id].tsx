import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CanvasScreen } from '@/widgets/CanvasScreen';

export default function DrawingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CanvasScreen key={id} drawingId={id} />;
}
