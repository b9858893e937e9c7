import type { EngineErrorCode } from '@crosslane/core';

export const errorStrings = {
  invalid_input: 'Crosslane can’t use that. Check it and try again.',
  limit_exceeded: 'That is over Crosslane’s limit. Try again with fewer items.',
  not_found: 'That is no longer available. Go back and choose again.',
  unreachable: 'The device can’t be reached. Check that Crosslane is open on it.',
  invalid_email: 'Enter an e-mail address like name@example.com.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_server_url: 'Enter an address like https://crosslane.example.com.',
  rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
  server_not_configured: 'Remote transfer needs a server. Add its address in Settings.',
  server_unreachable: 'Can’t reach the server. Check your connection and try again. Local transfers still work.',
  server_error: 'The server had a problem. Try again in a moment.',
  unauthorized: 'You were signed out. Sign in again to use remote transfer.',
  unexpected: 'That didn’t work. Please try again.',
} as const satisfies Record<EngineErrorCode | 'unexpected', string>;
