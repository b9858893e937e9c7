/** A file in `files/`. This module imports nothing, so that Node, Jest and the browser can all use it. */
export interface SampleMedia {
  fileName: string;
  /** The name that a user would give the file. */
  name: string;
  mime: string;
}

export interface SampleVideo extends SampleMedia {
  durationMs: number;
  /** The photo in `files/` that shows the same scene. */
  posterFileName: string;
}

function getFileName(name: string): string {
  return name.toLowerCase().replaceAll(' ', '-');
}

function describePhoto(title: string): SampleMedia {
  return { fileName: getFileName(`${title}.jpg`), name: `${title}.jpg`, mime: 'image/jpeg' };
}

function describeVideo(title: string, durationMs: number): SampleVideo {
  const name = `${title}.mp4`;
  const posterFileName = describePhoto(title).fileName;
  return { fileName: getFileName(name), name, mime: 'video/mp4', durationMs, posterFileName };
}

export const SAMPLE_TITLES = [
  'Lake at dusk',
  'Pine ridge',
  'Low tide',
  'Northern lights',
  'Golden dunes',
  'Spring meadow',
  'Glacier lake',
  'Harbor sunset',
  'Blue hour',
  'Autumn valley',
  'Red canyon',
  'Morning mist',
  'Snow peaks',
  'Island cove',
  'Moonlit bay',
  'Heather hills',
] as const;

export const SAMPLE_PHOTOS: readonly SampleMedia[] = SAMPLE_TITLES.map(describePhoto);

export const SAMPLE_VIDEOS = [describeVideo('Low tide', 6000), describeVideo('Harbor sunset', 4000)] as const;

/** Both files carry the same content identifier. */
export const SAMPLE_LIVE_PHOTO: { still: SampleMedia; video: SampleVideo } = {
  still: { fileName: 'live-photo.jpg', name: 'IMG_4021.JPG', mime: 'image/jpeg' },
  video: {
    fileName: 'live-photo.mov',
    name: 'IMG_4021.MOV',
    mime: 'video/quicktime',
    durationMs: 2000,
    posterFileName: 'glacier-lake.jpg',
  },
};

export const SAMPLE_MOTION_PHOTO: SampleMedia = {
  fileName: 'motion-photo.jpg',
  name: 'Lake at dusk.jpg',
  mime: 'image/jpeg',
};
