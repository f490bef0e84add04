import 'leaflet/dist/leaflet.css';
import { usePublicOptions } from '@battigia/app-kit';
import { L, createBaseMap } from '@battigia/map';
import { logoSvg } from '@battigia/theme';
import { ActionIcon } from '@mantine/core';
import { mdiMinus, mdiPlus } from '@mdi/js';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui';
import classes from './PositionMap.module.css';

const PIN = L.divIcon({ html: logoSvg(), iconSize: 36, className: classes.pin });
const ZOOM_AT_PIN = { coast: 8, tiles: 15 };
const ZOOM_PER_CLICK = 2;

export function PositionMap(props) {
  const { data, isLoading } = usePublicOptions();
  return !isLoading && <PinnedMap key={data?.mapTilesUrl} {...data} {...props} />;
}

function PinnedMap({ lat, lng, onPick, mapTilesUrl, mapTilesCredit }) {
  const { t } = useTranslation();
  const [map, setMap] = useState(null);
  const wasClicked = useRef(false);
  const pick = useEffectEvent(({ latlng }) => {
    wasClicked.current = true;
    onPick(latlng.wrap());
  });

  const mount = useCallback(
    (element) => {
      // The wheel scrolls the form, which the map is only a part of.
      const created = createBaseMap(element, {
        mapTilesUrl,
        mapTilesCredit,
        scrollWheelZoom: false,
        zoomAnimation: false,
      });
      setMap(created);
      return () => created.remove();
    },
    [mapTilesUrl, mapTilesCredit],
  );

  useEffect(() => {
    map?.on('click', (event) => pick(event));
  }, [map]);

  useEffect(() => {
    if (!map || lat === undefined) return;
    const pin = L.marker([lat, lng], { icon: PIN, interactive: false, keyboard: false }).addTo(map);
    // A click from afar is rough, so the map closes in by steps and lets the next click refine it.
    const reach = wasClicked.current ? map.getZoom() + ZOOM_PER_CLICK : Infinity;
    const zoom = Math.min(reach, ZOOM_AT_PIN[mapTilesUrl ? 'tiles' : 'coast']);
    wasClicked.current = false;
    map.setView([lat, lng], Math.max(map.getZoom(), zoom));
    return () => pin.remove();
  }, [map, lat, lng, mapTilesUrl]);

  return (
    <div className={classes.frame}>
      <div
        ref={mount}
        role="group"
        aria-label={t('establishment.position.map')}
        className={classes.map}
      />
      <ActionIcon.Group orientation="vertical" className={classes.zoom}>
        <ActionIcon
          variant="default"
          aria-label={t('establishment.position.zoomIn')}
          onClick={() => map.zoomIn()}
        >
          <Icon path={mdiPlus} />
        </ActionIcon>
        <ActionIcon
          variant="default"
          aria-label={t('establishment.position.zoomOut')}
          onClick={() => map.zoomOut()}
        >
          <Icon path={mdiMinus} />
        </ActionIcon>
      </ActionIcon.Group>
    </div>
  );
}
