import 'leaflet/dist/leaflet.css';
import { usePublicOptions } from '@battigia/app-kit';
import { L, createBaseMap } from '@battigia/map';
import { logoSvg } from '@battigia/theme';
import { ActionIcon } from '@mantine/core';
import { mdiMinus, mdiPlus } from '@mdi/js';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui';
import classes from './PositionMap.module.css';

const PIN = L.divIcon({ html: logoSvg(), iconSize: 36, className: classes.pin });
const ZOOM_AT_PIN = { coast: 8, tiles: 15 };

export function PositionMap(props) {
  const { data, isLoading } = usePublicOptions();
  return !isLoading && <PinnedMap key={data?.mapTilesUrl} {...data} {...props} />;
}

function PinnedMap({ lat, lng, onPick, mapTilesUrl, mapTilesCredit }) {
  const { t } = useTranslation();
  const [map, setMap] = useState(null);
  const pick = useEffectEvent(({ latlng }) => onPick(latlng.wrap()));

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
    map.setView([lat, lng], Math.max(map.getZoom(), ZOOM_AT_PIN[mapTilesUrl ? 'tiles' : 'coast']));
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
