// Comes first, so that the database opens while the router and screens are still loading.
import './lib/tracker/earlyLaunch';
import './lib/device/reload';
import 'expo-router/entry';
