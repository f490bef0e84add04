import { useDeskWords } from '@battigia/app-kit';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui';
import { ReasonSheet } from '../desk/ReasonSheet';
import { useDecision } from './useRequests';

const USUAL_REASONS = ['spot', 'dates', 'unknown'];

export function RejectSheet({ request, onClose }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const reject = useDecision(request);
  const about = { name: words.name(request.customerName), spot: request.spotLabel };
  return (
    <ReasonSheet
      title={t('requests.rejecting.title')}
      hint={t('requests.rejecting.hint')}
      suggestions={USUAL_REASONS.map((reason) => t(`requests.rejecting.reasons.${reason}`))}
      confirmLabel={t('requests.rejecting.action')}
      mutation={reject}
      body={{ decision: 'reject' }}
      onClose={onClose}
    >
      <Text color="mute">{t('requests.card', about)}</Text>
    </ReasonSheet>
  );
}
