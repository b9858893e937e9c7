export const sendStrings = {
  sendToPeer: 'Send to {{name}}',
  firstContact: {
    title: 'First time sending to {{name}}',
    message: 'Settings on that device should show:',
  },
  mobileData: {
    title: 'Send {{size}} on mobile data?',
    message: 'This device is not on Wi-Fi, so the transfer counts toward your data plan.',
    confirm: 'Use mobile data',
  },
  text: {
    label: 'Text or link',
    placeholder: 'Type or paste',
    paste: 'Paste',
    emptyClipboard: 'There is no text to paste',
    tooLong: 'This is {{excess}} over the 64 KB limit. Shorten it, or send it as a file.',
    discard: { title: 'Discard this text?', message: 'It has not been sent.', confirm: 'Discard' },
  },
  devices: {
    title: 'Choose devices',
    heading: 'Devices',
    moreFiles: 'and {{count, number}} more',
    empty: {
      title: 'Looking for devices…',
      message: 'Open Crosslane on the other device, and join the same Wi-Fi or hotspot.',
    },
  },
  shareFailed: 'Crosslane could not read what you shared. Try choosing it from Files.',
} as const;
