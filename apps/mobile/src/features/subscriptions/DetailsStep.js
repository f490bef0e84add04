import { space } from '@battigia/theme';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineHint, useIsOnline } from '../../connection';
import { useErrorText } from '../../locales';
import { BackHeader, Button, Notice, QueryView, Screen } from '../../ui';
import { useEstablishment } from '../establishment/useEstablishment';
import { BeachRow } from './BeachRow';
import { RequestFields } from './RequestFields';

export function DetailsStep({ request, original, onStep }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const query = useEstablishment(request.establishmentId);
  const title = t(original ? 'subscriptions.form.correct' : 'subscriptions.register');

  // On a small phone the dates, and so their messages, start out of view.
  const scroller = useRef(null);
  const showDates = request.hasDateError && !request.isSending;
  useEffect(() => {
    if (showDates) scroller.current.scrollToEnd();
  }, [showDates]);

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
    <Screen scroll ref={scroller} header={<BackHeader title={title} />} footer={footer}>
      <QueryView query={query}>
        {(establishment) => (
          <>
            <BeachRow establishment={establishment}>
              {!original && (
                <Button kind="text" onPress={() => onStep('beach')} style={styles.change}>
                  {t('subscriptions.beach.change')}
                </Button>
              )}
            </BeachRow>
            {original?.rejectionReason && (
              <Notice tone="sun" icon="message-text-outline" title={t('subscriptions.form.reason')}>
                {original.rejectionReason}
              </Notice>
            )}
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

const styles = StyleSheet.create({
  change: { marginHorizontal: -space.sm },
});
