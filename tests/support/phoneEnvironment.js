const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const ZoneEnvironment = require('./zoneEnvironment');

module.exports = class PhoneEnvironment extends ZoneEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit();
  }
};
