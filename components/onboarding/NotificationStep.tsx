import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import { WordButton } from '@/components/ui/WordButton';
import { useNotificationAccess } from '@/contexts/notifications';

import { StepPage } from './StepPage';

const STORY = {
  title: 'Hear it first',
  lead: 'Let tornado, storm, flood, freeze and heat warnings come to you.',
};

export function NotificationStep(): ReactNode {
  const { permission, ask, openSettings } = useNotificationAccess();
  const [passed, setPassed] = useState(false);
  const done = passed || permission === 'granted';
  // Home takes this screen's place, so that Back never returns to these steps.
  useFocusEffect(useCallback(() => (done ? router.dismissTo('/') : undefined), [done]));

  const pass = (): void => setPassed(true);
  function allow(): void {
    // Home does not wait for the prompt, which may never be answered.
    void ask();
    pass();
  }

  if (permission === 'granted') return null;
  if (permission === 'denied') {
    return (
      <StepPage
        {...STORY}
        reason="Notifications are turned off for Fairbell. Until you allow them, alerts show only in the app."
      >
        <WordButton label="Continue" onPress={pass} />
        {openSettings && <WordButton label="Open settings" tone="muted" onPress={openSettings} />}
      </StepPage>
    );
  }
  return (
    <StepPage
      {...STORY}
      reason="Fairbell notifies you of official alerts for your places, and of alerts you set. Nothing else."
    >
      <WordButton label="Allow notifications" onPress={allow} />
      <WordButton label="Not now" tone="muted" onPress={pass} />
    </StepPage>
  );
}
