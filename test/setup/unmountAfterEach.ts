import { cleanupAsync } from '@testing-library/react-native/pure';

// Testing Library's own hook yields to the event loop before it unmounts, so the app's timers would fire
// outside `act`. Jest runs hooks in the order of their definition, so this file must load before that hook.
afterEach(cleanupAsync);
