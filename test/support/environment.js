const { testEnvironment } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/** Exposes Node's networking classes, which jest-expo replaces with stubs. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworking = {
      AbortController,
      Blob,
      FormData,
      Headers,
      Request,
      Response,
      fetch,
    };
  }
};
