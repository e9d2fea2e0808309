export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
/** Structurally an `SkRect`, so Skia accepts it as is. */
export type Rect = Point & Size;
/** A closed outline; the last point connects to the first. */
export type Polygon = readonly Point[];
