import { usePublicOptions } from '@battigia/app-kit';
import { useTranslation } from 'react-i18next';
import { LeadingRow, Section } from './Section';
import { useOperatorPages } from './useOperatorPages';

export function OfficeSection({ profile }) {
  const { t } = useTranslation();
  const { data: options } = usePublicOptions();
  if (!options) return null;

  const hasRole = profile.isOperator || profile.roles.length > 0;
  const way = hasRole ? 'open' : 'join';
  return (
    <Section title={t('profile.sections.office')}>
      <LeadingRow
        icon="storefront-outline"
        tone="sun"
        title={t(`profile.office.${way}`)}
        note={t(`profile.office.${way}Note`)}
        url={`${options.officeUrl}/${hasRole ? '' : 'join'}`}
      />
    </Section>
  );
}

export function AboutSection() {
  const { t } = useTranslation();
  const pages = useOperatorPages();
  return (
    <Section title={t('profile.sections.about')}>
      {pages.map(({ name, ...page }) => (
        <LeadingRow key={name} {...page} title={t(`profile.pages.${name}`)} />
      ))}
    </Section>
  );
}
