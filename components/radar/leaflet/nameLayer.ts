import * as L from 'leaflet';

import { MARKER_SIZE } from '@/components/radar/mapContract';
import type { Theme } from '@/components/ui/theme';
import { SPACE, TYPE, TYPEFACE } from '@/components/ui/tokens';
import type { Position } from '@/core/places';

import cities from './cities.json';
import { LOCAL_ZOOM } from './outlines';

interface NamedSpot extends Position {
  name: string;
}

type Colors = Pick<Theme['colors'], 'ink' | 'muted' | 'paper'>;

const PLACE_LOOK = { dot: MARKER_SIZE, type: TYPE.caption, tone: 'ink' } as const;
const CITY_LOOK = { dot: 8, type: TYPE.label, tone: 'muted' } as const;
type Look = typeof PLACE_LOOK | typeof CITY_LOOK;

const WIDEST_NAME = 140;
const ZOOM_BUTTONS = L.point(2 * SPACE.touch + 16, SPACE.touch + 4);
/** A name is drawn again at each of these offsets in the ground's colour, to read over a storm. */
const HALO = [-1.5, 0, 1.5].flatMap((x) => [-1.5, 0, 1.5].map((y) => `${x}px ${y}px 1px`));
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
  const halo = HALO.map((offset) => `${offset} ${colors.paper}`).join();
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
  const clear = type.line * (map.getZoom() < LOCAL_ZOOM ? 1.6 : 0.6);
  return L.bounds(at.subtract([dot, clear]), at.add([dot + width, clear]));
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
    const corner = this._map.getSize();
    const view = L.bounds([0, 0], corner);
    const taken = [
      roomFor(this._map, this.place, PLACE_LOOK),
      L.bounds(corner.subtract(ZOOM_BUTTONS), corner),
    ];
    this.clearLayers().addLayer(namedDot(this.place, PLACE_LOOK, this.colors));
    for (const city of cities) {
      const room = roomFor(this._map, city, CITY_LOOK);
      if (!view.contains(room) || taken.some((other) => other.overlaps(room))) continue;
      taken.push(room);
      this.addLayer(namedDot(city, CITY_LOOK, this.colors));
    }
  }
}
