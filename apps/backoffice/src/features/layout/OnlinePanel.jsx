import { removeSpots, spreadOnline } from '@battigia/rules';
import { Button, Group, NumberInput, Slider, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../ui';
import { useLiveField } from './useLiveField';

const percentField = z.int().min(0).max(100);
const SHARES = { none: 0, half: 50, all: 100 };

export function OnlinePanel({ editor }) {
  const { t } = useTranslation();
  const { subscribedIds } = editor;
  const spots = removeSpots(editor.spots, subscribedIds);
  const spread = (all, value) => spreadOnline(all, value, subscribedIds);
  const online = spots.filter((spot) => spot.soldOnline).length;
  const share = Math.round((100 * online) / Math.max(spots.length, 1));
  const percent = useLiveField({
    editor,
    value: share,
    schema: percentField,
    change: spread,
  });

  return (
    <>
      <Card role="status">
        <Text size="sm" c="mute">
          {t('layout.online.title')}
        </Text>
        <Text size="xl" fw={700}>
          {t('layout.online.figure', { online, count: spots.length })}
        </Text>
        <Text size="sm" c="mute">
          {t('layout.online.note')}
        </Text>
        {subscribedIds.size > 0 && (
          <Text size="sm" c="mute" mt="sm">
            {t('layout.online.subscribed', { count: subscribedIds.size })}
          </Text>
        )}
      </Card>
      <Card title={t('layout.online.share')} note={t('layout.online.spread')}>
        <Stack gap="lg">
          <Group grow gap="sm">
            {Object.entries(SHARES).map(([name, value]) => (
              <Button
                key={name}
                variant="default"
                px={0}
                onClick={() => editor.edit((all) => spread(all, value))}
              >
                {t(`layout.online.${name}`)}
              </Button>
            ))}
          </Group>
          <NumberInput
            hideControls
            inputMode="numeric"
            label={t('layout.online.percent')}
            rightSection={<Text c="mute">%</Text>}
            {...percent}
          />
          <Slider
            my="sm"
            step={5}
            thumbSize={28}
            label={null}
            thumbLabel={t('layout.online.share')}
            value={percent.error ? share : percent.value}
            onChange={percent.onChange}
          />
        </Stack>
      </Card>
    </>
  );
}
