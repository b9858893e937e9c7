import type { Fakes, ScenarioStep } from '@crosslane/dev/scenarios/scenario.ts';
import { act, fireEvent } from '@testing-library/react-native';
import { findControl, findText, findTextInput } from './queries.ts';

export async function pressControl(label: string): Promise<void> {
  const control = await findControl(label);
  if (control.type.endsWith('Switch')) await fireEvent(control, 'valueChange', !control.props.value);
  else await fireEvent.press(control);
}

export async function typeText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await findTextInput(label), text);
}

async function runStep(fakes: Fakes, step: ScenarioStep): Promise<void> {
  if ('press' in step) await pressControl(step.press);
  else if ('longPress' in step) await fireEvent(await findControl(step.longPress), 'longPress');
  // Gestures run natively, so only the presence of the target can be checked here.
  else if ('swipeLeft' in step) await findControl(step.swipeLeft);
  else if ('type' in step) await typeText(step.into, step.type);
  else if ('waitFor' in step) await findText(step.waitFor);
  else await act(async () => step.run(fakes));
}

export async function runSteps(fakes: Fakes, steps: readonly ScenarioStep[]): Promise<void> {
  for (const step of steps) await runStep(fakes, step);
}
