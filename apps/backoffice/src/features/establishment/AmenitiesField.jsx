import { AMENITIES } from '@battigia/rules';
import { Chip, Group, Input } from '@mantine/core';
import { useTranslation } from 'react-i18next';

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
              {t(`amenities.${amenity}`)}
            </Chip>
          ))}
        </Group>
      </Chip.Group>
    </Input.Wrapper>
  );
}
