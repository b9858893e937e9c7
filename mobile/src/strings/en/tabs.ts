export const tabStrings = {
  NearbyTab: 'Nearby',
  TransfersTab: 'Transfers',
  InboxTab: 'Inbox',
  SettingsTab: 'Settings',
  labelWithBadge: '{{label}}, {{badgeCount}} in progress',
} as const;
