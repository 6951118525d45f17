import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { IconAction } from '@/components/ui/IconButton';
import { useTheme } from '@/components/ui/theme';
import { WordButton } from '@/components/ui/WordButton';
import { usePlaceActions, usePlaces } from '@/contexts/places';
import type { Place } from '@/core/places';

interface Props {
  place: Place;
  onRename(): void;
  onDelete(): void;
}

/** Everything that can be done to a place, with a button for each gesture. */
export function PlaceOptions({ place, onRename, onDelete }: Props): ReactNode {
  const { colors } = useTheme();
  const places = usePlaces();
  const { move } = usePlaceActions();
  const index = places.indexOf(place);

  const moveTo = (to: number): Pick<IconAction, 'disabled' | 'onPress'> => ({
    disabled: !places[to],
    onPress() {
      move(place.id, to);
      AccessibilityInfo.announceForAccessibility(`Moved to ${to + 1} of ${places.length}`);
    },
  });
  const moves: IconAction[] = [
    { icon: 'arrow-upward', label: 'Move up', ...moveTo(index - 1) },
    { icon: 'arrow-downward', label: 'Move down', ...moveTo(index + 1) },
  ];
  const options: IconAction[] = [
    { icon: 'edit', label: 'Rename', onPress: onRename },
    {
      icon: 'swap-horiz',
      label: 'Change place',
      onPress: () => router.push({ pathname: '/add-location', params: { replace: place.id } }),
    },
    ...(places.length > 1 ? moves : []),
    { icon: 'delete-outline', label: 'Delete', onPress: onDelete },
  ];
  return (
    <View style={[styles.options, { borderColor: colors.hairline }]}>
      {options.map((option) => (
        <WordButton key={option.label} size="body" {...option} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: 14, marginRight: 16, borderTopWidth: 1, borderBottomWidth: 1 },
});
