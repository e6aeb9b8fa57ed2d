require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);
// Jest has no dynamic import, so each loader requires its surah when it is called.
jest.mock('./src/components/worship/generated/surahLoaders', () => ({
  surahLoaders: jest
    .requireActual('./src/components/worship/generated/surahLoaders')
    .surahLoaders.map((_, index) => async () => ({
      default: require(`./src/components/worship/generated/surahs/${index + 1}.json`),
    })),
}));
