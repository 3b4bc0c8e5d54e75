// Expo Router loads these views for a toolbar that no screen has, and jest-expo takes seconds to look for their mocks.
module.exports = {};
