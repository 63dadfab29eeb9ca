// Comes first, so that the database opens while the router and screens are still loading.
import './lib/tracker/launch';
import 'expo-router/entry';
