import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { IconButton } from '../../ui';
import { SectionTitle } from '../desk/SectionTitle';
import { useWorkplace } from '../desk/Workplace';

const VIEW_ICONS = { list: 'format-list-bulleted', plan: 'view-grid-outline' };

export function DayTools({ date, view, onView, onSearch }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { today } = useWorkplace();
  const otherView = view === 'list' ? 'plan' : 'list';
  const title = date === today ? 'manage.list.today' : 'manage.list.otherDay';
  return (
    <SectionTitle title={t(title, { date: formats.date(date, 'dayMonth') })}>
      <IconButton icon="magnify" label={t('manage.search.open')} onPress={onSearch} />
      <IconButton
        icon={VIEW_ICONS[otherView]}
        label={t(`manage.show.${otherView}`)}
        onPress={() => onView(otherView)}
      />
    </SectionTitle>
  );
}
