import { configure } from '@testing-library/react-native';

// The app talks to a real server here, so what it shows can take a while on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// Sync redraws screens whenever a reply comes, as on a phone, so React must not expect `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Native views have nothing to draw on in Jest.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-pager-view', () => jest.requireActual('./PagerView'));

// FlashList draws the rows that fit, and in Jest every view has no size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});
