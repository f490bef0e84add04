import { useTranslation } from 'react-i18next';
import { OfflineHint, useIsOnline } from '../../connection';
import { useErrorText } from '../../locales';
import { BackHeader, Button, Notice, QueryView, Screen } from '../../ui';
import { useEstablishment } from '../establishment/useEstablishment';
import { BeachRow } from './BeachRow';
import { RequestFields } from './RequestFields';

export function DetailsStep({ request, isCorrection, onStep }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const query = useEstablishment(request.establishmentId);
  const title = t(isCorrection ? 'subscriptions.form.correct' : 'subscriptions.register');

  const footer = query.data && (
    <>
      {request.problem && (
        <Notice tone="danger" icon="alert-circle-outline">
          {errorText(request.problem)}
        </Notice>
      )}
      <Button kind="main" disabled={!isOnline} loading={request.isSending} onPress={request.submit}>
        {t('subscriptions.form.send')}
      </Button>
      <OfflineHint />
    </>
  );

  return (
    <Screen scroll header={<BackHeader title={title} />} footer={footer}>
      <QueryView query={query}>
        {(establishment) => (
          <>
            <BeachRow establishment={establishment}>
              {!isCorrection && (
                <Button kind="text" onPress={() => onStep('beach')}>
                  {t('subscriptions.beach.change')}
                </Button>
              )}
            </BeachRow>
            <RequestFields
              control={request.control}
              season={establishment}
              onOpenPlan={() => onStep('spot')}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
