export const welcomeStrings = {
  greeting: 'Welcome to',
  features: {
    direct: {
      title: 'Straight to your devices',
      message: 'Send to phones, tablets and computers. No cloud in between.',
    },
    quality: { title: 'Original quality', message: 'Nothing is compressed, and Live Photos stay animated.' },
    privacy: { title: 'Private by design', message: 'Encrypted end to end. No account needed on the same Wi-Fi.' },
  },
  permissionHint: 'Next, allow local network access so Crosslane can find your devices.',
  failure: {
    startup: {
      title: 'Crosslane couldn’t start',
      message: 'Check that this device has free storage, then try again. If it keeps happening, restart the device.',
    },
    render: {
      title: 'This screen stopped working',
      message: 'Your transfers are still running. Tap Retry to go back to Nearby.',
    },
  },
} as const;
