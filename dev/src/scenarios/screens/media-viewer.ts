import type { InboxEntry } from '@crosslane/core';
import { createJpeg, createMotionJpeg, createMp4 } from '@crosslane/core/motion-photo/testing';
import {
  SAMPLE_LIVE_PHOTO,
  SAMPLE_MOTION_PHOTO,
  SAMPLE_VIDEOS,
  type SampleVideo,
} from '../../sample-media/manifest.ts';
import { LONG_NAME_PEER } from '../sample-data/devices.ts';
import { createEntry, createGroup } from '../sample-data/inbox.ts';
import type { Fakes, Scenario, ScenarioSetup, ScenarioStep } from '../scenario.ts';

export const MOTION_PHOTO_NAME = SAMPLE_MOTION_PHOTO.name;
export const PHOTO_NAME = 'Golden dunes.jpg';
export const VIDEO_NAME = SAMPLE_VIDEOS[0].name;
export const LIVE_PHOTO_NAME = SAMPLE_LIVE_PHOTO.still.name;
const UNPLAYABLE_VIDEO_NAME = 'Drone flight.mkv';
const LONG_NAME = 'Sunset from the north pier on the last evening of the coast trip 7.jpg';

function createLivePhotoEntries({ fileName, posterFileName }: SampleVideo): InboxEntry[] {
  const pairFields = { kind: 'live_photo', pairKey: 'pair' } as const;
  return [
    createEntry({ ...pairFields, name: LIVE_PHOTO_NAME, uri: posterFileName }),
    createEntry({ ...pairFields, name: SAMPLE_LIVE_PHOTO.video.name, uri: fileName }),
  ];
}

function createViewerEntries(): InboxEntry[] {
  return [
    createEntry({ name: MOTION_PHOTO_NAME, kind: 'motion_photo' }),
    createEntry({ name: PHOTO_NAME }),
    createEntry({ name: VIDEO_NAME, durationMs: SAMPLE_VIDEOS[0].durationMs }),
    ...createLivePhotoEntries(SAMPLE_LIVE_PHOTO.video),
    // No video player accepts a photo.
    createEntry({ name: UNPLAYABLE_VIDEO_NAME, uri: SAMPLE_VIDEOS[1].posterFileName }),
  ];
}

export const VIEWER_SETUP: ScenarioSetup = {
  engine: () => ({ groups: [createGroup()], entries: createViewerEntries() }),
  adapters: () => ({
    files: {
      [MOTION_PHOTO_NAME]: createMotionJpeg(),
      [LIVE_PHOTO_NAME]: createJpeg(),
      [SAMPLE_LIVE_PHOTO.video.name]: createMp4(),
    },
  }),
};

export function getOpenViewerSteps(name: string): ScenarioStep[] {
  return [{ press: 'Inbox' }, { press: name }, { waitFor: 'From ' }];
}

function createScenario(
  state: string,
  name: string,
  expectedText: string,
  overrides: Partial<Scenario> = {},
): Scenario {
  const steps = [...getOpenViewerSteps(name), ...(overrides.steps ?? [])];
  return { screen: 'media-viewer', state, expectedText, ...VIEWER_SETUP, ...overrides, steps };
}

function failVideoThumbnails({ adapters }: Fakes): void {
  adapters.videoThumbnails.createThumbnail = () => Promise.reject(new Error('the video cannot be decoded'));
}

const SAVE_STEPS: ScenarioStep[] = [{ press: 'Save to gallery' }];

export const mediaViewerScenarios: Scenario[] = [
  createScenario('press-to-play', MOTION_PHOTO_NAME, 'Press and hold to play', { isMain: true }),
  createScenario('playing', LIVE_PHOTO_NAME, 'LIVE', {
    // The longest sample video is still playing when the screenshot is taken.
    engine: () => ({ groups: [createGroup()], entries: createLivePhotoEntries(SAMPLE_VIDEOS[0]) }),
    steps: [{ press: 'Play Live Photo' }],
  }),
  createScenario('photo', MOTION_PHOTO_NAME, PHOTO_NAME, { steps: [{ press: `Show ${PHOTO_NAME}` }] }),
  createScenario('zoomed', LIVE_PHOTO_NAME, LIVE_PHOTO_NAME, { steps: [{ press: 'Zoom in' }] }),
  createScenario('video', VIDEO_NAME, '0:06', { isMain: true }),
  createScenario('saved', MOTION_PHOTO_NAME, 'Saved', { steps: SAVE_STEPS }),
  createScenario('saved-as-two-files', LIVE_PHOTO_NAME, 'Saved as two files', {
    prepare: ({ adapters }) => {
      adapters.gallery = { ...adapters.gallery, motionFormat: null };
    },
    steps: SAVE_STEPS,
  }),
  createScenario('gallery-access-denied', PHOTO_NAME, 'Grant access', {
    adapters: () => ({ hasGalleryAccess: false }),
    steps: SAVE_STEPS,
  }),
  createScenario('delete-confirmation', PHOTO_NAME, `Delete “${PHOTO_NAME}”?`, { steps: [{ press: 'Delete' }] }),
  createScenario('cannot-preview', UNPLAYABLE_VIDEO_NAME, 'Can’t preview this file', { prepare: failVideoThumbnails }),
  createScenario('file-missing', UNPLAYABLE_VIDEO_NAME, 'File missing', {
    prepare: failVideoThumbnails,
    adapters: () => ({ missingPaths: [UNPLAYABLE_VIDEO_NAME] }),
  }),
  createScenario('many-photos', LONG_NAME, 'Sunset from', {
    engine: () => ({
      groups: [createGroup({ sender: LONG_NAME_PEER })],
      entries: Array.from({ length: 10_000 }, (_, index) =>
        createEntry({ name: index === 4 ? LONG_NAME : `IMG_${index}.jpg` }),
      ),
    }),
  }),
];
