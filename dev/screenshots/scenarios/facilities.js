const {
  createDetailStates,
  createListStates,
  createScenarios,
  pressInOrder,
  scrollToEnd,
} = require('../scenarioBuilders');

const login = 'representative';

module.exports = [
  ...createScenarios(
    { name: 'facilities', login, path: '/facilities' },
    { ...createListStates('/facilities'), map: pressInOrder('facilities.map') },
  ),
  ...createScenarios(
    { name: 'facility', login, path: '/facilities/1' },
    {
      ...createDetailStates('/facilities/1'),
      end: scrollToEnd,
      minimal: { path: '/facilities/6' },
      post: pressInOrder('Health check-up camp'),
      'post-edit': { path: '/facilities/1/posts/1' },
      'post-new': { path: '/facilities/1/posts/new' },
    },
  ),
  ...createScenarios(
    { name: 'facility-edit', login, path: '/facilities/1/edit' },
    {
      end: scrollToEnd,
      position: pressInOrder('facilities.position'),
      new: { path: '/facilities/new' },
    },
  ),
];
