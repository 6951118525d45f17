import type { HazardMessage } from '@/core/hazards/schema';

export interface Vtec {
  /** Office, phenomenon, significance and number: "KOAX.TO.W.0076". */
  hazardKey: string;
  ending: HazardMessage['ending'];
  isTest: boolean;
}

const ENDINGS: Record<string, HazardMessage['ending']> = {
  CAN: 'cancelled',
  UPG: 'cancelled',
  EXP: 'expiring',
};

/** Reads "/O.CON.KOAX.TO.W.0076.000000T0000Z-240521T2000Z/". Null if it is not such a line. */
export function readVtec(line: string): Vtec | null {
  const pattern = /^\/?([OTEX])\.([A-Z]{3})\.([A-Z0-9]{4}\.[A-Z]{2}\.[A-Z]\.\d{4})\./;
  const [, productClass, action = '', hazardKey] = pattern.exec(line.trim()) ?? [];
  if (!hazardKey) return null;
  return { hazardKey, ending: ENDINGS[action] ?? null, isTest: productClass === 'T' };
}
