import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Page } from '@/components/ui/Page';
import { Spread } from '@/components/ui/Spread';
import { WordButton } from '@/components/ui/WordButton';
import { useAlertActions, useCustomAlerts } from '@/contexts/alerts';
import { useAlertRoom, useOffer } from '@/contexts/holdings';
import { useNotificationAccess } from '@/contexts/notifications';
import { useActiveIds } from '@/contexts/tier';
import { silenceWarning, twinWarning } from '@/core/alerts/editorWords';
import type { AlertTerms } from '@/core/alerts/form';
import type { CustomAlert } from '@/core/alerts/schema';
import { editRearms } from '@/core/alerts/states';
import { ALERTS_FULL } from '@/core/planWords';

import { AlertFields } from './AlertFields';
import { DeleteAlert } from './DeleteAlert';
import { DiscardGuard } from './DiscardGuard';
import { Hint } from './Hint';
import { Preview } from './Preview';
import { useAlertForm } from './useAlertForm';
import { useHeldAlerts } from './useHeldAlerts';

export interface Subject {
  /** What the fields start from. */
  opening: AlertTerms;
  /** Absent for a new alert. */
  saved?: CustomAlert;
}

/** Over the limit a new alert can be tried on the forecast, but not saved. */
export function AlertEditor({ opening, saved }: Subject): ReactNode {
  const editing = useAlertForm(opening);
  const { form, place, typed, terms, changed } = editing;
  const others = useCustomAlerts().filter(({ id }) => id !== saved?.id);
  const { add, edit, remove } = useAlertActions();
  const { permission, ask } = useNotificationAccess();
  const held = useHeldAlerts().get(saved?.id ?? '');
  const active = useActiveIds();
  const roomForNew = useAlertRoom();
  const offer = useOffer('alerts');
  const [done, setDone] = useState(false);
  const room = saved || done ? 'open' : roomForNew;

  // Leaving waits for the render that lowers the guard.
  useEffect(() => {
    if (done) router.dismissTo('/alerts');
  }, [done]);

  function save(): void {
    if (!terms || done) return;
    setDone(true);
    if (saved) return edit(saved.id, terms);
    add(terms);
    if (permission === 'unasked') void ask();
  }

  function deleteAlert({ id }: CustomAlert): void {
    setDone(true);
    remove(id);
  }

  function caveat(): string | null {
    if (room !== 'open') return room === 'full' ? ALERTS_FULL : offer.headline;
    if (done) return null;
    const silence = saved && silenceWarning(saved, active.alerts.has(saved.id));
    return silence ?? (terms && twinWarning(terms, others));
  }

  const mainAction =
    room === 'needsPlan'
      ? { label: 'See plans', onPress: () => router.push('/paywall?limit=alerts') }
      : { label: 'Save', onPress: save, disabled: !terms || room === 'full' };
  const footer = (
    <>
      <Hint warns>{caveat()}</Hint>
      <Spread>
        {saved && <DeleteAlert alert={saved} onDelete={() => deleteAlert(saved)} />}
        <WordButton {...mainAction} style={styles.mainAction} />
      </Spread>
    </>
  );
  const announced =
    held?.state === 'triggered' && !editRearms(held, { ...held, ...saved, ...terms });
  return (
    <Page title={saved ? 'Edit alert' : 'New alert'} footer={footer}>
      <AlertFields editing={editing} />
      {place && (
        <Preview form={form} threshold={typed.threshold} place={place} announced={announced} />
      )}
      <DiscardGuard unsaved={changed && !done} />
    </Page>
  );
}

const styles = StyleSheet.create({ mainAction: { marginLeft: 'auto' } });
