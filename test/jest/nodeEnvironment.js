const { TestEnvironment } = require('jest-environment-node');

const { bindBuiltins } = require('./bindBuiltins');

module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    bindBuiltins(this.getVmContext());
  }
};
