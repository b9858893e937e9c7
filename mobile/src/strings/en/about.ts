export const aboutStrings = {
  title: 'About',
  row: 'About Crosslane',
  rowSubtitle: 'Version, privacy and licenses',
  version: 'Version {{version}}',
  tagline: 'Files go straight between your devices: encrypted, resumable and unaltered.',
  licenses: 'Open-source licenses',
  license: 'License',
  privacy: {
    title: 'Privacy',
    sections: {
      tracking: { title: 'No tracking', message: 'Crosslane has no analytics, ads or crash reporting.' },
      files: {
        title: 'Your files stay yours',
        message:
          'They travel from device to device, encrypted with TLS 1.3. When a remote transfer needs a relay, it forwards encrypted bytes and keeps none.',
      },
      network: {
        title: 'What nearby devices see',
        message:
          'This device’s name, type, ID, network address and fingerprint. Set “Visible to” to trusted devices to stop announcing them.',
      },
      server: {
        title: 'What the server stores',
        message:
          'Nothing, unless you sign in. Then it keeps a hash of your e-mail address, and each linked device’s ID, name, type, fingerprint and when it was last online. Sign-in codes, sessions and the addresses used to limit abuse are kept only as hashes.',
      },
      deletion: {
        title: 'Leaving',
        message: 'Delete your account in My Devices to erase it and its device list from the server.',
      },
    },
  },
} as const;
