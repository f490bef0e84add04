import { colors, umbrellaSvg } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { svgUrl } from '../Drawing';
import classes from './Shore.module.css';

const WAVE = 'M0 9Q45 1 90 8T180 9T270 8T360 9';
const urls = {};

const urlOf = (look) => (urls[look] ??= svgUrl(umbrellaSvg(look)));

export function Umbrella({ look, size = 40 }) {
  return <img alt="" src={urlOf(look)} width={size} height={size} draggable={false} />;
}

/** The card of a plan: sea, sand with `children` on it, and a legend of looks or `{ look, label }`. */
export function Shore({ legend = [], children, ...props }) {
  const { t } = useTranslation();
  const entries = legend.map((look) =>
    look.label ? look : { look, label: t(`plan.looks.${look}`) },
  );
  return (
    <Card flush bg="sand" {...props}>
      <div className={classes.sea}>{t('plan.sea')}</div>
      <svg aria-hidden className={classes.wave} viewBox="0 0 360 18" preserveAspectRatio="none">
        <path d={`${WAVE}V0H0Z`} fill={colors.shallows} />
        <path d={WAVE} fill="none" stroke={colors.white} strokeWidth={5} />
      </svg>
      {children}
      {entries.length > 0 && (
        <ul aria-label={t('plan.legend')} className={classes.legend}>
          {entries.map(({ look, label }) => (
            <li key={look}>
              <Umbrella look={look} size={22} />
              {label}
            </li>
          ))}
        </ul>
      )}
    </Card>
  );
}
