import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own hook yields to the event loop before it unmounts, so a real timer could update
// a component outside act. This hook is registered first and unmounts without that gap.
afterEach(cleanupAsync);
