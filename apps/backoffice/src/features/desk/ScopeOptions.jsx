import { useDeskWords } from '@battigia/app-kit';
import { Radio, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

/** Which part of a stay a change is for. With nothing to choose, it only names that part. */
export function ScopeOptions({ choices, chosen, onChoose }) {
  const { t } = useTranslation();
  const { stay } = useDeskWords();
  if (choices.length === 1) return <Text fw={700}>{stay(chosen.bookings)}</Text>;
  return (
    <Radio.Group label={t('desk.scope')} value={chosen.scope} onChange={onChoose}>
      <Stack mt="xs">
        {choices.map(({ scope, bookings }) => (
          <Radio
            key={scope}
            value={scope}
            label={
              <>
                {t(`desk.scopes.${scope}`)}
                <Text span display="block" size="sm" c="mute">
                  {stay(bookings)}
                </Text>
              </>
            }
          />
        ))}
      </Stack>
    </Radio.Group>
  );
}
