/** `label` fits a list row. `message` says what happened and what to do next. `name` is the peer's name. */
export const transferStatusStrings = {
  connecting: { label: 'Connecting…', message: 'Opening an encrypted connection to {{name}}.' },
  peerOffline: {
    label: 'Waiting for device',
    message: '{{name}} is offline. Sending starts by itself when Crosslane is open on both devices.',
  },
  peerBusy: { label: 'Device is busy', message: '{{name}} has other requests to answer. Crosslane keeps trying.' },
  waitingForSender: { label: 'Waiting for sender', message: 'Receiving starts as soon as {{name}} connects.' },
  awaitingPeerAnswer: { label: 'Waiting to be accepted', message: 'Tap Accept on {{name}} to start.' },
  awaitingLocalAnswer: { label: 'Waiting for your answer', message: '{{name}} is ready to send.' },
  sending: { label: 'Sending', message: 'Sending to {{name}}' },
  receiving: { label: 'Receiving', message: 'Receiving from {{name}}' },
  paused: { label: 'Paused', message: 'Nothing is lost. Resume to continue from here.' },
  pausedByPeer: {
    label: 'Paused on the other device',
    message: 'Paused by {{name}}. It continues when it is resumed on that device.',
  },
  localStorageFull: {
    label: 'Not enough space',
    message: 'This device is full. Free up {{remaining}} and the transfer continues.',
  },
  peerStorageFull: {
    label: 'Not enough space',
    message: '{{name}} is full. Free up {{remaining}} on it and the transfer continues.',
  },
  interrupted: {
    label: 'Connection lost',
    message: 'Nothing is lost. The transfer continues from here when {{name}} is reachable again.',
  },
  completed: { label: 'Completed', message: 'Everything arrived unaltered.' },
  declinedByPeer: { label: 'Declined', message: '{{name}} declined this transfer.' },
  declinedLocally: { label: 'Declined', message: 'You declined this transfer. {{name}} can send it again.' },
  peerPromptTimeout: {
    label: 'Declined',
    message: 'Nobody answered on {{name}} within a minute. Open Crosslane there, then retry.',
  },
  localPromptTimeout: {
    label: 'Declined',
    message: 'The request was not answered within a minute. {{name}} can send it again.',
  },
  noPeerSpace: {
    label: 'Not enough space',
    message: '{{name}} needs {{remaining}} free. Free up space on it, then retry.',
  },
  noLocalSpace: {
    label: 'Not enough space',
    message: 'This device needs {{remaining}} free. Free up space, then retry on {{name}}.',
  },
  limitExceeded: {
    label: 'Too much at once',
    message: 'This is more than one transfer can hold. Send it in smaller parts.',
  },
  canceled: { label: 'Canceled', message: 'You canceled this transfer. Files that had arrived are kept.' },
  canceledByPeer: { label: 'Canceled', message: '{{name}} canceled this transfer. Files that had arrived are kept.' },
  identityChanged: {
    label: 'Device identity changed',
    message: 'Crosslane may have been reinstalled on one of the two devices. Re-pair them to continue.',
  },
  itemsNotSent: {
    label: 'Incomplete',
    message: 'The reason is shown with each file. Retry sends only what is missing.',
  },
  itemsNotReceived: {
    label: 'Incomplete',
    message: 'The reason is shown with each file. Retry on {{name}} sends only what is missing.',
  },
  directoryNotCreated: {
    label: 'Incomplete',
    message: 'Every file arrived, but an empty folder could not be created.',
  },
  expired: { label: 'Expired', message: 'The devices did not reconnect within 7 days. Send the missing files again.' },
  unsupportedVersion: {
    label: 'Update needed',
    message: '{{name}} has a different version of Crosslane. Update it on both devices, then try again.',
  },
  failed: {
    label: 'Failed',
    message: 'This device and {{name}} could not understand each other. Restart Crosslane on both, then try again.',
  },
} as const;
