import '@battigia/map/styles.css';
import { usePublicOptions } from '@battigia/app-kit';
import { L, createBaseMap } from '@battigia/map';
import { SECOND, cornersOf } from '@battigia/rules';
import { space } from '@battigia/theme';
import { createContext, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton } from '../ui';

// Close enough to tell neighbouring beaches apart, with tiles or without.
const OPTIONS = { maxZoom: 18, zoomSnap: 0.25, trackResize: false, worldCopyJump: true };
const STILL = {
  dragging: false,
  touchZoom: false,
  doubleClickZoom: false,
  scrollWheelZoom: false,
  boxZoom: false,
  keyboard: false,
};
const ROOM = { padding: [space.xxl, space.xxl] };

// With no streets to show, a picture says more by showing the region.
const REGION = { maxZoom: 6 };

const LeafletMap = createContext(null);

function areaOf(map) {
  const view = map.getBounds();
  return {
    south: view.getSouth(),
    west: view.getWest(),
    north: view.getNorth(),
    east: view.getEast(),
  };
}

export function MapCanvas(props) {
  const { data, isFetched } = usePublicOptions();
  return isFetched && <Canvas key={data?.mapTilesUrl} tiles={data} {...props} />;
}

function Canvas({ tiles, area, label, still, onAreaChange, children }) {
  const frame = useRef(null);
  const [map, setMap] = useState(null);
  const report = useEffectEvent((moved) => onAreaChange?.(areaOf(moved)));
  const create = useEffectEvent(() => {
    const { mapTilesUrl, mapTilesCredit } = tiles ?? {};
    const picture = still && { ...STILL, ...(!mapTilesUrl && REGION) };
    const options = { mapTilesUrl, mapTilesCredit, ...OPTIONS, ...picture };
    return createBaseMap(frame.current, options).fitBounds(cornersOf(area), {
      ...ROOM,
      animate: false,
    });
  });

  useEffect(() => {
    const created = create();
    created.on('moveend', () => report(created));
    created.whenReady(() => setMap(created));
    report(created);

    // A screen that lies under another measures nothing, yet must keep its view.
    const sizing = new ResizeObserver(
      ([{ contentRect }]) => contentRect.width && created.invalidateSize(),
    );
    sizing.observe(frame.current);
    return () => {
      sizing.disconnect();
      // Leaflet throws when it is removed in the middle of a zoom.
      setTimeout(() => created.remove(), SECOND);
    };
  }, []);

  useEffect(() => {
    map?.fitBounds(cornersOf(area), ROOM);
  }, [map, area]);

  return (
    <>
      <View ref={frame} role="group" aria-label={label} style={StyleSheet.absoluteFill} />
      {map && <LeafletMap value={map}>{children}</LeafletMap>}
      {map && !still && <ZoomButtons map={map} />}
    </>
  );
}

function ZoomButtons({ map }) {
  const { t } = useTranslation();
  return (
    <View style={styles.zoom}>
      <IconButton
        kind="floating"
        icon="plus"
        label={t('map.zoomIn')}
        onPress={() => map.zoomIn()}
      />
      <IconButton
        kind="floating"
        icon="minus"
        label={t('map.zoomOut')}
        onPress={() => map.zoomOut()}
      />
    </View>
  );
}

export function MapMarker({ lat, lng, label, onPress, children }) {
  const map = use(LeafletMap);
  const [holder] = useState(() => document.createElement('div'));
  const interactive = Boolean(onPress);

  useEffect(() => {
    const icon = L.divIcon({ html: holder, className: '', iconSize: [0, 0] });
    const options = { icon, interactive, keyboard: false, zIndexOffset: interactive ? 1000 : 0 };
    const marker = L.marker([lat, lng], options).addTo(map);
    return () => marker.remove();
  }, [map, holder, lat, lng, interactive]);

  // A drag that starts on a pin also ends on it, and the browser calls that a click.
  const press = ({ detail: clicks }) => !(clicks && map.dragging.moved()) && onPress();

  return createPortal(
    interactive ? (
      <Pressable
        role="button"
        aria-label={label}
        onPress={press}
        style={({ pressed }) => [styles.marker, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
    ) : (
      <View role="img" aria-label={label} style={styles.marker}>
        {children}
      </View>
    ),
    holder,
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', left: space.md, bottom: space.xl, gap: space.sm },
  marker: { position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' },
  pressed: { opacity: 0.7 },
});
