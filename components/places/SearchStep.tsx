import { openSettings } from 'expo-linking';
import { useRef, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  ActivityIndicator,
  Platform,
  StyleSheet,
  View,
  type ScrollView,
  type TextInput,
} from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { LineField } from '@/components/ui/LineField';
import { RailScroll } from '@/components/ui/RailScroll';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/components/ui/theme';
import { WordButton } from '@/components/ui/WordButton';
import { usePlaceCheck, type Candidate, type PlaceSource } from '@/contexts/placeCheck';
import { usePlaceSearch } from '@/contexts/placeSearch';
import { QUERY_LIMIT } from '@/core/placeSearch';
import { TROUBLE_WORDS, type PlaceTrouble } from '@/core/placeTrouble';

import { FoundPlaces } from './FoundPlaces';
import { Remark } from './Remark';

/** What the position button needs to stay on one line. */
const FULL_LABEL_WIDTH = 290;

interface Props {
  title: string;
  text: string;
  trouble: PlaceTrouble | null;
  onText(text: string): void;
  onTrouble(trouble: PlaceTrouble | null): void;
  onFit(candidate: Candidate): void;
}

/** Finds a place, by search or by the phone's position. */
export function SearchStep({ title, text, trouble, onText, onTrouble, onFit }: Props): ReactNode {
  const { colors, contentWidth, gutter, largeText } = useTheme();
  const field = useRef<TextInput>(null);
  const list = useRef<ScrollView>(null);
  const search = usePlaceSearch(text);
  const { checking, check, abandon } = usePlaceCheck(onFit, (met) => {
    onTrouble(met);
    list.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(TROUBLE_WORDS[met].title);
  });

  function type(next: string): void {
    abandon();
    onTrouble(null);
    onText(next);
  }

  function clear(): void {
    type('');
    field.current?.focus();
  }

  function choose(source: PlaceSource): void {
    if (source === checking) return;
    onTrouble(null);
    check(source);
  }

  function chooseOnlyResult(): void {
    const [first, ...others] = search.findings?.places ?? [];
    if (first && others.length === 0 && !search.searching) choose(first);
  }

  const isTight = largeText || contentWidth < FULL_LABEL_WIDTH;
  const positionLabel = isTight ? 'My position' : 'Use my current position';
  const positionButton = (
    <WordButton
      icon="my-location"
      size={largeText ? 'body' : 'row'}
      label={checking === 'position' ? 'Finding you…' : positionLabel}
      aria-busy={checking === 'position'}
      onPress={() => choose('position')}
    />
  );
  const trailing = text !== '' && (
    <View style={styles.trailing}>
      {search.searching && <ActivityIndicator color={colors.muted} aria-label="Searching" />}
      <IconButton icon="close" label="Clear" onPress={clear} />
    </View>
  );
  return (
    <Screen title={title} footer={positionButton}>
      <View style={{ paddingHorizontal: gutter }}>
        <LineField
          ref={field}
          bare
          autoFocus
          label="Search for a place"
          placeholder={largeText ? 'Town or ZIP' : 'Town or ZIP code'}
          autoComplete="off"
          enterKeyHint="search"
          maxLength={QUERY_LIMIT}
          value={text}
          onChangeText={type}
          // A phone hides its keyboard to show the results. A browser would only lose the focus.
          blurOnSubmit={Platform.OS !== 'web'}
          onSubmitEditing={chooseOnlyResult}
          trailing={trailing}
        />
      </View>
      <RailScroll ref={list} contentContainerStyle={styles.list}>
        {trouble && <Remark {...TROUBLE_WORDS[trouble]} />}
        {trouble === 'noPosition' && Platform.OS !== 'web' && (
          <WordButton size="body" label="Open settings" onPress={() => void openSettings()} />
        )}
        <FoundPlaces search={search} checking={checking} onChoose={choose} />
      </RailScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  list: { paddingTop: 20, gap: 20 },
});
