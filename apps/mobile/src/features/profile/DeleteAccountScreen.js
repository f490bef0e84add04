import { usePublicOptions } from '@battigia/app-kit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineHint, useIsOnline } from '../../connection';
import { useErrorText } from '../../locales';
import { BackHeader, Button, ConfirmDialog, Notice, QueryView, Screen } from '../../ui';
import { Consequences } from './Consequences';
import { LeadingRow, Section } from './Section';
import { useDeletion } from './useAccount';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const { preview, deletion, handOver } = useDeletion();
  const [isAsking, setAsking] = useState(false);
  const mustHandOver = preview.data?.soleOwnerOf.length > 0;
  const stopAsking = () => setAsking(false);

  const footer = preview.data && (
    <>
      {deletion.isError && deletion.error.code !== 'last_owner' && (
        <Notice tone="danger">{errorText(deletion.error, { context: 'deletion' })}</Notice>
      )}
      <Button
        kind="destructive"
        disabled={mustHandOver || !isOnline}
        onPress={() => setAsking(true)}
      >
        {t('deletion.action')}
      </Button>
      <OfflineHint />
    </>
  );

  return (
    <Screen scroll header={<BackHeader title={t('deletion.title')} />} footer={footer}>
      <QueryView query={preview}>
        {(facts) => (
          <>
            {mustHandOver && <HandOver beaches={facts.soleOwnerOf} />}
            {mustHandOver && <ToOperator handOver={handOver} disabled={!isOnline} />}
            <Consequences preview={facts} />
          </>
        )}
      </QueryView>
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('deletion.ask')}
        body={t('deletion.final')}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.keep')}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate(undefined, { onError: stopAsking })}
        onClose={stopAsking}
      />
    </Screen>
  );
}

function HandOver({ beaches }) {
  const { t } = useTranslation();
  const { data: options } = usePublicOptions();
  return (
    <>
      <Notice
        tone="sun"
        icon="key-outline"
        title={t('deletion.handOver.title', { count: beaches.length })}
      >
        {t('deletion.handOver.body')}
      </Notice>
      <Section>
        {beaches.map(({ id, name }) => (
          <LeadingRow
            key={id}
            icon="storefront-outline"
            title={name}
            note={t('deletion.handOver.open')}
            url={options && `${options.officeUrl}/${id}/staff`}
          />
        ))}
      </Section>
    </>
  );
}

function ToOperator({ handOver, disabled }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [isAsking, setAsking] = useState(false);
  const stopAsking = () => setAsking(false);
  return (
    <>
      <Button kind="outline" disabled={disabled} onPress={() => setAsking(true)}>
        {t('deletion.toOperator.action')}
      </Button>
      {handOver.isError && <Notice tone="danger">{errorText(handOver.error)}</Notice>}
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('deletion.toOperator.ask')}
        body={t('deletion.toOperator.body')}
        confirmLabel={t('deletion.toOperator.confirm')}
        loading={handOver.isPending}
        onConfirm={() => handOver.mutate(undefined, { onSettled: stopAsking })}
        onClose={stopAsking}
      />
    </>
  );
}
