import type { IncomingPrompt } from '@crosslane/core';
import { IPAD, LONG_NAME_PEER, MACBOOK, SAMPLE_PEERS } from '../sample-data/devices.ts';
import { SAMPLE_TRANSFER_ID } from '../sample-data/transfer-content.ts';
import { createPrompt } from '../sample-data/transfers.ts';
import { GB } from '../sample-data/units.ts';
import type { Scenario, ScenarioStep } from '../scenario.ts';

const screen = 'incoming-prompt';

const CAMERA_ROLL_OFFER = {
  sender: LONG_NAME_PEER,
  fileCount: 8_000,
  photoCount: 7_642,
  videoCount: 358,
  totalBytes: 30.4 * GB,
};
const TEXT_OFFER = { sender: MACBOOK, isFirstContact: false, isText: true, fileCount: 0, photoCount: 0, videoCount: 0 };

function receiveOffers(
  offers: Partial<IncomingPrompt>[],
  ...steps: ScenarioStep[]
): Pick<Scenario, 'engine' | 'steps'> {
  return {
    engine: () => ({ peers: SAMPLE_PEERS }),
    steps: [{ run: ({ engine }) => offers.forEach((offer) => engine.addPrompt(createPrompt(offer))) }, ...steps],
  };
}

export const incomingScenarios: Scenario[] = [
  { screen, state: 'countdown', isMain: true, ...receiveOffers([{}]), expectedText: 'Declines automatically in' },
  {
    screen,
    state: 'queued',
    ...receiveOffers([CAMERA_ROLL_OFFER, TEXT_OFFER, { sender: IPAD }]),
    expectedText: '2 more requests waiting',
  },
  { screen, state: 'text', ...receiveOffers([TEXT_OFFER]), expectedText: 'a text or link' },
  {
    screen,
    state: 'withdrawn',
    ...receiveOffers(
      [{ transferId: SAMPLE_TRANSFER_ID }],
      { waitFor: 'wants to send' },
      { run: ({ engine }) => engine.withdrawPrompt(SAMPLE_TRANSFER_ID) },
    ),
    expectedText: 'Request withdrawn',
  },
];
