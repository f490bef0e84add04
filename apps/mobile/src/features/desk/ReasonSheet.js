import { LIMITS, reasonField } from '@battigia/rules';
import { colors, space } from '@battigia/theme';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { OfflineHint, useIsOnline } from '../../connection';
import { Button, ButtonRow, Chip, FormField, Sheet } from '../../ui';
import { DeskProblem } from './DeskProblem';

const resolver = zodResolver(z.object({ reason: reasonField }));

/** Asks why, with `suggestions` for whoever has one hand free, then sends `body` and the reason. */
export function ReasonSheet({
  title,
  hint,
  suggestions,
  confirmLabel,
  cancelLabel,
  mutation,
  body,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setValue } = useForm({ resolver, defaultValues: { reason: '' } });
  const submit = handleSubmit(({ reason }) =>
    mutation.mutate({ ...body, reason }, { onSuccess: onClose }),
  );

  const footer = (
    <>
      <DeskProblem error={mutation.error} />
      <ButtonRow>
        <Button kind="outline" disabled={mutation.isPending} onPress={onClose}>
          {cancelLabel ?? t('common.cancel')}
        </Button>
        <Button
          disabled={!isOnline}
          loading={mutation.isPending}
          onPress={submit}
          style={isOnline && styles.destructive}
        >
          {confirmLabel}
        </Button>
      </ButtonRow>
      <OfflineHint />
    </>
  );

  return (
    <Sheet visible title={title} footer={footer} onClose={() => mutation.isPending || onClose()}>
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  destructive: { backgroundColor: colors.danger },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
