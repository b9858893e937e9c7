import type { Scenario } from '../scenario.ts';

export const welcomeScenarios: Scenario[] = [
  {
    screen: 'welcome',
    state: 'first-launch',
    isMain: true,
    engine: () => ({ settings: { hasCompletedOnboarding: false } }),
    steps: [],
    expectedText: 'Straight to your devices',
  },
  {
    screen: 'welcome',
    state: 'startup-failure',
    prepare(fakes) {
      fakes.loadEngine = () => Promise.reject(new Error('database is locked'));
      fakes.adapters.logError = () => undefined;
    },
    steps: [],
    expectedText: 'Crosslane couldn’t start',
  },
];
