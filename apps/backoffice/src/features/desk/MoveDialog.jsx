import { useDeskWords, useMove } from '@battigia/app-kit';
import { Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { SendButton } from '../../ui';
import { DeskProblem } from './DeskProblem';
import { PlanDialog } from './PlanDialog';
import { ScopeOptions } from './ScopeOptions';

export function MoveDialog({ sale, booking, onClose }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { move, scope, plan, target, pick, confirm } = useMove(sale, booking, onClose);

  return (
    <PlanDialog
      title={t('desk.move.title')}
      plan={plan}
      chosenIds={target ? [target.id] : []}
      onPick={pick}
      onClose={onClose}
    >
      <Stack>
        <ScopeOptions {...scope} />
        <Text size="sm" c="mute" mb="auto">
          {t('desk.move.hint', { name: words.name(sale.customerName), context: sale.paidWith })}
        </Text>
        <DeskProblem error={move.error} />
        <SendButton
          variant="main"
          size="lg"
          disabled={!target}
          loading={move.isPending}
          onClick={confirm}
        >
          {target ? t('desk.move.confirm', { spot: target.label }) : t('desk.pickSpot')}
        </SendButton>
      </Stack>
    </PlanDialog>
  );
}
