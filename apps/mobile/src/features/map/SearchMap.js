import { sizes, space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { MapCanvas } from '../../platform/MapCanvas';
import { IconButton } from '../../ui';
import { useAskPosition, usePosition } from '../location/usePosition';
import { clusterPins } from './clusterPins';
import { MapStatus } from './MapStatus';
import { ClusterPin, PricePin, YouAreHere } from './Pins';
import { PinSheet } from './PinSheet';
import { usePins } from './usePins';
import { useWantedArea } from './useWantedArea';

/** Explore's map. The list's `search` tells it where to look, and stands in when pins do not load. */
export function SearchMap({ filter, search }) {
  const { t } = useTranslation();
  const { text, date, today } = filter;
  const width = Math.min(useWindowDimensions().width, sizes.column);
  const { position } = usePosition();
  const askPosition = useAskPosition();
  const [view, setView] = useState(null);
  const [sheet, setSheet] = useState(null);

  const found = search.data?.pages.flatMap((page) => page.items) ?? [];
  const wanted = useWantedArea({ text, found, isFresh: !search.isPlaceholderData, position });
  const query = usePins(filter, view);
  const known = query.data ?? { pins: query.isError ? found : [], groups: [] };
  const clusters = view ? clusterPins(known, view, width) : [];

  function open({ beaches, area }) {
    Keyboard.dismiss();
    if (beaches) setSheet({ beaches, visible: true });
    else wanted.show(area);
  }

  const goToTraveller = () =>
    askPosition.mutate(undefined, {
      onSuccess: (answer) => answer.position && wanted.showAround(answer.position),
    });

  return (
    <>
      <MapCanvas area={wanted.area} label={t('map.label')} onAreaChange={setView}>
        {position && <YouAreHere position={position} />}
        {clusters.map((cluster) =>
          cluster.count === 1 ? (
            <PricePin key={cluster.key} beach={cluster.beaches[0]} onPress={() => open(cluster)} />
          ) : (
            <ClusterPin
              key={cluster.key}
              cluster={cluster}
              isExact={cluster.isCounted || !date}
              onPress={() => open(cluster)}
            />
          ),
        )}
      </MapCanvas>
      <MapStatus query={query} date={date} onShowResults={wanted.showResults} />
      <IconButton
        kind="floating"
        icon="near-me"
        color="sea"
        label={t('map.nearMe')}
        disabled={askPosition.isPending}
        onPress={goToTraveller}
        style={styles.locate}
      />
      {sheet && (
        <PinSheet
          {...sheet}
          date={date}
          today={today}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  locate: { position: 'absolute', right: space.md, bottom: space.xl },
});
