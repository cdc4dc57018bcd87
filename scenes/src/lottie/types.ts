/** The subset of the Lottie format that iOS, Android and the web render alike. Field names are the format's own. */
export interface LottieKeyframe {
  /** Frame. */
  t: number;
  /** Value. */
  s: number[];
  /** Easing handles towards the next keyframe; absent on the last keyframe and when `h` (hold) is set. */
  o?: { x: number; y: number };
  i?: { x: number; y: number };
  h?: 1;
}

export type StaticProperty<Value> = { a: 0; k: Value };
export type Property = StaticProperty<number | number[]> | { a: 1; k: LottieKeyframe[] };

/** Anchor, position, scale (percent), rotation and opacity (percent). */
export type Transform = Record<'a' | 'p' | 's' | 'r' | 'o', Property>;

export interface PathShape {
  ty: 'sh';
  /** Closed flag, in handles, out handles and vertices. */
  ks: StaticProperty<{ c: boolean; i: number[][]; o: number[][]; v: number[][] }>;
}

interface Paint {
  o: StaticProperty<number>;
}

export interface FillShape extends Paint {
  ty: 'fl';
  /** 1 is nonzero and 2 is even-odd. */
  r: 1 | 2;
  c: StaticProperty<number[]>;
}

export interface GradientShape extends Paint {
  ty: 'gf';
  r: 1 | 2;
  /** 1 is linear and 2 is radial. */
  t: 1 | 2;
  s: StaticProperty<number[]>;
  e: StaticProperty<number[]>;
  h: StaticProperty<number>;
  a: StaticProperty<number>;
  /** `p` colour stops (offset, red, green, blue), optionally followed by `p` alpha stops (offset, alpha). */
  g: { p: number; k: StaticProperty<number[]> };
}

export interface StrokeShape extends Paint {
  ty: 'st';
  /** 1 is a butt cap and 2 is a round cap. */
  lc: 1 | 2;
  lj: 2;
  w: StaticProperty<number>;
  c: StaticProperty<number[]>;
}

export interface TrimShape {
  ty: 'tm';
  m: 1;
  s: Property;
  e: Property;
  o: StaticProperty<number>;
}

export type TransformShape = { ty: 'tr' } & Transform;
export type GroupShape = { ty: 'gr'; it: Shape[] };
export type Shape = GroupShape | PathShape | FillShape | GradientShape | StrokeShape | TrimShape | TransformShape;

export const NULL_LAYER = 3;
export const SHAPE_LAYER = 4;

export interface Layer {
  ty: typeof NULL_LAYER | typeof SHAPE_LAYER;
  ind: number;
  parent?: number;
  ip: number;
  op: number;
  st: 0;
  sr: 1;
  ks: Transform;
  shapes?: GroupShape[];
}

export interface Animation {
  v: string;
  nm: string;
  fr: number;
  ip: number;
  op: number;
  w: number;
  h: number;
  assets: [];
  /** From front to back. */
  layers: Layer[];
  markers: { cm: string; tm: number; dr: number }[];
}
