import { type Href, router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** For a route with nothing to show. Redirect would stack a second copy of a screen that lies beneath. */
export function LeaveScreen({ to = '/' }: { to?: Href }) {
  useFocusEffect(useCallback(() => router.dismissTo(to), [to]));
  return null;
}
