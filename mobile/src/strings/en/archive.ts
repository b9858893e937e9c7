export const archiveStrings = {
  title: 'Archive',
  format: {
    zip: 'ZIP archive',
    rar: 'RAR archive',
    sevenZip: '7z archive',
    tar: 'TAR archive',
  },
  opening: 'Reading the archive…',
  contents: 'Contents',
  selectNode: 'Select {{name}}',
  destination: 'Extracts to Inbox',
  extractAll: 'Extract all',
  extractSelected: 'Extract selected',
  openInOtherApp: 'Open in another app',
  goBack: 'Go back',
  empty: {
    title: 'Nothing to extract',
    message: 'This archive has no files in it.',
  },
  password: {
    title: 'Password required',
    lockedMessage: 'This archive is encrypted. Enter its password to see what’s inside.',
    message: 'This archive is encrypted. If you don’t have its password, ask the person who made it.',
    label: 'Archive password',
    enter: 'Enter password',
    unlock: 'Unlock',
    empty: 'Enter the password.',
    wrong: 'Wrong password. Try again.',
  },
  rejected: {
    title_one: '{{count, number}} item was blocked',
    title_other: '{{count, number}} items were blocked',
    message_one: 'It isn’t safe to extract, so Crosslane leaves it out.',
    message_other: 'They aren’t safe to extract, so Crosslane leaves them out.',
    show: 'Show blocked items',
    hide: 'Hide blocked items',
    count: '{{count, number}} blocked',
    unnamed: 'Unnamed item',
    reason: {
      unsafe_path: 'Points outside the archive',
      path_too_long: 'Its path is too long',
      link: 'A link, not a file',
    },
  },
  extraction: {
    running_one: 'Extracting {{count, number}} file',
    running_other: 'Extracting {{count, number}} files',
    completed_one: '{{count, number}} file extracted',
    completed_other: '{{count, number}} files extracted',
    added: '{{size}} added to Inbox',
    showFiles: 'Show files',
    leaveTitle: 'Stop extracting?',
    leaveMessage: 'If you leave now, nothing is added to your Inbox.',
    leaveConfirm: 'Stop',
  },
  failure: {
    corrupt: {
      title: 'This archive is damaged',
      message: 'Part of it is missing or can’t be read. Ask the sender to create it again.',
    },
    unsupported: {
      title: 'Unsupported archive',
      message: 'Crosslane opens ZIP, RAR, 7z and TAR. This one is packed another way.',
    },
    missing_volume: {
      title: 'A part is missing',
      message: 'This archive is split into several files. Ask the sender for the other parts.',
    },
    too_many_entries: {
      title: 'Too many files',
      message: 'Crosslane extracts archives of up to {{limit, number}} files and folders.',
    },
    wrong_password: {
      title: 'Wrong password',
      message: 'Nothing was extracted. Try again with another password.',
    },
    reader_failed: {
      title: 'Couldn’t read the archive',
      message:
        'Keep Crosslane open and try again. The archive may need more memory than this device has, or Lockdown Mode may be on.',
    },
    not_enough_space: {
      title: 'Not enough space',
      message: 'Nothing was extracted. Free up some space, or select fewer files.',
    },
    file_missing: {
      title: 'File missing',
      message: 'It was moved or deleted. Ask the sender to send it again.',
    },
    unexpected: {
      title: 'Something went wrong',
      message: 'Your archive is unchanged. Try again.',
    },
  },
} as const;
