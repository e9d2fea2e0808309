import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import type { StrokeSample } from '@/engine/brushes';
import { createRect, type Point } from '@/engine/geometry';
import { TouchArbiter, type Drag, type PointerInput } from '@/engine/input';
import { drawLayers } from '@/engine/layers';
import { drawPaper, type DrawCallback } from '@/engine/raster';
import { createEdgeProjection, hitTestRuler, RulerController } from '@/engine/ruler';
import { toPagePoint, ViewportController } from '@/engine/viewport';

import { beginEyedropper } from './eyedropperTool';
import { beginFill } from './fillTool';
import { beginLasso } from './lassoTool';
import { beginPress } from './pressTool';
import { beginDraw, beginErase, beginEraseBackground, beginStayInLines } from './strokeTools';
import type { BeginGesture, EditorDocument, EditorEvent, ToolGesture, ToolId, ToolSettings } from './types';

/** A tool that `makesMarks` ignores fingers in pen-only mode. */
type Tool = { beginGesture: BeginGesture; makesMarks?: true; followsRuler?: true };

const PRESS_TOOL: Tool = { beginGesture: beginPress };
const TOOLS: Record<ToolId, Tool> = {
  draw: { beginGesture: beginDraw, makesMarks: true, followsRuler: true },
  erase: { beginGesture: beginErase, makesMarks: true, followsRuler: true },
  stayInLines: { beginGesture: beginStayInLines, makesMarks: true, followsRuler: true },
  eraseBackground: { beginGesture: beginEraseBackground, makesMarks: true, followsRuler: true },
  fill: { beginGesture: beginFill, makesMarks: true },
  lasso: { beginGesture: beginLasso, makesMarks: true },
  eyedropper: { beginGesture: beginEyedropper },
  text: PRESS_TOOL,
};

/** Turns pointer input in stage coordinates into edits, view changes and events, and draws the current frame. */
export class CanvasEditor {
  readonly viewport: ViewportController;
  readonly ruler: RulerController;
  readonly input: TouchArbiter;

  private readonly listeners = new Set<(event: EditorEvent) => void>();
  private gesture: ToolGesture | null = null;
  private previews: DrawCallback[] = [];

  constructor(
    private readonly document: EditorDocument,
    private readonly getSettings: () => ToolSettings,
  ) {
    this.viewport = new ViewportController(document.getLayers().size);
    this.ruler = new RulerController(this.viewport);
    this.input = new TouchArbiter({
      beginDrag: start => this.ruler.beginDrag(start) ?? this.beginToolDrag(start),
      beginPinch: pair => this.ruler.beginPinch(pair) ?? this.viewport.beginPinch(pair),
      handleMultiFingerTap: fingerCount => this.requestHistoryStep(fingerCount),
      handleInterruption: () => this.emitEvent({ type: 'strokeInterrupted' }),
    });
  }

  /** Returns a function that unsubscribes. */
  subscribe(listener: (event: EditorEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Draws `preview` instead of the layers until the returned function is called. The newest preview wins. */
  showPreview(preview: DrawCallback): () => void {
    this.previews.push(preview);
    this.emitEvent({ type: 'frameChanged' });
    return () => {
      this.previews = this.previews.filter(other => other !== preview);
      this.emitEvent({ type: 'frameChanged' });
    };
  }

  /** Draws the paper, the layers and the gesture in progress, in page pixels. */
  drawFrame(canvas: SkCanvas): void {
    const layers = this.document.getLayers();
    const drawContent = this.previews.at(-1) ?? this.gesture?.drawLayers ?? drawLayers;
    canvas.save();
    canvas.clipRect(createRect(layers.size), ClipOp.Intersect, true);
    drawPaper(canvas);
    drawContent(canvas, layers);
    canvas.restore();
    this.gesture?.drawOverlay?.(canvas);
  }

  private readonly emitEvent = (event: EditorEvent): void => {
    this.listeners.forEach(listener => listener(event));
  };

  private requestHistoryStep(fingerCount: number): void {
    if (this.getSettings().isReadOnly) return;
    if (fingerCount === 2) this.emitEvent({ type: 'undoRequested' });
    if (fingerCount === 3) this.emitEvent({ type: 'redoRequested' });
  }

  private beginToolDrag(start: PointerInput): Drag {
    if (start.kind === 'stylus') this.emitEvent({ type: 'stylusDetected' });
    const settings = this.getSettings();
    const tool = settings.isReadOnly ? PRESS_TOOL : TOOLS[settings.tool];
    if (tool.makesMarks && settings.isPenOnly && start.kind === 'finger') {
      return { end: () => this.emitEvent({ type: 'fingerIgnored' }) };
    }

    const viewport = this.viewport.getViewport();
    const constrainPoint = this.createConstraint(tool, start, (settings.style.size * viewport.scale) / 2);
    const toSample = (input: PointerInput): StrokeSample => ({
      ...toPagePoint(viewport, constrainPoint(input)),
      pressure: input.pressure,
      timeMs: input.timeMs,
    });
    const context = { document: this.document, settings, viewScale: viewport.scale, emitEvent: this.emitEvent };
    const gesture = tool.beginGesture(context, toSample(start));
    this.setGesture(gesture);
    this.emitEvent({ type: 'toolStarted' });
    return {
      makesMarks: tool.makesMarks,
      move: input => {
        gesture.move?.(toSample(input));
        this.setGesture(gesture);
      },
      end: result => {
        this.setGesture(null);
        // The other hand can make the drawing read-only during a stroke.
        if (tool.makesMarks && this.getSettings().isReadOnly) gesture.cancel?.();
        else gesture.end(result);
        if (!settings.isReadOnly) this.emitEvent({ type: 'toolUsed', tool: settings.tool });
      },
      cancel: () => {
        this.setGesture(null);
        gesture.cancel?.();
      },
    };
  }

  private createConstraint(tool: Tool, start: Point, strokeRadius: number): (point: Point) => Point {
    const ruler = this.ruler.getRuler();
    const startsAtEdge = tool.followsRuler && ruler !== null && hitTestRuler(ruler, start) === 'edge';
    return startsAtEdge ? createEdgeProjection(ruler, start, strokeRadius) : point => point;
  }

  private setGesture(gesture: ToolGesture | null): void {
    this.gesture = gesture;
    this.emitEvent({ type: 'frameChanged' });
  }
}
