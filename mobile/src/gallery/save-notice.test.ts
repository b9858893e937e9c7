import { createSaveNotice } from './save-notice.ts';

test.each([
  [{ saved: 1 }, 'success', 'Saved to gallery'],
  [{ saved: 8000 }, 'success', '8,000 items saved to gallery'],
  [{ already_saved: 3 }, 'success', 'Already in your gallery'],
  [{ saved_as_two_files: 1 }, 'warning', 'Saved as two files'],
  [{ saved_without_pair: 1 }, 'warning', 'Saved to gallery'],
  [{ rejected: 1 }, 'error', 'Couldn’t save to gallery'],
])('reports %o as a %s with the title "%s"', (summary, tone, title) => {
  expect(createSaveNotice(summary)).toMatchObject({ tone, title });
});

test('names every reason for which items were not saved', () => {
  const notice = createSaveNotice({ saved: 5, rejected: 2, not_enough_space: 1 });

  expect(notice?.description).toMatch(/didn’t accept 2 files.*Not enough space for 1 item/);
});

test('has no notice for a transfer without photos or videos', () => {
  expect(createSaveNotice({})).toBeNull();
});
