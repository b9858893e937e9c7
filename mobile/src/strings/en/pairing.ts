export const pairingStrings = {
  myQr: {
    title: 'My QR',
    codeLabel: 'Pairing QR code',
    trustedOnly: 'Only trusted devices can connect',
    changeVisibility: 'Change visibility',
    hint: 'On the other device, tap Scan and point the camera at this code.',
    noNetwork: {
      title: 'Join a network first',
      message: 'Your code appears once this device is on Wi-Fi or a hotspot.',
    },
  },
  scan: {
    title: 'Scan',
    hint: 'On the other device, tap Show my QR and hold its code in the frame.',
    repairHint: 'On {{name}}, tap Show my QR and hold its code in the frame.',
    cameraDenied: {
      title: 'Camera access is off',
      message: 'Allow it in Settings to scan a code, or let the other device scan yours.',
    },
    rejections: {
      invalid: {
        title: 'That isn’t a Crosslane code',
        message: 'On the other device, open Crosslane and tap Show my QR.',
      },
      ownDevice: { title: 'That’s this device’s code', message: 'Scan the code that the other device shows.' },
      otherDevice: {
        title: 'That code is from another device',
        message: 'Scan the code of the device that you’re re-pairing.',
      },
    },
  },
  connecting: { title: 'Connecting to {{name}}…', message: 'Keep Crosslane open on both devices.' },
  paired: {
    title: 'Paired with {{name}}',
    message: 'It’s in Nearby now, and Crosslane checks its identity on every transfer.',
    send: 'Send files',
  },
  failedTitle: 'Couldn’t pair with {{name}}',
  unreachable: {
    title: 'Can’t reach {{name}}',
    message: 'The pairing is saved. Check that both devices are on the same Wi-Fi. Some networks keep devices apart.',
    permissionMessage: 'The pairing is saved, but connecting needs local network access. Allow it in Settings.',
  },
  link: {
    title: 'Pair with {{name}}?',
    message: 'You opened a pairing link. Pair only if you expected it and the words match.',
    replacesPin: 'This link replaces the saved fingerprint of {{name}}.',
    confirm: 'Pair',
    invalid: 'That pairing link is incomplete. Scan the device’s QR code instead.',
    ownLink: 'That link is for this device. Open it on the other one.',
  },
} as const;
