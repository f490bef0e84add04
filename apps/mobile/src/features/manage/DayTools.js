import { useWorkplace } from '@battigia/app-kit';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Button } from '../../ui';
import { SectionTitle } from '../desk/SectionTitle';

const VIEW_ICONS = { list: 'format-list-bulleted', plan: 'view-grid-outline' };

export function DayTools({ date, view, onView }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { today } = useWorkplace();
  const otherView = view === 'list' ? 'plan' : 'list';
  const title = date === today ? 'manage.list.today' : 'manage.list.otherDay';
  return (
    <SectionTitle title={t(title, { date: formats.date(date, 'dayMonth') })}>
      <Button kind="text" icon={VIEW_ICONS[otherView]} onPress={() => onView(otherView)}>
        {t(`manage.show.${otherView}`)}
      </Button>
    </SectionTitle>
  );
}
