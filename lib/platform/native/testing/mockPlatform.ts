import { Platform } from 'react-native';

/** Runs the enclosing tests as this system, whichever preset runs the file. */
export function mockPlatform(os: 'ios' | 'android', version = 34) {
  let mocks;
  beforeEach(() => {
    mocks = [
      jest.replaceProperty(Platform, 'OS', os),
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version),
    ];
  });
  afterEach(() => {
    mocks[0].restore();
    mocks[1].mockRestore();
  });
}
