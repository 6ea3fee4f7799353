const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const { bindBuiltins } = require('./bindBuiltins');

let canvasKit;

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    bindBuiltins(this.getVmContext());
    // The test files of one worker share the instance.
    canvasKit ??= await initializeCanvasKit();
    this.global.CanvasKit = canvasKit;
  }
};
