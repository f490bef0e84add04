import { Button } from '@mantine/core';
import { mdiWeatherLightningRainy } from '@mdi/js';
import { Link } from 'react-router';
import { useEstablishment } from '../../session';
import { Icon } from '../../ui';

export function CloseDayLink({ date, ...props }) {
  const { id } = useEstablishment();
  return (
    <Button
      component={Link}
      to={`/${id}/bookings/close?date=${date}`}
      variant="default"
      leftSection={<Icon path={mdiWeatherLightningRainy} />}
      {...props}
    />
  );
}
