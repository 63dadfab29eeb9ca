// This installs the loader that import() uses.
import 'expo';

// A browser parses a whole script before it runs any of it, so the screens come in one of their own.
// @ts-expect-error The entry exports nothing, and has no types.
import('expo-router/entry');
