import type { SkCanvas } from '@shopify/react-native-skia';

import type { LiveStroke, StrokeSample, StrokeStyle } from '@/engine/brushes';
import type { Edit } from '@/engine/edits';
import type { Point, Polygon } from '@/engine/geometry';
import type { Layers } from '@/engine/layers';
import type { ImagePatch } from '@/engine/raster';

export type ToolId = 'draw' | 'erase' | 'fill' | 'lasso' | 'text' | 'stayInLines' | 'eraseBackground' | 'eyedropper';

/** Read once at the start of each gesture. */
export type ToolSettings = {
  tool: ToolId;
  style: StrokeStyle;
  smoothing: number;
  gapTolerance: number;
  /** Fingers make no marks. */
  isPenOnly: boolean;
  /** Every tool only reports taps and holds. */
  isReadOnly: boolean;
};

/** The drawing that the tools read and change. */
export type EditorDocument = {
  getLayers(): Layers;
  /** Whether an edit that is committed now would wait for an earlier operation. */
  hasPendingOperation(): boolean;
  /** `liveStroke` supplies the edit's pixels, so that they are not rendered again. */
  commitEdit(edit: Edit, liveStroke?: LiveStroke): void;
  /** The caller disposes the returned image. */
  findFillRegion(point: Point, gapTolerance: number): Promise<ImagePatch | null>;
};

/** Points are in page pixels. */
export type EditorEvent =
  | { type: 'frameChanged' }
  | { type: 'toolStarted' }
  | { type: 'toolUsed'; tool: ToolId }
  | { type: 'strokeInterrupted' }
  | { type: 'regionNotFound' }
  | { type: 'selectionChanged'; selection: Polygon | null }
  | { type: 'selectionTooSmall' }
  | { type: 'colorPicked'; color: string }
  | { type: 'tapped'; point: Point }
  | { type: 'holdChanged'; isHeld: boolean }
  | { type: 'undoRequested' }
  | { type: 'redoRequested' }
  | { type: 'stylusDetected' }
  | { type: 'fingerIgnored' };

export type ToolContext = {
  document: EditorDocument;
  settings: ToolSettings;
  /** Screen points per page pixel. */
  viewScale: number;
  emitEvent(event: EditorEvent): void;
};

/** One use of a tool, from touch-down until exactly one of `end` and `cancel`. Samples are in page pixels. */
export type ToolGesture = {
  move?(sample: StrokeSample): void;
  end(result: { isTap: boolean }): void;
  cancel?(): void;
  /** Draws `layers` with the gesture's effect applied. */
  drawLayers?(canvas: SkCanvas, layers: Layers): void;
  /** Draws feedback that is not part of the drawing and can extend past the page. */
  drawOverlay?(canvas: SkCanvas): void;
};

export type BeginGesture = (context: ToolContext, start: StrokeSample) => ToolGesture;
