// Takes out work that only Jest adds to each render. None of it changes what the app does.
import React from 'react';

// The preset's is a mock, which keeps a record of React's every call.
performance.now = Date.now;

// In development, React captures a stack for each element until it has made this many in a second.
const OWNER_STACK_LIMIT = 10_000;
Object.defineProperty(
  React.__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => OWNER_STACK_LIMIT, set() {} },
);

// Each read of an export of React Native is a `require`, which Jest resolves anew.
const reactNative = require('react-native');
for (const [name, { get, configurable }] of Object.entries(
  Object.getOwnPropertyDescriptors(reactNative),
)) {
  let value;
  if (get && configurable)
    Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}
