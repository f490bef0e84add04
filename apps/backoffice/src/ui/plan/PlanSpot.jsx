import { memo } from 'react';
import classes from './BeachPlan.module.css';
import { Umbrella } from './Shore';

// Its props are all plain values, so a change to one spot redraws none of the other thousands.
export const PlanSpot = memo(function PlanSpot(props) {
  const { id, label, name, look, left, width, umbrellaSize, isLabelled, isSelected } = props;
  const Element = name ? 'button' : 'div';
  const control = name && {
    type: 'button',
    tabIndex: props.isTabStop ? 0 : -1,
    title: name,
    'aria-label': name,
    'aria-pressed': isSelected,
    'aria-disabled': props.isDisabled,
  };
  return (
    <Element data-spot={id} className={classes.spot} style={{ left, width }} {...control}>
      <Umbrella look={isSelected ? 'selected' : look} size={umbrellaSize} />
      {isLabelled && <span>{label}</span>}
    </Element>
  );
});
