import {
  getParameter,
  PARAMETER_NAMES,
  setParameter,
  type ParameterName,
  type ParameterValue,
} from '../browser/parameters';

const ONE_TIME_NAMES: ParameterName[] = ['data', 'plan'];
const LAUNCH_FAULTS: string[] = ['readFailure', 'corrupt', 'newer'] satisfies ParameterValue<'storage'>[];

/** Applies the value to the running app, or restarts the app when the value matters only at launch. */
export function changeParameter<Name extends ParameterName>(name: Name, value: ParameterValue<Name>): void {
  const changesLaunchFault = [getParameter(name), value].some((fault) => LAUNCH_FAULTS.includes(fault));
  setParameter(name, value);
  if (!ONE_TIME_NAMES.includes(name) && !changesLaunchFault) return;

  const keptNames = PARAMETER_NAMES.filter((keptName) => keptName === name || !ONE_TIME_NAMES.includes(keptName));
  const entries = keptNames.flatMap((keptName) =>
    keptName in sessionStorage ? [[keptName, getParameter(keptName)]] : [],
  );
  location.assign(`/?${new URLSearchParams(entries)}`);
}
