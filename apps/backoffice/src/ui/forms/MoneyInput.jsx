import { readAmount } from '@battigia/rules';
import { Text, TextInput } from '@mantine/core';
import { z } from 'zod';
import { i18n } from '../../locales';

/** Its value is the text as typed. In a form's schema, `typedAmount` makes cents of it. */
export function MoneyInput(props) {
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      leftSection={
        <Text c="mute" aria-hidden>
          €
        </Text>
      }
      leftSectionWidth={32}
      leftSectionPointerEvents="none"
      {...props}
    />
  );
}

/** Reads a typed amount, and holds its cents to `centsField`. */
export function typedAmount(centsField = z.int()) {
  return z.string().transform((typed, context) => {
    const { cents, problem } = readAmount(typed);
    const broken = problem ? { code: problem } : centsField.safeParse(cents).error?.issues[0];
    if (!broken) return cents;
    const params = { text: `form.amount.${broken.code}`, cents: broken.minimum ?? broken.maximum };
    context.addIssue({ code: 'custom', params });
    return z.NEVER;
  });
}

/** Cents as someone would have typed them: `25`, or `25,50` in Italian. */
export function amountText(cents) {
  const minimumFractionDigits = cents % 100 === 0 ? 0 : 2;
  return (cents / 100).toLocaleString(i18n.language, { useGrouping: false, minimumFractionDigits });
}
