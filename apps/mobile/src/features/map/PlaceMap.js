import { areaAround } from '@battigia/rules';
import { logoSvg } from '@battigia/theme';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SvgXml } from 'react-native-svg';
import { MapCanvas, MapMarker } from '../../platform/MapCanvas';

const MARGIN_DEGREES = 0.01;
const PIN_SIZE = 40;

/** Shows where one establishment lies. */
export function PlaceMap({ establishment: { lat, lng, town } }) {
  const { t } = useTranslation();
  const area = useMemo(() => areaAround([{ lat, lng }], MARGIN_DEGREES), [lat, lng]);
  return (
    <MapCanvas still area={area} label={t('map.of', { town })}>
      <MapMarker lat={lat} lng={lng} label={t('map.beachIsHere')}>
        <SvgXml xml={logoSvg()} width={PIN_SIZE} height={PIN_SIZE} />
      </MapMarker>
    </MapCanvas>
  );
}
