import { useTranslation } from 'react-i18next';
import { PageHeader, QueryView } from '../../ui';
import { Editor } from './Editor';
import { useLayout } from './useLayout';

export function LayoutPage() {
  const { t } = useTranslation();
  const query = useLayout();
  return (
    <>
      {!query.data && <PageHeader title={t('nav.layout')} />}
      <QueryView query={query}>{(saved) => <Editor saved={saved} />}</QueryView>
    </>
  );
}
