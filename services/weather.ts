import type { CellForecast } from '@/core/forecast/fields';
import type { HalfDay, HourPoint } from '@/core/forecast/schema';
import type { HazardMessage } from '@/core/hazards/schema';
import type { Point, Position } from '@/core/places';

export interface IssuedHours {
  issuedAt: number;
  hours: HourPoint[];
}

export interface IssuedHalves {
  issuedAt: number;
  halves: HalfDay[];
}

/** Forecasts and official alerts. Every method rejects with a `Failure`. */
export interface WeatherService {
  point(position: Position): Promise<Point>;
  /** The raw grid's numbers, as columns for matching. */
  gridSeries(cell: string, near: Position, now: number): Promise<CellForecast>;
  /** The same numbers, with the rest of the grid, as hours for showing. */
  gridHours(cell: string, near: Position, now: number): Promise<IssuedHours>;
  hourly(cell: string): Promise<IssuedHours>;
  daily(cell: string): Promise<IssuedHalves>;
  hazardsAt(position: Position): Promise<HazardMessage[]>;
  nationalHazards(): Promise<HazardMessage[]>;
}
