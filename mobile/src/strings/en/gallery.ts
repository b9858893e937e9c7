export const galleryStrings = {
  saved_one: 'Saved to gallery',
  saved_other: '{{count, number}} items saved to gallery',
  alreadySaved: 'Already in your gallery',
  notSaved: 'Couldn’t save to gallery',
  savedAsTwoFiles: 'Saved as two files',
  details: {
    already_saved_one: '1 was already there.',
    already_saved_other: '{{count, number}} were already there.',
    saved_as_two_files_one: 'Your gallery can’t keep this photo and its video together.',
    saved_as_two_files_other:
      'Your gallery can’t keep {{count, number}} photos and their videos together, so each was saved as two files.',
    saved_without_pair_one: 'Only one half of a Live Photo could be saved, so it won’t play as one.',
    saved_without_pair_other:
      'Only one half of {{count, number}} Live Photos could be saved, so they won’t play as one.',
    rejected_one: 'Your gallery didn’t accept 1 file. It stays in the Inbox, where you can open or share it.',
    rejected_other:
      'Your gallery didn’t accept {{count, number}} files. They stay in the Inbox, where you can open or share them.',
    missing_one: '1 file was moved, deleted or can’t be read. Ask for it again.',
    missing_other: '{{count, number}} files were moved, deleted or can’t be read. Ask for them again.',
    not_enough_space_one: 'Not enough space for 1 item. Free some space and save it again.',
    not_enough_space_other: 'Not enough space for {{count, number}} items. Free some space and save them again.',
  },
  saveAgain: {
    title: 'Save another copy?',
    message: 'You saved this before. Crosslane can’t see whether it is still in your gallery.',
    confirm: 'Save again',
  },
  access: {
    title: 'Gallery access is off',
    message: 'Your photos and videos stay in the Inbox until you allow Crosslane to save them.',
    grant: 'Grant access',
  },
} as const;
