import { LIMITS, reasonField } from '@battigia/rules';
import { space } from '@battigia/theme';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Chip, ConfirmDialog, FormField } from '../../ui';
import { DeskProblem } from './DeskProblem';

const resolver = zodResolver(z.object({ reason: reasonField }));

/** Asks why, with `suggestions` for whoever has one hand free, then sends `body` and the reason. */
export function ReasonDialog({ mutation, body, hint, suggestions, onClose, children, ...dialog }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useForm({ resolver, defaultValues: { reason: '' } });
  const submit = handleSubmit(({ reason }) =>
    mutation.mutate({ ...body, reason }, { onSuccess: onClose }),
  );

  return (
    <ConfirmDialog
      {...dialog}
      visible
      destructive
      loading={mutation.isPending}
      onConfirm={submit}
      onClose={onClose}
    >
      {children}
      <FormField
        control={control}
        name="reason"
        label={t('desk.reason')}
        hint={hint}
        maxLength={LIMITS.noteLength}
        explain={(rule) => t(rule === 'too_small' ? 'desk.reasonMissing' : 'desk.oddCharacters')}
      />
      <View style={styles.suggestions}>
        {suggestions.map((reason) => (
          <Chip key={reason} onPress={() => setValue('reason', reason, { shouldValidate: true })}>
            {reason}
          </Chip>
        ))}
      </View>
      <DeskProblem error={mutation.error} />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
