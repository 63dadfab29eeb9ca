// These come first, so that the database and fonts load while the router and screens still are.
import './lib/tracker/earlyLaunch';
import './components/shell/fonts';
import './lib/device/reload';
import './components/shell/startRouter';
