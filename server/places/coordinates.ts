import { positionSchema, type Position } from '@/core/places';

const DEGREES = String.raw`([-+]?\d{1,3}(?:\.\d*)?)\s*°?\s*`;
const PAIR = new RegExp(String.raw`^\(?${DEGREES}([ns])?[\s,;]+${DEGREES}([ew])?\)?$`, 'i');
const WITH_MINUTES = /(\d+)\s*°\s*([\d.]+)\s*['′’]\s*(?:([\d.]+)\s*["″”])?/g;

function inDecimals(_whole: string, degrees: string, minutes: string, seconds = '0'): string {
  return (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600).toFixed(4);
}

function signed(degrees: string | undefined, side = ''): number {
  return /[sw]/i.test(side) ? -Math.abs(Number(degrees)) : Number(degrees);
}

/** Reads "39.74, -104.99", and what a map gives to paste: 39°44'24"N 104°59'24"W. */
export function positionIn(text: string): Position | undefined {
  const plain = text
    .replace(/[−–]/g, '-')
    .replace(WITH_MINUTES, inDecimals)
    .replace(/^([ns]) ?([\d.]+)[°\s,]+([ew]) ?([\d.]+)°?$/i, '$2$1 $4$3');
  const [, lat, northSouth, lon, eastWest] = PAIR.exec(plain) ?? [];
  return positionSchema.safeParse({ lat: signed(lat, northSouth), lon: signed(lon, eastWest) })
    .data;
}
