const {
  createDeniedState,
  createDetailStates,
  createListStates,
  createScenarios,
  pressInOrder,
  scrollToEnd,
} = require('../scenarioBuilders');

const login = 'administrator';
const createSearchState = (text) => (driver) =>
  driver.fillField('directory.searchPlaceholder', text);

module.exports = [
  ...createScenarios(
    { name: 'directory', login, path: '/directory' },
    {
      ...createListStates('/members'),
      search: createSearchState('agrawal'),
      'state-filter': pressInOrder('places.state'),
      'gotra-filter': pressInOrder('gotras.gotra'),
    },
  ),
  ...createScenarios(
    { name: 'member', login, path: '/members/2' },
    {
      ...createDetailStates('/members/2'),
      own: { path: '/members/1' },
      deleted: { path: '/members/99999' },
    },
  ),
  ...createScenarios(
    { name: 'more', login, path: '/more' },
    {
      end: scrollToEnd,
      language: pressInOrder('account.language'),
      'sign-out': pressInOrder('auth.signOut'),
      'delete-account': pressInOrder('account.delete'),
      'notifications-denied': createDeniedState('notifications.title'),
      'long-names': createDetailStates('/me')['long-names'],
    },
  ),
  ...createScenarios(
    { name: 'privacy', login, path: '/privacy' },
    { 'location-denied': pressInOrder('privacy.shareLocation') },
  ),
  { name: 'edit-profile', login, path: '/edit-profile' },
];
