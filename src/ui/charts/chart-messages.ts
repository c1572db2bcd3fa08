// What the app and the chart page say to each other, as JSON. The page draws; it knows no names.

export type Point = [longitude: number, latitude: number];

export interface MapDrawing {
  kind: 'map';
  home: Point | null;
  /** `weight` is a country's bytes as a share of the heaviest one's. */
  destinations: { code: string; point: Point; weight: number }[];
  selected: string | null;
  colors: Record<'land' | 'border' | 'reached' | 'arc' | 'selected' | 'home', string>;
}

export interface DonutDrawing {
  kind: 'donut';
  slices: { id: string; value: number; color: string }[];
  emptyColor: string;
}

export interface BarsDrawing {
  kind: 'bars';
  columns: string[];
  stacks: { values: readonly number[]; color: string }[];
  top: number;
  /** Labels at even steps from zero to `top`. */
  ticks: string[];
  selected: number | null;
  colors: Record<'label' | 'line', string>;
}

export type Drawing = MapDrawing | DonutDrawing | BarsDrawing;

export interface ToChartPage {
  drawing: Drawing;
  animated: boolean;
}

/** A tap's `target` is a country code, or the position of a column. */
export type FromChartPage = { type: 'ready' } | { type: 'tap'; target: string };
