import { MACBOOK } from '../sample-data/devices.ts';
import { SAMPLE_TEXT } from '../sample-data/transfer-content.ts';
import type { Scenario, ScenarioStep } from '../scenario.ts';

const screen = 'compose-text';

export function composeText(text: string, ...steps: ScenarioStep[]): Pick<Scenario, 'engine' | 'steps'> {
  return {
    engine: () => ({ peers: [MACBOOK] }),
    steps: [{ press: MACBOOK.name }, { press: 'Text, Type or paste' }, { type: text, into: 'Text or link' }, ...steps],
  };
}

export const textScenarios: Scenario[] = [
  {
    screen,
    state: 'first-contact',
    ...composeText(''),
    engine: () => ({ peers: [{ ...MACBOOK, isPinned: false }] }),
    expectedText: 'First time sending to',
  },
  { screen, state: 'typed', isMain: true, ...composeText(SAMPLE_TEXT), expectedText: 'Paste' },
  { screen, state: 'too-long', ...composeText(`${SAMPLE_TEXT}\n`.repeat(900)), expectedText: 'over the 64 KB limit' },
  {
    screen,
    state: 'discard-confirmation',
    ...composeText(SAMPLE_TEXT, { press: 'Close' }),
    expectedText: 'Discard this text?',
  },
];
