const { TestEnvironment } = require('jest-environment-node');

/** Tests get a copy of process.env, so only the environment can change the real time zone. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'setup' || name === 'test_start') this.global.setZone('Africa/Kampala');
  }
};
