import { Button } from '@mantine/core';
import { mdiWeatherLightningRainy } from '@mdi/js';
import { Link } from 'react-router';
import { useWorkplace } from '../../session';
import { Icon } from '../../ui';

export function CloseDayLink({ date, ...props }) {
  const { id } = useWorkplace();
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
