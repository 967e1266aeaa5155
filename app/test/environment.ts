import NativeEnvironment from 'jest-expo/src/preset/nativeEnvironment';

/** The preset's fetch is a stub. Node's own is kept here, before the preset runs, so that tests reach a real server. */
export default class Environment extends NativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeNetworking = {
      fetch,
      Headers,
      Request,
      Response,
      FormData,
      Blob,
      File,
      AbortController,
      AbortSignal,
      URL,
      URLSearchParams,
    };
  }
}
