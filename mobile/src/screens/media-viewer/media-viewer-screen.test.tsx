import { PRIVATE_ROOT } from '@crosslane/core';
import { createEntry, createGroup } from '@crosslane/dev/scenarios/sample-data/inbox.ts';
import {
  LIVE_PHOTO_NAME,
  MOTION_PHOTO_NAME,
  PHOTO_NAME,
  VIDEO_NAME,
  VIEWER_SETUP,
  getOpenViewerSteps,
} from '@crosslane/dev/scenarios/screens/media-viewer.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { emitAppState } from '../../testing/app-state.ts';
import { findControl, findText } from '../../testing/queries.ts';
import { renderScenario } from '../../testing/render-scenario.ts';
import { pressControl } from '../../testing/run-steps.ts';

function openViewer(name, setup = {}) {
  return renderScenario({ ...VIEWER_SETUP, ...setup, steps: getOpenViewerSteps(name) });
}

async function findPlayer() {
  return (await screen.findByTestId('video-view')).props.player;
}

function findTitle(name) {
  return screen.findByRole('heading', { name });
}

async function deleteCurrentItem() {
  await pressControl('Delete');
  await findText('Delete “');
  await pressControl('Delete');
}

describe('paging', () => {
  test('a swipe shows the next item', async () => {
    await openViewer(MOTION_PHOTO_NAME);
    const { width, height } = Dimensions.get('window');

    await fireEvent.scroll(screen.getByTestId('media-pager'), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        layoutMeasurement: { width, height },
        contentSize: { width: 5 * width, height },
      },
    });

    expect(await findTitle(PHOTO_NAME)).toBeOnTheScreen();
  });

  test('deleting an item shows the next one', async () => {
    await openViewer(PHOTO_NAME);

    await deleteCurrentItem();

    expect(await findTitle(VIDEO_NAME)).toBeOnTheScreen();
  });

  test('deleting the only item closes the viewer', async () => {
    const entries = [createEntry({ name: PHOTO_NAME }), createEntry({ name: 'Notes.txt' })];
    await openViewer(PHOTO_NAME, { engine: () => ({ groups: [createGroup()], entries }) });

    await deleteCurrentItem();

    expect(await findControl('Notes.txt')).toBeOnTheScreen();
  });
});

test('explains a photo that cannot be decoded', async () => {
  await openViewer(PHOTO_NAME);

  await fireEvent(screen.getByTestId('viewer-photo'), 'error', { nativeEvent: { error: 'unsupported format' } });

  expect(await findText('Can’t preview this file')).toBeOnTheScreen();
});

describe('a moving photo', () => {
  test('plays its paired video with a haptic', async () => {
    const { adapters } = await openViewer(LIVE_PHOTO_NAME);
    const playFeedback = jest.spyOn(adapters.haptics, 'playFeedback');

    await pressControl('Play Live Photo');

    expect(await findPlayer()).toMatchObject({ playing: true, uri: expect.stringContaining('live-photo.mov') });
    expect(playFeedback).toHaveBeenCalledWith('impact');
  });

  test('returns to the still when the video ends', async () => {
    await openViewer(MOTION_PHOTO_NAME);
    await pressControl('Play Live Photo');
    const player = await findPlayer();

    await act(async () => player.emit('playToEnd'));

    expect(await findControl('Play Live Photo')).toBeOnTheScreen();
  });

  test('explains a video that cannot be played', async () => {
    await openViewer(LIVE_PHOTO_NAME);
    const player = await findPlayer();
    await act(async () => player.emit('statusChange', { status: 'error' }));

    await pressControl('Play Live Photo');

    expect(await findText('Can’t play the motion')).toBeOnTheScreen();
  });

  test('leaves no extracted video behind when the viewer closes', async () => {
    const { adapters } = await openViewer(MOTION_PHOTO_NAME);
    await findPlayer();

    await pressControl('Close');

    await waitFor(async () =>
      expect(await adapters.fileSystem.listDirectory({ root: PRIVATE_ROOT, path: 'derived' })).toEqual([]),
    );
  });
});

describe('a video', () => {
  test('pauses while the scrubber seeks', async () => {
    await openViewer(VIDEO_NAME);
    const scrubber = screen.getByLabelText('Playback position');

    await fireEvent(scrubber, 'slidingStart', 0);
    await fireEvent(scrubber, 'valueChange', 4);

    expect(await findPlayer()).toMatchObject({ currentTime: 4, playing: false });
  });

  test('restarts when it is played at its end', async () => {
    await openViewer(VIDEO_NAME);
    await pressControl('Pause video');
    await fireEvent(screen.getByLabelText('Playback position'), 'valueChange', 6);

    await pressControl('Play video');

    expect(await findPlayer()).toMatchObject({ currentTime: 0, playing: true });
  });

  test('that cannot be decoded opens in another app', async () => {
    const { adapters } = await openViewer(VIDEO_NAME);
    const openFile = jest.spyOn(adapters.sharing, 'openFile');
    const player = await findPlayer();
    await act(async () => player.emit('statusChange', { status: 'error' }));

    await pressControl('Open in another app');

    await waitFor(() => expect(openFile).toHaveBeenCalledWith(expect.objectContaining({ name: VIDEO_NAME })));
  });
});

describe('saving', () => {
  test('completes a denied save after access is granted in the system settings', async () => {
    const { adapters } = await openViewer(PHOTO_NAME, { adapters: () => ({ hasGalleryAccess: false }) });
    const openSettings = jest.spyOn(adapters.links, 'openSettings');
    await pressControl('Save to gallery');
    await pressControl('Grant access');
    await waitFor(() => expect(openSettings).toHaveBeenCalledWith('app'));

    adapters.state.hasGalleryAccess = true;
    await emitAppState('active');

    expect(await findControl('Saved to gallery')).toBeOnTheScreen();
  });

  test.each([
    ['granted', 'Already in your gallery'],
    ['denied', 'Save another copy?'],
  ])('a second save with library access %s imports nothing and shows "%s"', async (libraryAccess, expectedText) => {
    const { adapters } = await openViewer(PHOTO_NAME, { adapters: () => ({ libraryAccess }) });
    const saveFile = jest.spyOn(adapters.gallery, 'saveFile');
    await pressControl('Save to gallery');

    await pressControl('Saved to gallery');

    expect(await findText(expectedText)).toBeOnTheScreen();
    expect(saveFile).toHaveBeenCalledTimes(1);
  });
});
