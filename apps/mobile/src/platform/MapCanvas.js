import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

// Leaves room for the pins at an area's edges.
const ROOM = 1.4;
const NARROWEST_DEGREES = 0.002;
const CENTRED = { x: 0.5, y: 0.5 };
const DRAWING_MS = 500;

const STILL = { liteMode: true, scrollEnabled: false, zoomEnabled: false, pointerEvents: 'none' };

const toRegion = ({ south, west, north, east }) => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: Math.min(180, Math.max(NARROWEST_DEGREES, (north - south) * ROOM)),
  longitudeDelta: Math.min(360, Math.max(NARROWEST_DEGREES, (east - west) * ROOM)),
});

const toArea = ({ latitude, longitude, latitudeDelta, longitudeDelta }) => ({
  south: latitude - latitudeDelta / 2,
  north: latitude + latitudeDelta / 2,
  // Android gives a negative width across the date line.
  west: longitude - Math.abs(longitudeDelta) / 2,
  east: longitude + Math.abs(longitudeDelta) / 2,
});

/**
 * A map that fills its parent and holds MapMarkers. It moves to each new `area` that it is given,
 * and tells `onAreaChange` what is in view whenever it comes to rest. A `still` one is a picture.
 */
export function MapCanvas({ area, label, still, onAreaChange, children }) {
  const map = useRef(null);
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (isReady) map.current.animateToRegion(toRegion(area));
  }, [isReady, area]);

  async function begin() {
    setReady(true);
    if (!onAreaChange) return;
    const { southWest, northEast } = await map.current.getMapBoundaries();
    onAreaChange({
      south: southWest.latitude,
      west: southWest.longitude,
      north: northEast.latitude,
      east: northEast.longitude,
    });
  }

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(area)}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={begin}
      onRegionChangeComplete={(region) => onAreaChange?.(toArea(region))}
      {...(still && STILL)}
    >
      {children}
    </MapView>
  );
}

/** Its children are centred on the position. They change only together with the `label`. */
export function MapMarker({ lat, lng, label, onPress, children }) {
  // Android copies a marker's picture at every frame for as long as it is tracked.
  const [drawnLabel, setDrawnLabel] = useState(null);
  useEffect(() => {
    const timer = setTimeout(setDrawnLabel, DRAWING_MS, label);
    return () => clearTimeout(timer);
  }, [label]);

  return (
    <Marker
      accessible
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTRED}
      zIndex={onPress ? 1 : 0}
      tracksViewChanges={drawnLabel !== label}
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}
