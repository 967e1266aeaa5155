import { useSetAtom } from 'jotai';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useAccount } from '@/platform/account';
import { useFlags } from '@/platform/api/service-config';
import { locate } from '@/platform/location';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { around } from '@/ui/map';
import { Statement } from '@/ui/notices';
import { Text } from '@/ui/text';
import { floating, GUTTER, radius, themed, useWide } from '@/ui/theme';
import { hereAtom } from '../listings/here';
import { homeCity } from '../places/home-city';
import { ResultsList } from './results-list';
import { ResultsMap } from './results-map';
import { SearchBar } from './search-bar';
import { ARGENTINA, CITY_VIEW, countFilters, type Filters, framing, toSearch } from './search-state';
import { useResults } from './use-results';
import { useViewport } from './use-viewport';

function Explore(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useWide();
  const hasMap = useFlags().exploreMap;
  const setHere = useSetAtom(hereAtom);
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [prefersList, setPrefersList] = useState(false);
  const { focus, visible, lastSeen, show, onMove } = useViewport();
  const [isLost, setLost] = useState(false);

  // A text or an area is looked for everywhere; otherwise the list shows what the map does.
  const search = toSearch(useDebounce(text, 200)[0], filters);
  const followsMap = !search.q && !filters.area;
  const results = useResults(followsMap ? { ...search, bounds: visible } : search);

  const goNear = async (ask: boolean): Promise<void> => {
    const here = await locate({ ask });
    setHere(here);
    setLost(ask && !here);
    if (here || ask) show(here ? around(here, CITY_VIEW / 2) : around(homeCity(), CITY_VIEW));
  };
  const startNear = useEffectEvent(() => void goNear(false));
  useEffect(() => startNear(), []);

  const found = followsMap
    ? []
    : [...results.events.items, ...results.venues.items].flatMap(({ location }) => location.position ?? []);
  const frame = found.length > 0 ? JSON.stringify(framing(found, 0.01)) : null;
  const showFrame = useEffectEvent((bounds: string) => show(JSON.parse(bounds)));
  useEffect(() => void (frame && showFrame(frame)), [frame]);

  const narrow = (nextText: string, nextFilters: Filters): void => {
    setText(nextText);
    setFilters(nextFilters);
    if (nextText !== '' || countFilters(nextFilters) > 0) setPrefersList(true);
  };
  const isFiltered = text !== '' || countFilters(filters) > 0;
  const whenEmpty = (
    <Statement
      icon="search"
      title={t('explore.none')}
      text={t(isFiltered ? 'explore.noneHelp' : 'explore.noneHere')}
    >
      {isFiltered && <Button label={t('explore.clear')} onPress={() => narrow('', {})} />}
      {followsMap && (
        <Button look="plain" label={t('explore.wholeCountry')} onPress={() => show(ARGENTINA)} />
      )}
    </Statement>
  );
  const showsList = prefersList || !hasMap;
  const list = <ResultsList results={results} whenEmpty={whenEmpty} />;
  const map = (
    <Column grow>
      <ResultsMap search={search} focus={focus} visible={visible} onFocus={show} onMove={onMove} />
      <View style={styles.nearMe}>
        <IconButton icon="locate" ground="surface" label={t('explore.nearMe')} onPress={() => goNear(true)} />
      </View>
    </Column>
  );
  const toggle = (): void => {
    // The map is drawn anew, and should open where it was left.
    if (showsList) show(lastSeen);
    setPrefersList(!showsList);
  };

  return (
    <Row gap={0} grow style={{ alignItems: 'stretch', justifyContent: 'center' }}>
      <Column style={isWide ? styles.side : { flex: 1 }}>
        <SearchBar
          text={text}
          filters={filters}
          onText={(typed) => narrow(typed, filters)}
          onFilters={(chosen) => narrow(text, chosen)}
        />
        {isLost && (
          <Text role="status" kind="small" color="muted" style={styles.lost}>
            {t('explore.noLocation', { city: homeCity().name })}
          </Text>
        )}
        {isWide || showsList ? list : map}
        {!isWide && hasMap && (
          <View style={styles.toggle}>
            <Button
              small
              icon={showsList ? 'map' : 'list'}
              label={t(showsList ? 'editor.map' : 'explore.list')}
              onPress={toggle}
            />
          </View>
        )}
      </Column>
      {isWide && hasMap && map}
    </Row>
  );
}

/** It starts over when the profile's city changes. */
export function ExploreScreen(): ReactNode {
  return <Explore key={useAccount()?.user.city.lat} />;
}

const useStyles = themed((colors) => ({
  side: { width: 420, paddingTop: 12 },
  lost: { paddingHorizontal: GUTTER, paddingBottom: 10, flexShrink: 0 },
  toggle: {
    ...floating,
    position: 'absolute',
    bottom: 44,
    alignSelf: 'center',
    backgroundColor: colors.paper,
    borderRadius: radius.control,
  },
  nearMe: { ...floating, position: 'absolute', right: 12, bottom: 44, borderRadius: radius.round },
}));
