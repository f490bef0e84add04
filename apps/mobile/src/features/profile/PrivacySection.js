import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorText } from '../../locales';
import { ConfirmDialog, ListRow, Loading, Notice, useToast } from '../../ui';
import { LeadingRow, Section } from './Section';
import { useDownloadData, useSignOutEverywhere } from './useAccount';

export function PrivacySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('profile.sections.privacy')}>
      <DownloadRow />
      <SignOutEverywhereRow />
      <LeadingRow
        icon="trash-can-outline"
        tone="danger"
        title={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Section>
  );
}

function DownloadRow() {
  const { t } = useTranslation();
  const toast = useToast();
  const errorText = useErrorText();
  const download = useDownloadData();
  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('profile.download.title')}
      note={t('profile.download.note')}
      disabled={download.isPending}
      onPress={() => download.mutate(undefined, { onError: (error) => toast(errorText(error)) })}
    >
      {download.isPending && <Loading size="small" style={styles.busy} />}
    </ListRow>
  );
}

function SignOutEverywhereRow() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const signOut = useSignOutEverywhere();
  const [isAsking, setAsking] = useState(false);

  function ask() {
    signOut.reset();
    setAsking(true);
  }

  return (
    <>
      <ListRow
        icon="devices"
        title={t('profile.everywhere.title')}
        note={t('profile.everywhere.note')}
        onPress={ask}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t('profile.everywhere.ask')}
        body={t('profile.everywhere.body')}
        confirmLabel={t('profile.everywhere.title')}
        loading={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setAsking(false)}
      >
        {signOut.isError && <Notice tone="danger">{errorText(signOut.error)}</Notice>}
      </ConfirmDialog>
    </>
  );
}

const styles = StyleSheet.create({
  busy: { flexGrow: 0, padding: 0 },
});
