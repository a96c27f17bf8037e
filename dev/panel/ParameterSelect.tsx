import { useReducer, type ChangeEvent, type ReactElement } from 'react';

import { changeParameter } from './changeParameter';
import { getParameter, PARAMETER_VALUES, parseParameter, type ParameterName } from '../browser/parameters';

interface ParameterSelectProps {
  name: ParameterName;
  label: string;
  /** Defaults to the stored value of the parameter. */
  value?: string;
}

export function ParameterSelect({ name, label, value = getParameter(name) }: ParameterSelectProps): ReactElement {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  function handleChange({ target }: ChangeEvent<HTMLSelectElement>): void {
    const newValue = parseParameter(name, target.value);
    if (newValue) changeParameter(name, newValue);
    forceRender();
  }

  return (
    <label>
      {label}
      <select name={name} value={value} onChange={handleChange}>
        {PARAMETER_VALUES[name].map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
