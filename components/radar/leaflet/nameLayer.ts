import * as L from 'leaflet';

import { MARKER_SIZE } from '@/components/radar/mapContract';
import type { Theme } from '@/components/ui/theme';
import { TYPE, TYPEFACE } from '@/components/ui/tokens';

import { CITIES, type NamedSpot } from './cities';

type Colors = Pick<Theme['colors'], 'ink' | 'muted' | 'paper'>;

const PLACE_LOOK = { dot: MARKER_SIZE, type: TYPE.caption, tone: 'ink' } as const;
const CITY_LOOK = { dot: 8, type: TYPE.label, tone: 'muted' } as const;
type Look = typeof PLACE_LOOK | typeof CITY_LOOK;

const WIDEST_NAME = 140;
/** Of a letter, to its height: near enough to keep names apart without measuring them. */
const LETTER_WIDTH = 0.6;

function styled(css: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement('div');
  element.style.cssText = css;
  element.append(...children);
  return element;
}

function namedDot(
  { name, lat, lon }: NamedSpot,
  { dot, type, tone }: Look,
  colors: Colors,
): L.Marker {
  const halo = Array(6).fill(`0 0 2px ${colors.paper}`).join();
  const html = styled(
    `display:flex;align-items:center;width:max-content;height:${dot}px;color:${colors[tone]}`,
    styled(
      `box-sizing:border-box;width:${dot}px;height:${dot}px;border-radius:50%;
      background:currentColor;border:2px solid ${colors.paper}`,
    ),
    styled(
      `font:${type.size}px/${type.line}px ${TYPEFACE};text-shadow:${halo};padding:0 3px;
      max-width:${WIDEST_NAME}px;overflow:hidden;white-space:nowrap;text-overflow:ellipsis`,
      name,
    ),
  );
  html.ariaHidden = 'true';
  return L.marker([lat, lon], {
    icon: L.divIcon({ html, className: '', iconSize: [dot, dot] }),
    interactive: false,
    keyboard: false,
  });
}

function roomFor(map: L.Map, { name, lat, lon }: NamedSpot, { dot, type }: Look): L.Bounds {
  const at = map.latLngToContainerPoint([lat, lon]);
  const width = Math.min(name.length * type.size * LETTER_WIDTH, WIDEST_NAME);
  return L.bounds(at.subtract([dot, type.line * 0.6]), at.add([dot + width, type.line * 0.6]));
}

/** The place's marker, and every city in view whose name has room, the largest first. */
export class NameLayer extends L.LayerGroup {
  constructor(
    private readonly place: NamedSpot,
    private readonly colors: Colors,
  ) {
    super();
    this.on('add', () => this.arrange());
  }

  override getEvents(): Record<string, L.LeafletEventHandlerFn> {
    return { moveend: () => this.arrange() };
  }

  private arrange(): void {
    const view = L.bounds([0, 0], this._map.getSize());
    const taken = [roomFor(this._map, this.place, PLACE_LOOK)];
    this.clearLayers().addLayer(namedDot(this.place, PLACE_LOOK, this.colors));
    for (const city of CITIES) {
      const room = roomFor(this._map, city, CITY_LOOK);
      if (!view.contains(room) || taken.some((other) => other.overlaps(room))) continue;
      taken.push(room);
      this.addLayer(namedDot(city, CITY_LOOK, this.colors));
    }
  }
}
