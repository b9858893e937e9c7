import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './text.tsx';

/** The error under a field. Screen readers announce it when it appears. */
export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}
