import { usePublicOptions } from '@battigia/app-kit';
import { space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, ListRow, useToast } from '../../ui';
import { formatPhone } from './formatPhone';
import { NameForm } from './NameForm';
import { LeadingRow, Section } from './Section';

export function AccountCard({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: options } = usePublicOptions();
  return (
    <Section>
      <EditableName displayName={profile.displayName} />
      <ListRow icon="email-outline" title={profile.email} note={t('profile.emailNote')} />
      {options?.smsSignIn && (
        <LeadingRow
          icon="cellphone"
          title={profile.phone ? formatPhone(profile.phone) : t('profile.phone.add')}
          note={t('profile.phone.note')}
          onPress={() => navigation.navigate('Phone')}
        />
      )}
    </Section>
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
      <IconButton
        icon="pencil-outline"
        color="sea"
        label={t('profile.editName')}
        onPress={() => setEditing(true)}
        style={styles.edit}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  edit: { marginRight: -space.md },
  form: { gap: space.md, padding: space.lg, paddingBottom: space.md },
});
