import { space } from '@battigia/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Divider, ListRow, useToast } from '../../ui';
import { NameForm } from './NameForm';

export function AccountCard({ profile }) {
  const { t } = useTranslation();
  return (
    <Card>
      <EditableName displayName={profile.displayName} />
      <Divider />
      <ListRow icon="email-outline" title={profile.email} note={t('profile.emailNote')} />
    </Card>
  );
}

function EditableName({ displayName }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [editing, setEditing] = useState(false);

  function finish() {
    setEditing(false);
    toast(t('profile.saved'));
  }

  if (editing) {
    return (
      <View style={styles.form}>
        <NameForm displayName={displayName} submitLabel={t('profile.save')} onSaved={finish} />
        <Button kind="text" onPress={() => setEditing(false)}>
          {t('common.cancel')}
        </Button>
      </View>
    );
  }
  return (
    <ListRow icon="account-outline" title={displayName} note={t('profile.nameNote')}>
      <Button kind="text" aria-label={t('profile.editName')} onPress={() => setEditing(true)}>
        {t('profile.edit')}
      </Button>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md, padding: space.lg, paddingBottom: space.md },
});
