import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Setting } from '@/components/ui/Setting';
import { useToast } from '@/components/ui/Toasts';
import { Words } from '@/components/ui/Words';
import { useNotificationAccess } from '@/contexts/notifications';
import { usePreference } from '@/contexts/preferences';
import { categorySchema } from '@/core/hazards/categories';
import { MISSING } from '@/core/text';

const PERMISSION_WORDS = { granted: 'On', denied: 'Off', unasked: 'Turn on' };

function categoryWords(count: number): string {
  const all = categorySchema.options.length;
  if (count === 0) return 'All muted';
  return count === all ? 'All categories' : `${count} of ${all} categories`;
}

/** Whether Fairbell may notify, and of which official alerts. */
export function NotificationSettings(): ReactNode {
  const toast = useToast();
  const { permission, ask, openSettings } = useNotificationAccess();
  const [categories] = usePreference('officialCategories');
  const isOff = permission === 'denied' || permission === 'unasked';

  function changePermission(): void {
    if (permission === 'unasked') void ask();
    else if (openSettings) void openSettings();
    else
      toast({
        title: 'Your browser decides this',
        body: 'Change it in this site’s settings, beside the address bar.',
      });
  }

  return (
    <>
      <View>
        <Setting
          caption="Notifications"
          value={permission ? PERMISSION_WORDS[permission] : MISSING}
          tone={isOff ? 'accent' : 'ink'}
          onPress={changePermission}
        />
        {isOff && (
          <Words size="caption" tone="muted">
            Warnings can’t reach you while Fairbell is closed.
          </Words>
        )}
      </View>
      <Setting
        caption="Official alerts"
        value={categoryWords(categories.length)}
        tone={categories.length ? 'ink' : 'accent'}
        onPress={() => router.push('/categories')}
      />
    </>
  );
}
