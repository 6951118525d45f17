import type { Standing } from '@/core/install';
import { toIso } from '@/core/time/durations';
import type { Store } from '@/server/store';
import type { InstallRow } from '@/server/store/installs';

/** What the phone sent, with what the server has made of it. */
export function standingOf(store: Store, install: InstallRow): Standing {
  const state = store.installs.state(install.pk);
  const places = new Map(store.places.of(install.pk).map((row) => [row.id, row]));
  const alerts = new Map(store.alerts.of(install.pk).map((row) => [row.id, row]));
  const cells = new Set([...alerts.values()].map(({ cell }) => cell));
  const checks = [...cells].flatMap((cell) => store.checks.ofCell(cell)?.checkedAt ?? []);

  return {
    revision: state.revision,
    tier: install.tier,
    tierExpiresAt: install.tier === 'free' ? null : toIso(install.tierExpiresAt),
    checkedAt: checks.length ? toIso(Math.min(...checks)) : null,
    locations: state.locations.map((place) => {
      const row = places.get(place.id);
      const [gridId = null, x, y] = row?.cell?.split(/[/,]/) ?? [];
      return {
        ...place,
        gridId,
        gridX: x ? Number(x) : null,
        gridY: y ? Number(y) : null,
        timeZone: row?.timeZone ?? null,
        readOnly: !row?.active,
      };
    }),
    alerts: state.alerts.map((alert) => {
      const row = alerts.get(alert.id);
      return {
        ...alert,
        state: row?.state ?? 'suspended',
        lastTriggeredAt: toIso(row?.triggeredAt ?? null),
      };
    }),
  };
}
