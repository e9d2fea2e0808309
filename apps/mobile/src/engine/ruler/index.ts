export { drawRuler } from './drawRuler';
export {
  createEdgeProjection,
  getRulerDegrees,
  hitTestRuler,
  ROTATION_HANDLE_OFFSET,
  RULER_THICKNESS,
  type Ruler,
} from './ruler';
export { RulerController } from './RulerController';
