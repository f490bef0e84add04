import { AMENITIES } from '@battigia/rules';
import { amenitySvg } from '@battigia/theme';
import { Chip, Group, Input } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Drawing } from '../../ui';

export function AmenitiesField({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('establishment.amenities');
  return (
    <Input.Wrapper
      role="group"
      aria-label={label}
      label={label}
      labelElement="div"
      description={t('establishment.amenitiesHint')}
    >
      <Chip.Group multiple value={value} onChange={onChange}>
        <Group gap="sm" mb="sm">
          {AMENITIES.map((amenity) => (
            <Chip key={amenity} value={amenity}>
              <Group component="span" gap="xs" wrap="nowrap">
                {!value.includes(amenity) && (
                  <Drawing svg={amenitySvg(amenity)} width={18} height={18} />
                )}
                {t(`amenities.${amenity}`)}
              </Group>
            </Chip>
          ))}
        </Group>
      </Chip.Group>
    </Input.Wrapper>
  );
}
