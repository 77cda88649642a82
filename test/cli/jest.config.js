const { projects, testTimeout } = require('../../jest.config');

// These tests need ffmpeg, so `npm test` leaves them out.
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'node'),
  rootDir: '../..',
  testMatch: ['<rootDir>/test/cli/*.ffmpeg.ts'],
  testTimeout,
};
