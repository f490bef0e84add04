import { useController } from 'react-hook-form';
import { Field } from './Field';

/**
 * A field of a react-hook-form form. `explain(type)` words a rule that the value breaks; an error
 * of type `server` brings its own words.
 */
export function FormField({ control, name, explain, as: Input = Field, ...props }) {
  const {
    field: { onChange, ...field },
    fieldState: { error },
  } = useController({ control, name });
  const problem = error && (error.type === 'server' ? error.message : explain(error.type));
  return <Input {...field} {...props} onChangeText={onChange} error={problem} />;
}
