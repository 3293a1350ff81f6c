import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** @param {{id?: string, children: string}} props */
export function ErrorText({ id, children }) {
  // Phones don't speak an alert that merely appears.
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <Text id={id} role="alert" variant="label" tone="danger">
      {children}
    </Text>
  );
}
